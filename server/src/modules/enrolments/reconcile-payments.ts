import { enqueueJobs, type Scan, type Task } from '../../jobs/task.ts';
import { addMilliseconds } from '../../time/clock.ts';
import { claimAttemptsToCheck, findAttempt, updateAttempt } from '../billing/attempt-queries.ts';
import { getNextCheckAt, SHORT_CHECK_INTERVAL_MS } from '../billing/attempt-schedule.ts';
import { reconcileRefunds } from '../billing/send-refund.ts';
import { applyPaymentOutcome } from './apply-payment-outcome.ts';
import { sendDebit } from './send-debit.ts';

/** If the job fails, the lease that the scan took expires and the scan enqueues it again. */
export const reconcileAttemptTask: Task<{ attemptId: string }> = {
  name: 'reconcile_attempt',
  maxAttempts: 1,
  async run(context, { attemptId }) {
    const { database, paymentGateway, now } = context;
    if (!paymentGateway) return;

    const payment = await paymentGateway.findPayment(attemptId);
    if (!payment) {
      await sendDebit(context, attemptId);
    } else if (payment.status === 'failed') {
      await reconcileRefunds(context, attemptId);
      await applyPaymentOutcome(context, attemptId, payment);
    } else if (payment.status === 'paid') {
      await applyPaymentOutcome(context, attemptId, { ...payment, status: 'paid' });
    }

    const attempt = await findAttempt(database, attemptId);
    if (!attempt) return;
    const providerPaymentId = attempt.providerPaymentId ?? payment?.providerPaymentId ?? null;
    const nextCheckAt = getNextCheckAt({ ...attempt, providerPaymentId }, now);
    await updateAttempt(database, attempt, { providerPaymentId, nextCheckAt });
  },
};

/** Covers lost webhooks, lost replies, deferred charges and a crash before the gateway call. */
export const reconcilePaymentsScan: Scan = {
  name: 'reconcile_payments',
  async run({ database, now, paymentGateway }) {
    if (!paymentGateway) return;
    const leaseEnd = addMilliseconds(now, SHORT_CHECK_INTERVAL_MS);
    const attempts = await claimAttemptsToCheck(database, now, leaseEnd);
    await enqueueJobs(database, reconcileAttemptTask, attempts);
  },
};
