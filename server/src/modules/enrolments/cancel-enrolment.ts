import { runInTransaction, type Context, type UserContext } from '../../context.ts';
import type { CancellationReason } from '../../database/tables.generated.ts';
import { requireFound } from '../../http/problem.ts';
import { recordAuditEntry } from '../audit/record-audit-entry.ts';
import { lockEnrolmentInvoice } from '../billing/invoice-queries.ts';
import { creditInvoice } from '../billing/invoice-transitions.ts';
import { computeCancellationPreview, type CancellationEffect } from './cancellation-preview.ts';
import { notifyCancelledByAdmin } from './enrolment-notifications.ts';
import { findEnrolment, updateEnrolment, type Enrolment } from './enrolment-queries.ts';
import { lockEnrolment, lockOwnEnrolment } from './locks.ts';
import { offerFreeCapacity } from './offer-free-capacity.ts';
import { getFirstUnstartedDate } from './offering.ts';
import { enrolmentProblems } from './problems.ts';

/** Changes only the enrolment row. A child stays on the roster of a session that has started. */
export async function markCancelled(
  context: Context,
  enrolment: Enrolment,
  cancellationReason: CancellationReason,
) {
  const endDate = getFirstUnstartedDate(context, enrolment.offering);
  return updateEnrolment(context.database, enrolment.id, {
    status: 'cancelled',
    cancellationReason,
    pendingReason: null,
    pendingUntil: null,
    waitlistPos: null,
    endDate: enrolment.startDate ? endDate : null,
  });
}

/** Cancels a locked, live enrolment and applies the effect on its invoice. It makes no offer. */
export async function endEnrolment(
  context: Context,
  enrolment: Enrolment,
  reason: CancellationReason,
) {
  const invoice = await lockEnrolmentInvoice(context.database, enrolment.id);
  const preview = await computeCancellationPreview(context, enrolment, invoice);
  await markCancelled(context, enrolment, reason);
  if (invoice && preview.isFree) await creditInvoice(context, invoice, invoice.amountCents);
  return preview;
}

/** `endEnrolment`, and then the offer of the freed capacity. */
export async function cancelEnrolment(
  context: Context,
  enrolment: Enrolment,
  reason: CancellationReason,
) {
  const preview = await endEnrolment(context, enrolment, reason);
  await offerFreeCapacity(context, enrolment);
  return preview;
}

function assertNotCompleted({ status }: Enrolment): void {
  if (status !== 'completed') return;
  throw enrolmentProblems.create(
    'enrolment_completed',
    'a completed enrolment cannot be cancelled',
  );
}

export function cancelOwnEnrolment(
  context: UserContext,
  enrolmentId: string,
  expectedEffect: CancellationEffect | undefined,
): Promise<void> {
  return runInTransaction(context, async (context) => {
    const enrolment = await lockOwnEnrolment(context, enrolmentId);
    if (enrolment.status === 'cancelled') return;
    assertNotCompleted(enrolment);

    const { effect } = await cancelEnrolment(context, enrolment, 'by_parent');
    if (expectedEffect && effect !== expectedEffect) {
      const detail = `expectedEffect is "${expectedEffect}", but the effect is "${effect}"`;
      throw enrolmentProblems.create('cancellation_effect_changed', detail);
    }
  });
}

export function cancelEnrolmentAsAdmin(
  context: UserContext,
  enrolmentId: string,
  reason: string,
): Promise<void> {
  return runInTransaction(context, async (context) => {
    const found = requireFound(await findEnrolment(context.database, enrolmentId), 'enrolment');
    const enrolment = await lockEnrolment(context, found);
    if (enrolment.status === 'cancelled') return;
    assertNotCompleted(enrolment);

    const preview = await cancelEnrolment(context, enrolment, 'by_admin');
    await notifyCancelledByAdmin(context, enrolment, preview);
    await recordAuditEntry(context, {
      action: 'cancel_enrolment',
      subjectId: enrolmentId,
      familyId: enrolment.parentId,
      summary: `Cancelled an enrolment in ${enrolment.offering.name}`,
      reason,
    });
  });
}
