import type { Context } from '../../context.ts';
import type { PaymentFailureReason } from '../../database/tables.generated.ts';
import { getNetCents, isVoidable } from './invoice-amounts.ts';
import { updateInvoice, type Invoice } from './invoice-queries.ts';
import { cancelPendingRefunds } from './refund-queries.ts';
import { requestRefund } from './request-refund.ts';

// Each function takes an invoice that the caller has locked, and returns its new state.

/** `providerPaymentId` is null for an invoice of zero cents. */
export async function settleInvoice(
  context: Context,
  invoice: Invoice,
  providerPaymentId: string | null,
): Promise<Invoice> {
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
  if (invoice.deferredRefundCents === 0) return paidInvoice;
  return requestRefund(context, paidInvoice, { amountCents: invoice.deferredRefundCents });
}

/**
 * Also handles a debit that is returned late, whose unsent refunds become deferred again. The
 * invoice becomes void if a retry would be refunded in full.
 */
export async function failInvoice(
  { database, now }: Context,
  invoice: Invoice,
  failureReason: PaymentFailureReason,
): Promise<Invoice> {
  const cancelledCents = await cancelPendingRefunds(database, invoice.id);
  const deferredRefundCents = invoice.deferredRefundCents + cancelledCents;
  return updateInvoice(database, invoice.id, {
    status: deferredRefundCents === invoice.amountCents ? 'void' : 'failed',
    refundedCents: invoice.refundedCents - cancelledCents,
    deferredRefundCents,
    failureReason,
    firstFailedAt: invoice.firstFailedAt ?? now,
    paidAt: null,
  });
}

/** The deferred refund returns a card payment that completes after the invoice is void. */
export function voidInvoice({ database }: Context, invoice: Invoice): Promise<Invoice> {
  return updateInvoice(database, invoice.id, {
    status: 'void',
    deferredRefundCents: invoice.amountCents - invoice.refundedCents,
  });
}

/** Reduces what the family pays by up to `maxCents`: by a refund, a deferred refund or a void. */
export async function creditInvoice(
  context: Context,
  invoice: Invoice,
  maxCents: number,
): Promise<Invoice> {
  const amountCents = Math.min(maxCents, getNetCents(invoice));
  const deferredRefundCents = invoice.deferredRefundCents + amountCents;
  if (isVoidable(invoice) && deferredRefundCents === invoice.amountCents) {
    return voidInvoice(context, invoice);
  }
  if (amountCents === 0 || invoice.status === 'void') return invoice;
  if (invoice.status === 'paid') return requestRefund(context, invoice, { amountCents });
  return updateInvoice(context.database, invoice.id, { deferredRefundCents });
}
