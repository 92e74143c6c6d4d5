import { runInTransaction, type Context } from '../../context.ts';
import { requireFound } from '../../http/problem.ts';
import { administrationProblems } from './problems.ts';
import { hasProgramHistory, lockProgram, updateProgramRow } from './program-queries.ts';
import type { ProgramInput } from './program-schemas.ts';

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
