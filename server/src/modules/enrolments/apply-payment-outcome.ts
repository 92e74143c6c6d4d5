import { runInTransaction, type Context } from '../../context.ts';
import type { GatewayFailureReason } from '../../gateways/payment-gateway.ts';
import { findAttempt, updateAttempt, type PaymentAttempt } from '../billing/attempt-queries.ts';
import { getNextCheckAt } from '../billing/attempt-schedule.ts';
import { getNetCents } from '../billing/invoice-amounts.ts';
import { updateInvoice } from '../billing/invoice-queries.ts';
import { settleInvoice } from '../billing/invoice-transitions.ts';
import { findMandate } from '../billing/mandate-queries.ts';
import { notifyPaymentReceived } from '../billing/payment-notifications.ts';
import { advanceMandate } from '../billing/record-mandate-status.ts';
import { findCandidate } from './candidate-queries.ts';
import { evaluateEligibility } from './eligibility.ts';
import { insertEnrolment } from './enrolment-queries.ts';
import { createActiveState } from './enrolment-states.ts';
import { activateEnrolments, recordInvoiceFailures } from './invoice-effects.ts';
import { lockInvoiceWithEnrolment, type LockedInvoice } from './locks.ts';
import { applyMandateToEnrolments } from './mandate-effects.ts';
import { getOffering } from './offering-queries.ts';

export type PaymentOutcome =
  | { status: 'paid'; providerPaymentId: string }
  | { status: 'failed'; providerPaymentId?: string; failureReason: GatewayFailureReason };

const MANDATE_FAILURE_REASONS: GatewayFailureReason[] = [
  'account_closed',
  'no_such_account',
  'debit_not_authorised',
];

/**
 * A card payment after its hold expired books the child again if capacity is free. Otherwise the
 * invoice keeps the deferred refund that voiding gave it.
 */
async function rebookExpiredHold(context: Context, { invoice, enrolment }: LockedInvoice) {
  if (enrolment?.cancellationReason !== 'card_hold_expired') return invoice;
  const { database, today, now } = context;
  const { parentId, childId, campId } = enrolment;
  const child = await findCandidate(database, parentId, childId);
  const offering = await getOffering(database, enrolment);
  if (!child || evaluateEligibility(offering, child, today).action !== 'enrol') return invoice;

  const values = { ...createActiveState(today), childId, campId, createdAt: now };
  const { id: enrolmentId } = await insertEnrolment(database, values);
  return updateInvoice(database, invoice.id, { enrolmentId, deferredRefundCents: 0 });
}

async function recordPayment(context: Context, records: LockedInvoice, providerPaymentId: string) {
  const invoice = await rebookExpiredHold(context, records);
  await settleInvoice(context, invoice, providerPaymentId);
  await activateEnrolments(context, [records.enrolment]);
  if (getNetCents(invoice) > 0) await notifyPaymentReceived(context, invoice);
}

/** The outcome of a debit also shows the status of its mandate, whose own webhook can be lost. */
async function advanceAttemptMandate(
  context: Context,
  { mandateId }: PaymentAttempt,
  status: 'active' | 'failed',
) {
  const mandate = mandateId && (await findMandate(context.database, 'id', mandateId));
  const changedMandate = mandate && (await advanceMandate(context, mandate, status));
  if (changedMandate) await applyMandateToEnrolments(context, changedMandate);
}

async function recordFailure(
  context: Context,
  records: LockedInvoice,
  attempt: PaymentAttempt,
  failureReason: GatewayFailureReason,
) {
  // The checkout page has shown a declined card, and the hold allows another try.
  if (attempt.paymentMethod === 'card' && attempt.status === 'open') return;
  await recordInvoiceFailures(context, [records], failureReason);

  if (MANDATE_FAILURE_REASONS.includes(failureReason)) {
    await advanceAttemptMandate(context, attempt, 'failed');
  }
}

/**
 * Applies a webhook, a declined charge or a reconciliation to an attempt. `failed` is final, so it
 * overrides `paid` in either order; and because a new attempt opens only after a failed one, an
 * old attempt never changes the invoice.
 */
export async function applyPaymentOutcome(
  context: Context,
  attemptId: string,
  outcome: PaymentOutcome,
): Promise<void> {
  await runInTransaction(context, async (context) => {
    const { database, now } = context;
    const invoiceId = (await findAttempt(database, attemptId))?.invoiceId;
    if (!invoiceId) return;
    const records = await lockInvoiceWithEnrolment(context, invoiceId);
    const attempt = await findAttempt(database, attemptId);
    if (!attempt || attempt.status === 'failed' || attempt.status === outcome.status) return;

    const nextCheckAt = getNextCheckAt({ ...attempt, status: outcome.status, settledAt: now }, now);
    await updateAttempt(database, attempt, { ...outcome, settledAt: now, nextCheckAt });
    if (outcome.status === 'paid') {
      await recordPayment(context, records, outcome.providerPaymentId);
      await advanceAttemptMandate(context, attempt, 'active');
    } else {
      await recordFailure(context, records, attempt, outcome.failureReason);
    }
  });
}
