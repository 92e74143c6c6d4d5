import type { Context } from '../../context.ts';
import { requireFound } from '../../http/problem.ts';
import { lockOfferings } from '../enrolments/offering-queries.ts';
import { findCamp } from './camp-queries.ts';
import { findClass } from './class-queries.ts';
import type { OfferingRow } from './offering-state.ts';
import { administrationProblems } from './problems.ts';
import { findSession } from './session-queries.ts';

/** The class with its counts, which cannot grow until the caller's transaction ends. */
export async function lockClass(context: Context, classId: string) {
  await lockOfferings(context.database, [{ classId }]);
  return requireFound(await findClass(context.database, classId), 'class');
}

/** The camp with its counts, which cannot grow until the caller's transaction ends. */
export async function lockCamp(context: Context, campId: string) {
  await lockOfferings(context.database, [{ campId }]);
  return requireFound(await findCamp(context.database, campId), 'camp');
}

/** Sessions change only under the lock of their class, so the session is read again after it. */
export async function lockSession(context: Context, sessionId: string) {
  const { classId } = requireFound(await findSession(context.database, sessionId), 'session');
  const classRow = await lockClass(context, classId);
  const session = requireFound(await findSession(context.database, sessionId), 'session');
  return { session, classRow };
}

export function assertNotCancelled(offering: OfferingRow): void {
  if (!offering.cancelledAt) return;
  throw administrationProblems.create('offering_already_cancelled', 'class or camp is cancelled');
}

export function assertCapacityCoversHeld(capacity: number, { heldCount }: OfferingRow): void {
  if (capacity >= heldCount) return;
  const detail = `capacity ${capacity} is below the ${heldCount} enrolments that hold it`;
  throw administrationProblems.createForField('capacity', 'capacity_below_held_count', detail, {
    heldCount,
  });
}

export function createFixedFieldProblem(field: 'termId' | 'programId') {
  const detail = `${field} cannot change once a child has enrolled`;
  return administrationProblems.createForField(field, 'fixed_by_enrolments', detail);
}

/** An end in the past completes every enrolment, and a completed enrolment never reopens. */
export function assertEndNotMovedIntoPast(today: string, savedEndDate: string, endDate: string) {
  if (savedEndDate < today || endDate >= today) return;
  const detail = `endDate ${endDate} is before today, and the saved one is not`;
  throw administrationProblems.createForField('endDate', 'end_moved_into_past', detail);
}
