import type { Database } from '../../database/connection.ts';
import { requireFound } from '../../http/problem.ts';
import { lockCompetition } from './competition-queries.ts';
import { findMatchCompetitionId, listMatchesById, lockMatch } from './match-queries.ts';

/** Locks the competition and then the match, in the same order as an import of the draw. */
export async function lockCompetitionMatch(database: Database, matchId: string) {
  const competitionId = requireFound(await findMatchCompetitionId(database, matchId), 'match');
  const competition = requireFound(await lockCompetition(database, competitionId), 'competition');
  await lockMatch(database, matchId);
  const [match] = await listMatchesById(database, [matchId]);
  return { competition, match: requireFound(match, 'match') };
}
