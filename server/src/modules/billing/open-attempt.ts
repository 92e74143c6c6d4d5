import type { Context } from '../../context.ts';
import { addMilliseconds } from '../../time/clock.ts';
import { findOpenAttempt, insertAttempt, type PaymentAttempt } from './attempt-queries.ts';
import { SHORT_CHECK_INTERVAL_MS } from './attempt-schedule.ts';
import { freezeSellerDetails, updateInvoice, type Invoice } from './invoice-queries.ts';

async function openAttempt(
  { database, now }: Context,
  values: Pick<PaymentAttempt, 'invoiceId' | 'paymentMethod' | 'mandateId'>,
): Promise<PaymentAttempt> {
  await freezeSellerDetails(database, values.invoiceId);
  return insertAttempt(database, {
    ...values,
    status: 'open',
    createdAt: now,
    nextCheckAt: addMilliseconds(now, SHORT_CHECK_INTERVAL_MS),
  });
}

/** Makes the locked `invoice` processing. The caller commits before it calls the gateway. */
export async function openDebitAttempt(context: Context, invoice: Invoice, mandateId: string) {
  const paymentMethod = 'direct_debit';
  await updateInvoice(context.database, invoice.id, { status: 'processing', paymentMethod });
  return openAttempt(context, { invoiceId: invoice.id, paymentMethod, mandateId });
}

/** The locked `invoice` stays a draft, because opening a checkout page moves no money. */
export async function openCardAttempt(context: Context, invoice: Invoice) {
  return (
    (await findOpenAttempt(context.database, invoice.id)) ??
    openAttempt(context, { invoiceId: invoice.id, paymentMethod: 'card', mandateId: null })
  );
}

/** The text that the gateway shows for a payment. It names no child. */
export function formatPaymentDescription(invoice: Pick<Invoice, 'number' | 'title'>): string {
  return `${invoice.title} (invoice ${invoice.number})`;
}
