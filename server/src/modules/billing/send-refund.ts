import { runInTransaction, type Context } from '../../context.ts';
import { enqueueJobs, type Scan, type Task } from '../../jobs/task.ts';
import { addMilliseconds, MINUTE_MS } from '../../time/clock.ts';
import { callPaymentGateway } from './gateway-access.ts';
import { lockInvoice, updateInvoice } from './invoice-queries.ts';
import { notifyRefundSent } from './payment-notifications.ts';
import {
  findRefund,
  listPendingAttemptRefunds,
  listPendingRefunds,
  markRefundSent,
} from './refund-queries.ts';

const RESEND_DELAY_MS = 5 * MINUTE_MS;

interface SentRefund {
  invoiceId: string;
  refundId: string;
  providerRefundId: string;
}

async function recordRefundSent(
  context: Context,
  { invoiceId, refundId, providerRefundId }: SentRefund,
): Promise<void> {
  const { database } = context;
  const invoice = await lockInvoice(database, invoiceId);
  const refund = await findRefund(database, refundId);
  if (!invoice || !refund || refund.status === 'sent') return;

  await markRefundSent(database, refundId, providerRefundId);
  await notifyRefundSent(context, invoice, refund.amountCents);
  if (refund.status !== 'cancelled') return;

  // The debit was returned during the gateway call, so the family now owes this refund.
  await updateInvoice(database, invoice.id, {
    status: invoice.status === 'void' ? 'failed' : invoice.status,
    refundedCents: invoice.refundedCents + refund.amountCents,
    deferredRefundCents: invoice.deferredRefundCents - refund.amountCents,
  });
}

/** `resendRefundsScan` does the retrying. The refund ID is the idempotency key. */
export const sendRefundTask: Task<{ refundId: string }> = {
  name: 'send_refund',
  maxAttempts: 1,
  async run(context, { refundId }) {
    if (!context.paymentGateway) return;
    const refund = await findRefund(context.database, refundId);
    if (refund?.status !== 'pending' || !refund.providerPaymentId) return;

    const { providerRefundId } = await context.paymentGateway.refundPayment(
      refund.providerPaymentId,
      { idempotencyKey: refundId, amountCents: refund.amountCents },
    );
    await runInTransaction(context, (context) =>
      recordRefundSent(context, { invoiceId: refund.invoiceId, refundId, providerRefundId }),
    );
  },
};

/**
 * A refund whose reply was lost is still pending, and a late return cancels what is pending. So
 * call this, outside any transaction, before the failure of the attempt is applied. The answer is
 * final, because the gateway sends no new refund of a returned debit.
 */
export async function reconcileRefunds(context: Context, attemptId: string): Promise<void> {
  for (const refund of await listPendingAttemptRefunds(context.database, attemptId)) {
    const providerRefund = await callPaymentGateway(context, (gateway) =>
      gateway.findRefund(refund.refundId),
    );
    if (!providerRefund) continue;
    await runInTransaction(context, (context) =>
      recordRefundSent(context, { ...refund, ...providerRefund }),
    );
  }
}

export const resendRefundsScan: Scan = {
  name: 'resend_refunds',
  async run({ database, now, paymentGateway }) {
    if (!paymentGateway) return;
    const refunds = await listPendingRefunds(database, addMilliseconds(now, -RESEND_DELAY_MS));
    await enqueueJobs(database, sendRefundTask, refunds);
  },
};
