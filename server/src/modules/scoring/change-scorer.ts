import type { UserContext } from '../../context.ts';
import { updateMatchRow } from '../water-polo/match-queries.ts';
import { changeMatch } from './change-match.ts';
import { scoringProblems } from './problems.ts';
import { deleteScorer, listEvents, upsertScorer } from './queries.ts';

export function takeOverScoring(context: UserContext, matchId: string, deviceId: string) {
  return changeMatch(context, matchId, ['live'], ({ database, user, now }) =>
    upsertScorer(database, { matchId, deviceId, userId: user.id, updatedAt: now }),
  );
}

/** Returns a match that was started by mistake to `scheduled`. */
export function cancelScoring(context: UserContext, matchId: string) {
  return changeMatch(context, matchId, ['scheduled', 'live'], async ({ database }) => {
    if ((await listEvents(database, matchId)).some((event) => !event.isDeleted)) {
      throw scoringProblems.create('match_has_events', 'the match log is not empty');
    }
    await deleteScorer(database, matchId);
    await updateMatchRow(database, matchId, { status: 'scheduled' });
  });
}
