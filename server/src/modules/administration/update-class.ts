import { runInTransaction, type Context } from '../../context.ts';
import { requireFound } from '../../http/problem.ts';
import { offerFreeCapacity } from '../enrolments/offer-free-capacity.ts';
import { getOffering } from '../enrolments/offering-queries.ts';
import { repriceClassInvoices } from '../enrolments/reprice-class-invoices.ts';
import { announceNewTime } from './announce-new-time.ts';
import { findClass, updateClassRow, type ClassRow } from './class-queries.ts';
import type { ClassInput } from './class-schemas.ts';
import {
  createFixedFieldProblem,
  lockClass,
  assertCapacityCoversHeld,
  assertNotCancelled,
} from './offering-guards.ts';
import { hasAnyEnrolment } from './offering-queries.ts';
import { assertHasSessionDates, planSessionDates } from './plan-sessions.ts';
import { deleteUnmarkedSessions, insertSessions, listClassSessions } from './session-queries.ts';
import { findTerm, lockTerm } from './term-queries.ts';
import { requireReference, validateReferences } from './validate-references.ts';

async function validateChange({ database }: Context, savedClass: ClassRow, input: ClassInput) {
  assertNotCancelled(savedClass);
  assertCapacityCoversHeld(input.capacity, savedClass);
  if (!(await hasAnyEnrolment(database, { classId: savedClass.id }))) return;
  if (input.termId !== savedClass.termId) throw createFixedFieldProblem('termId');
  if (input.programId !== savedClass.programId) throw createFixedFieldProblem('programId');
}

async function replaceSessions(context: Context, savedClass: ClassRow, input: ClassInput) {
  const { database } = context;
  const term = requireReference(await findTerm(database, input.termId), 'termId');
  const dates = await planSessionDates(context, term, input.weekday, savedClass);
  assertHasSessionDates(dates, input.name);

  const savedSessions = await listClassSessions(database, savedClass.id);
  const obsoleteSessions = savedSessions.filter(({ sessionDate }) => !dates.includes(sessionDate));
  await deleteUnmarkedSessions(database, obsoleteSessions);
  const sessions = dates.map((sessionDate) => ({ classId: savedClass.id, sessionDate }));
  await insertSessions(database, sessions);
}

export function updateClass(context: Context, classId: string, input: ClassInput) {
  return runInTransaction(context, async (context) => {
    const { database } = context;
    const savedReferences = requireFound(await findClass(database, classId), 'class');
    await validateReferences(database, input, savedReferences);
    await lockTerm(database, savedReferences.termId);
    const savedClass = await lockClass(context, classId);
    await validateChange(context, savedClass, input);

    const oldOffering = await getOffering(database, { classId });
    await updateClassRow(database, classId, input);
    if (input.termId !== savedClass.termId || input.weekday !== savedClass.weekday) {
      await replaceSessions(context, savedClass, input);
      await repriceClassInvoices(context, [classId]);
    }
    const announcement = await announceNewTime(context, { classId }, oldOffering);
    await offerFreeCapacity(context, [{ classId }]);
    return { id: classId, ...announcement };
  });
}
