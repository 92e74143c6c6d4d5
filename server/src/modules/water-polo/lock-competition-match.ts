import type { Database } from '../../database/connection.ts';
import { requireFound } from '../../http/problem.ts';
import { lockCompetition } from './competition-queries.ts';
import { findMatchCompetitionId, lockMatch } from './match-queries.ts';

/** Locks the competition and then the match, in the same order as an import of the draw. */
export async function lockCompetitionMatch(database: Database, matchId: string) {
  const competitionId = requireFound(await findMatchCompetitionId(database, matchId), 'match');
  const competition = requireFound(await lockCompetition(database, competitionId), 'competition');
  return { competition, match: requireFound(await lockMatch(database, matchId), 'match') };
}
