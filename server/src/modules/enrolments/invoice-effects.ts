import type { Context } from '../../context.ts';
import type { PaymentFailureReason } from '../../database/tables.generated.ts';
import { addMilliseconds } from '../../time/clock.ts';
import type { Invoice } from '../billing/invoice-queries.ts';
import { failInvoice } from '../billing/invoice-transitions.ts';
import { notifyPaymentFailed } from '../billing/payment-notifications.ts';
import { updateEnrolment, type Enrolment } from './enrolment-queries.ts';
import {
  createActiveState,
  createPendingState,
  PAYMENT_GRACE_DURATION_MS,
} from './enrolment-states.ts';

// What the outcome of an invoice does to its locked enrolment. None reopens an ended enrolment.

export async function activateEnrolment(context: Context, enrolment: Enrolment | undefined) {
  if (enrolment?.status !== 'pending_payment') return;
  const state = createActiveState(enrolment.startDate ?? context.today);
  await updateEnrolment(context.database, enrolment.id, state);
}

/** Returns the deadline for payment, or null if the enrolment has ended. */
export async function markPaymentFailed(
  context: Context,
  enrolment: Enrolment | undefined,
  firstFailedAt: Date,
): Promise<Date | null> {
  if (enrolment?.status !== 'active' && enrolment?.status !== 'pending_payment') return null;
  const deadline = addMilliseconds(firstFailedAt, PAYMENT_GRACE_DURATION_MS);
  const state = createPendingState('payment_failed', deadline);
  await updateEnrolment(context.database, enrolment.id, state);
  return deadline;
}

export async function recordInvoiceFailure(
  context: Context,
  { invoice, enrolment }: { invoice: Invoice; enrolment: Enrolment | undefined },
  failureReason: PaymentFailureReason,
): Promise<void> {
  const failedInvoice = await failInvoice(context, invoice, failureReason);
  if (failedInvoice.status === 'void') return;
  const firstFailedAt = failedInvoice.firstFailedAt ?? context.now;
  const heldUntil = await markPaymentFailed(context, enrolment, firstFailedAt);
  await notifyPaymentFailed(context, failedInvoice, heldUntil);
}
