import { runInTransaction, type Context, type UserContext } from '../../context.ts';
import type { CancellationReason } from '../../database/tables.generated.ts';
import { requireFound } from '../../http/problem.ts';
import { recordAuditEntry } from '../audit/record-audit-entry.ts';
import { lockEnrolmentInvoice } from '../billing/invoice-queries.ts';
import { endEnrolments } from './end-enrolments.ts';
import { notifyCancelledByAdmin } from './enrolment-notifications.ts';
import { findEnrolment, type Enrolment } from './enrolment-queries.ts';
import { lockEnrolment, lockOwnEnrolment } from './locks.ts';
import { offerFreeCapacity } from './offer-free-capacity.ts';
import { getOffering } from './offering-queries.ts';
import { planCancellation, type CancellationEffect } from './plan-cancellation.ts';
import { enrolmentProblems } from './problems.ts';

/** Cancels a locked, live enrolment, applies the effect on its invoice and offers the capacity. */
export async function cancelEnrolment(
  context: Context,
  enrolment: Enrolment,
  reason: CancellationReason,
) {
  const invoice = await lockEnrolmentInvoice(context.database, enrolment.id);
  const offering = await getOffering(context.database, enrolment);
  const plan = planCancellation(context, offering, enrolment, invoice);
  await endEnrolments(context, [plan], reason);
  await offerFreeCapacity(context, [enrolment]);
  return plan;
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
    const unlockedEnrolment = requireFound(
      await findEnrolment(context.database, enrolmentId),
      'enrolment',
    );
    const enrolment = await lockEnrolment(context, unlockedEnrolment);
    if (enrolment.status === 'cancelled') return;
    assertNotCompleted(enrolment);

    const plan = await cancelEnrolment(context, enrolment, 'by_admin');
    await notifyCancelledByAdmin(context, plan);
    await recordAuditEntry(context, {
      action: 'cancel_enrolment',
      subjectId: enrolmentId,
      familyId: enrolment.parentId,
      summary: `Cancelled an enrolment in ${enrolment.offering.name}`,
      reason,
    });
  });
}
