import type { Context } from '../../context.ts';
import { enqueueJobs } from '../../jobs/task.ts';
import { updateInvoice, type Invoice } from './invoice-queries.ts';
import { insertRefund } from './refund-queries.ts';
import { sendRefundTask } from './send-refund.ts';

/** Records a refund of a locked, paid invoice. A job sends it to the gateway. */
export async function requestRefund(
  { database, now }: Context,
  invoice: Invoice,
  refund: { id?: string; amountCents: number },
): Promise<Invoice> {
  const { id: refundId } = await insertRefund(database, {
    ...refund,
    invoiceId: invoice.id,
    status: 'pending',
    createdAt: now,
  });
  await enqueueJobs(database, sendRefundTask, [{ refundId }]);

  const refundedCents = invoice.refundedCents + refund.amountCents;
  return updateInvoice(database, invoice.id, {
    refundedCents,
    status: refundedCents === invoice.amountCents ? 'refunded' : 'paid',
  });
}
