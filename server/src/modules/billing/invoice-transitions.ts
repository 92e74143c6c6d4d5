import type { Context } from '../../context.ts';
import type { PaymentFailureReason } from '../../database/tables.generated.ts';
import { isVoidable } from './invoice-amounts.ts';
import { updateInvoice, updateInvoiceStates, type Invoice } from './invoice-queries.ts';
import { cancelPendingRefunds } from './refund-queries.ts';
import { requestRefunds } from './request-refunds.ts';

// Each function takes invoices that the caller has locked.

export interface InvoiceCredit {
  invoice: Invoice;
  /** At most `getNetCents(invoice)`. */
  amountCents: number;
}

/** `providerPaymentId` is null for an invoice of zero cents. */
export async function settleInvoice(
  context: Context,
  invoice: Invoice,
  providerPaymentId: string | null,
): Promise<void> {
  const isFullyRefunded = invoice.amountCents > 0 && invoice.refundedCents === invoice.amountCents;
  const paidInvoice = await updateInvoice(context.database, invoice.id, {
    status: isFullyRefunded ? 'refunded' : 'paid',
    providerPaymentId,
    paidAt: context.now,
    deferredRefundCents: 0,
    failureReason: null,
    firstFailedAt: null,
    reminderCount: 0,
  });
  if (invoice.deferredRefundCents === 0) return;
  await requestRefunds(context, [
    { invoice: paidInvoice, amountCents: invoice.deferredRefundCents },
  ]);
}

/**
 * Returns the changed invoices. Also handles a debit that is returned late, whose unsent refunds
 * become deferred again. An invoice becomes void if a retry would be refunded in full.
 */
export async function failInvoices(
  { database, now }: Context,
  invoices: Invoice[],
  failureReason: PaymentFailureReason,
): Promise<Invoice[]> {
  const cancelledRefunds = await cancelPendingRefunds(
    database,
    invoices.map(({ id }) => id),
  );
  const failedInvoices = invoices.map((invoice): Invoice => {
    const cancelledCents = cancelledRefunds
      .filter((refund) => refund.invoiceId === invoice.id)
      .reduce((sum, refund) => sum + refund.amountCents, 0);
    const deferredRefundCents = invoice.deferredRefundCents + cancelledCents;
    return {
      ...invoice,
      status: deferredRefundCents === invoice.amountCents ? 'void' : 'failed',
      refundedCents: invoice.refundedCents - cancelledCents,
      deferredRefundCents,
      failureReason,
      firstFailedAt: invoice.firstFailedAt ?? now,
      paidAt: null,
    };
  });
  await updateInvoiceStates(database, failedInvoices);
  return failedInvoices;
}

/** The deferred refund returns a card payment that completes after the invoice is void. */
function toVoidInvoice(invoice: Invoice): Invoice {
  const deferredRefundCents = invoice.amountCents - invoice.refundedCents;
  return { ...invoice, status: 'void', deferredRefundCents };
}

export function voidInvoices({ database }: Context, invoices: Invoice[]): Promise<void> {
  return updateInvoiceStates(database, invoices.map(toVoidInvoice));
}

function toCreditedInvoice({ invoice, amountCents }: InvoiceCredit): Invoice {
  const deferredRefundCents = invoice.deferredRefundCents + amountCents;
  const isFullCredit = deferredRefundCents === invoice.amountCents;
  if (isFullCredit && isVoidable(invoice)) return toVoidInvoice(invoice);
  return { ...invoice, deferredRefundCents };
}

/** Reduces what each family pays: by a refund, or else by a deferred refund or a void. */
export async function creditInvoices(context: Context, credits: InvoiceCredit[]): Promise<void> {
  const paidCredits = credits.filter(({ invoice }) => invoice.status === 'paid');
  const unpaidCredits = credits.filter(({ invoice }) => invoice.status !== 'paid');
  await requestRefunds(
    context,
    paidCredits.filter(({ amountCents }) => amountCents > 0),
  );
  await updateInvoiceStates(context.database, unpaidCredits.map(toCreditedInvoice));
}
