import type { Invoice } from './invoice-queries.ts';

/** Prices include 10% GST, so the GST is one eleventh of the amount. */
export function computeGstCents(amountCents: number, isTaxable: boolean): number {
  return isTaxable ? Math.round(amountCents / 11) : 0;
}

/** What the family pays in the end, after the refunds that are made or deferred. */
export function getNetCents(invoice: Invoice): number {
  return invoice.amountCents - invoice.refundedCents - invoice.deferredRefundCents;
}

export function getRefundableCents(invoice: Invoice): number {
  return invoice.status === 'paid' ? getNetCents(invoice) : 0;
}

export function isVoidable({ status }: Invoice): boolean {
  return status === 'draft' || status === 'failed';
}
