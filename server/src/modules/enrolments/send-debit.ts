import type { Context } from '../../context.ts';
import type { Task } from '../../jobs/task.ts';
import { findAttempt, updateAttempt } from '../billing/attempt-queries.ts';
import { formatPaymentDescription } from '../billing/open-attempt.ts';
import { applyPaymentOutcome } from './apply-payment-outcome.ts';

/** Safe to repeat: the attempt ID is the idempotency key. */
export async function sendDebit(context: Context, attemptId: string): Promise<void> {
  const attempt = await findAttempt(context.database, attemptId);
  if (!context.paymentGateway || attempt?.status !== 'open' || !attempt.providerMethodId) return;

  const result = await context.paymentGateway.chargeInvoice(attempt.invoiceId, {
    idempotencyKey: attempt.id,
    providerMethodId: attempt.providerMethodId,
    amountCents: attempt.amountCents,
    description: formatPaymentDescription(attempt),
  });
  // A deferred or unknown outcome leaves the attempt open, and reconciliation takes it up.
  if (result.outcome === 'accepted') {
    await updateAttempt(context.database, attempt, { providerPaymentId: result.providerPaymentId });
  } else if (result.outcome === 'declined') {
    const { failureReason } = result;
    await applyPaymentOutcome(context, attemptId, { status: 'failed', failureReason });
  }
}

export const sendDebitTask: Task<{ attemptId: string }> = {
  name: 'send_debit',
  maxAttempts: 1,
  run: (context, { attemptId }) => sendDebit(context, attemptId),
};
