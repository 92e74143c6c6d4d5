import type { Context } from '../../context.ts';
import { requireFound } from '../../http/problem.ts';
import { insertCompetition, updateCompetitionRow } from './competition-queries.ts';
import type { CompetitionInput } from './competition-schemas.ts';

function toColumns({ isArchived, ...columns }: CompetitionInput, now: Date) {
  return { ...columns, archivedAt: isArchived ? now : null };
}

export function createCompetition({ database, now }: Context, input: CompetitionInput) {
  return insertCompetition(database, toColumns(input, now));
}

/** Standings are computed on each read, so new points apply to the results already entered. */
export async function updateCompetition(
  { database, now }: Context,
  competitionId: string,
  input: CompetitionInput,
): Promise<void> {
  const competition = await updateCompetitionRow(database, competitionId, toColumns(input, now));
  requireFound(competition, 'competition');
}
