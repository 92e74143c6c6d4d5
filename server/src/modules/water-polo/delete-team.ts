import { runInTransaction, type Context } from '../../context.ts';
import { requireFound } from '../../http/problem.ts';
import { lockCompetition } from './competition-queries.ts';
import { listTeamMatches } from './match-queries.ts';
import { waterPoloProblems } from './problems.ts';
import { deleteTeamRow, lockTeam } from './team-queries.ts';

export function deleteTeam(context: Context, teamId: string): Promise<void> {
  return runInTransaction(context, async ({ database }) => {
    const team = requireFound(await lockTeam(database, teamId), 'team');
    await lockCompetition(database, team.competitionId);
    const matches = await listTeamMatches(database, teamId);
    if (matches.length > 0) {
      throw waterPoloProblems.create('team_has_matches', 'a team in the draw cannot be deleted');
    }
    await deleteTeamRow(database, teamId);
  });
}
