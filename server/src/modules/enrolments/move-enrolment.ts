import type { z } from 'zod';
import { runInTransaction, type Context, type UserContext } from '../../context.ts';
import { HELD_STATUSES } from '../../database/enrolment-statuses.ts';
import { requireFound } from '../../http/problem.ts';
import { recordAuditEntry } from '../audit/record-audit-entry.ts';
import { lockEnrolmentInvoice, updateInvoice } from '../billing/invoice-queries.ts';
import { findCandidate } from './candidate-queries.ts';
import { assertNoRefusal, findRefusal } from './eligibility.ts';
import { endEnrolments } from './end-enrolments.ts';
import { notifyMoved } from './enrolment-notifications.ts';
import { findEnrolment, insertEnrolment, type Enrolment } from './enrolment-queries.ts';
import { lockEnrolment } from './locks.ts';
import { offerFreeCapacity } from './offer-free-capacity.ts';
import { getOffering } from './offering-queries.ts';
import { hasFreeCapacity, type OfferingState } from './offering.ts';
import { enrolmentProblems } from './problems.ts';
import type { moveRequestSchema } from './schemas.ts';

async function assertMovable(context: Context, enrolment: Enrolment, target: OfferingState) {
  const { parentId, childId } = enrolment;
  const values = { className: target.name };
  const isOnRoster = enrolment.startDate && HELD_STATUSES.includes(enrolment.status);
  if (!enrolment.classId || !isOnRoster) {
    const detail = 'only a confirmed, live class enrolment can be moved';
    throw enrolmentProblems.create('enrolment_not_movable', detail);
  }
  if (target.termId !== enrolment.offering.termId) {
    throw enrolmentProblems.create('move_to_other_term', 'classId is in another term', values);
  }

  const child = requireFound(await findCandidate(context.database, parentId, childId), 'child');
  if (child.liveEnrolments.some((live) => live.offering.id === target.id)) {
    const detail = 'the child has a live enrolment in classId';
    throw enrolmentProblems.create('already_enrolled', detail, values);
  }
  // An administrator can move a child into a class that is closed to parents.
  const liveEnrolments = child.liveEnrolments.filter((live) => live.id !== enrolment.id);
  assertNoRefusal(
    findRefusal({ ...target, isClosed: false }, { ...child, liveEnrolments }, context.today),
  );
  if (!hasFreeCapacity(target)) {
    throw enrolmentProblems.create('class_full', 'classId has no free capacity', values);
  }
}

/** A new enrolment takes over the invoice, so that past rosters of the old class stay true. */
export function moveEnrolment(
  context: UserContext,
  enrolmentId: string,
  { classId, reason }: z.output<typeof moveRequestSchema>,
) {
  return runInTransaction(context, async (context) => {
    const { database, now, today } = context;
    const unlockedEnrolment = requireFound(await findEnrolment(database, enrolmentId), 'enrolment');
    const enrolment = await lockEnrolment(context, unlockedEnrolment, [{ classId }]);
    const target = await getOffering(database, { classId });
    await assertMovable(context, enrolment, target);

    await endEnrolments(context, [{ enrolment, credit: null }], 'moved');
    const { childId, status, pendingReason, pendingUntil } = enrolment;
    const newEnrolment = await insertEnrolment(database, {
      childId,
      classId,
      status,
      pendingReason,
      pendingUntil,
      startDate: today,
      createdAt: now,
    });
    const invoice = await lockEnrolmentInvoice(database, enrolment.id);
    if (invoice) await updateInvoice(database, invoice.id, { enrolmentId: newEnrolment.id });

    await offerFreeCapacity(context, [enrolment]);
    await notifyMoved(context, { ...enrolment, id: newEnrolment.id }, target);
    await recordAuditEntry(context, {
      action: 'move',
      subjectId: newEnrolment.id,
      familyId: enrolment.parentId,
      summary: `Moved a child from ${enrolment.offering.name} to ${target.name}`,
      reason,
    });
    return newEnrolment;
  });
}
