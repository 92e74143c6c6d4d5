import type { Context } from '../../context.ts';
import { enqueueJobs } from '../../jobs/task.ts';
import { updateInvoiceStates, type Invoice } from './invoice-queries.ts';
import { insertRefunds } from './refund-queries.ts';
import { sendRefundTask } from './send-refund.ts';

interface NewRefund {
  id?: string;
  /** Locked and paid. */
  invoice: Invoice;
  amountCents: number;
}

function toRefundedInvoice({ invoice, amountCents }: NewRefund): Invoice {
  const refundedCents = invoice.refundedCents + amountCents;
  const status = refundedCents === invoice.amountCents ? 'refunded' : 'paid';
  return { ...invoice, refundedCents, status };
}

/** Records at most one refund for each invoice. A job sends it to the gateway. */
export async function requestRefunds(
  { database, now }: Context,
  refunds: NewRefund[],
): Promise<void> {
  if (refunds.length === 0) return;
  const payloads = await insertRefunds(
    database,
    refunds.map(({ invoice, ...columns }) => ({
      ...columns,
      invoiceId: invoice.id,
      status: 'pending',
      createdAt: now,
    })),
  );
  await enqueueJobs(database, sendRefundTask, payloads);
  await updateInvoiceStates(database, refunds.map(toRefundedInvoice));
}
