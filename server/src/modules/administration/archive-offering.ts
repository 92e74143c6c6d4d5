import { runInTransaction, type Context } from '../../context.ts';
import { requireFound } from '../../http/problem.ts';
import { findCamp, updateCampRow } from './camp-queries.ts';
import { findClass, updateClassRow } from './class-queries.ts';
import { lockCamp, lockClass } from './offering-guards.ts';
import { hasLiveEnrolments, type OfferingRow } from './offering-state.ts';
import { administrationProblems } from './problems.ts';
import { validateReferences } from './validate-references.ts';

function assertNoLiveEnrolments(offering: OfferingRow): void {
  if (!hasLiveEnrolments(offering)) return;
  const detail = 'class or camp has active, pending or waitlisted enrolments';
  throw administrationProblems.create('has_live_enrolments', detail);
}

/** A restored class or camp that takes enrolments again needs its coach, program and term. */
function canTakeEnrolments(offering: OfferingRow, today: string): boolean {
  return !offering.cancelledAt && offering.endDate >= today;
}

export function archiveClass(context: Context, classId: string) {
  return runInTransaction(context, async (context) => {
    assertNoLiveEnrolments(await lockClass(context, classId));
    await updateClassRow(context.database, classId, { archivedAt: context.now });
  });
}

export function restoreClass(context: Context, classId: string) {
  return runInTransaction(context, async ({ database, today }) => {
    const classRow = requireFound(await findClass(database, classId), 'class');
    if (canTakeEnrolments(classRow, today)) await validateReferences(database, classRow);
    await updateClassRow(database, classId, { archivedAt: null });
  });
}

export function archiveCamp(context: Context, campId: string) {
  return runInTransaction(context, async (context) => {
    assertNoLiveEnrolments(await lockCamp(context, campId));
    await updateCampRow(context.database, campId, { archivedAt: context.now });
  });
}

export function restoreCamp(context: Context, campId: string) {
  return runInTransaction(context, async ({ database, today }) => {
    const camp = requireFound(await findCamp(database, campId), 'camp');
    if (canTakeEnrolments(camp, today)) await validateReferences(database, camp);
    await updateCampRow(database, campId, { archivedAt: null });
  });
}
