import { runInTransaction, type Context } from '../../context.ts';
import { requireFound } from '../../http/problem.ts';
import { listLevels, updateLevelOrder } from './level-queries.ts';
import { administrationProblems } from './problems.ts';
import { lockProgram } from './program-queries.ts';

/** `levelIds` lists every level of the program, archived ones included, lowest first. */
export function reorderLevels(context: Context, programId: string, levelIds: string[]) {
  return runInTransaction(context, async ({ database }) => {
    requireFound(await lockProgram(database, programId), 'program');
    const levels = await listLevels(database, programId);
    if (levels.length !== levelIds.length || levels.some(({ id }) => !levelIds.includes(id))) {
      throw administrationProblems.create(
        'level_order_outdated',
        'levelIds must list each level of the program exactly once',
      );
    }
    await updateLevelOrder(database, levelIds);
  });
}
