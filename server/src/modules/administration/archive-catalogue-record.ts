import { runInTransaction, type Context } from '../../context.ts';
import { requireFound } from '../../http/problem.ts';
import { findCurrentCamp } from './camp-queries.ts';
import { findCurrentClass } from './class-queries.ts';
import { lockLevel, updateLevelRow } from './level-queries.ts';
import { administrationProblems } from './problems.ts';
import { lockProgram, updateProgramRow } from './program-queries.ts';
import { lockTerm, updateTermRow } from './term-queries.ts';

function assertUnused(currentOffering: { name: string } | undefined): void {
  if (!currentOffering) return;
  throw administrationProblems.create(
    'used_by_current_offering',
    'a class or camp that has not ended refers to the record',
    { offeringName: currentOffering.name },
  );
}

export function setProgramArchived(context: Context, programId: string, isArchived: boolean) {
  return runInTransaction(context, async ({ database, now, today }) => {
    requireFound(await lockProgram(database, programId), 'program');
    if (isArchived) {
      assertUnused(await findCurrentClass(database, 'programId', programId, today));
      assertUnused(await findCurrentCamp(database, programId, today));
    }
    await updateProgramRow(database, programId, { archivedAt: isArchived ? now : null });
  });
}

export function setLevelArchived(context: Context, levelId: string, isArchived: boolean) {
  return runInTransaction(context, async ({ database, now, today }) => {
    requireFound(await lockLevel(database, levelId), 'level');
    if (isArchived) assertUnused(await findCurrentClass(database, 'levelId', levelId, today));
    await updateLevelRow(database, levelId, { archivedAt: isArchived ? now : null });
  });
}

export function setTermArchived(context: Context, termId: string, isArchived: boolean) {
  return runInTransaction(context, async ({ database, now, today }) => {
    requireFound(await lockTerm(database, termId), 'term');
    if (isArchived) assertUnused(await findCurrentClass(database, 'termId', termId, today));
    await updateTermRow(database, termId, { archivedAt: isArchived ? now : null });
  });
}
