import { randomUUID } from 'node:crypto';
import { runInTransaction, type Context } from '../../context.ts';
import { requireFound } from '../../http/problem.ts';
import { administrationProblems } from './problems.ts';
import {
  hasProgramHistory,
  insertProgram,
  lockProgram,
  updateProgramRow,
} from './program-queries.ts';
import type { NewProgram, ProgramInput } from './program-schemas.ts';

/** A repeat of `id` edits the program. */
export async function createProgram(context: Context, { id = randomUUID(), ...input }: NewProgram) {
  const newProgram = await insertProgram(context.database, { ...input, id });
  return newProgram ?? updateProgram(context, id, input);
}

export function updateProgram(context: Context, programId: string, input: ProgramInput) {
  return runInTransaction(context, async ({ database }) => {
    const program = requireFound(await lockProgram(database, programId), 'program');
    // A child's level and team membership are per discipline.
    if (input.discipline !== program.discipline && (await hasProgramHistory(database, programId))) {
      throw administrationProblems.createForField(
        'discipline',
        'fixed_by_enrolments',
        'discipline cannot change once the program has enrolments or assessments',
      );
    }
    await updateProgramRow(database, programId, input);
    return { id: programId };
  });
}
