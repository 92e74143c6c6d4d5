import { runInTransaction, type Context } from '../../context.ts';
import { clearNotificationSubjects } from '../notifications/inbox-queries.ts';
import { lockCompetitionMatch } from './lock-competition-match.ts';
import { deleteMatchRow } from './match-queries.ts';
import { hasStarted, listSchoolTeamIds } from './match-summary.ts';
import { notifyMatchChanges } from './notify-match-changes.ts';
import { waterPoloProblems } from './problems.ts';

/** A played match of a school team holds the children's statistics, so it stays. */
export function deleteMatch(context: Context, matchId: string): Promise<void> {
  return runInTransaction(context, async (context) => {
    const { match } = await lockCompetitionMatch(context.database, matchId);
    if (hasStarted(match) && listSchoolTeamIds(match).length > 0) {
      const detail = `a ${match.status} match of a school team cannot be deleted`;
      throw waterPoloProblems.create('match_already_played', detail);
    }
    await deleteMatchRow(context.database, matchId);
    await clearNotificationSubjects(context.database, matchId);
    await notifyMatchChanges(context, [{ before: match, after: null }]);
  });
}
