import type { Schema } from '../services/api/types';
import { formatMoney } from './money';
import { formatCount } from './text';

export const INVOICE_STATUS_PILLS = {
  draft: { label: 'Scheduled', tone: 'brand' },
  processing: { label: 'Processing', tone: 'warning' },
  paid: { label: 'Paid', tone: 'success' },
  failed: { label: 'Failed', tone: 'danger' },
  refunded: { label: 'Refunded', tone: 'neutral' },
  void: { label: 'Cancelled', tone: 'neutral' },
} as const;

export const MANDATE_STATUS_PILLS = {
  none: { label: 'Not set up', tone: 'neutral' },
  pending: { label: 'Pending', tone: 'warning' },
  active: { label: 'Active', tone: 'success' },
  failed: { label: 'Failed', tone: 'danger' },
  revoked: { label: 'Stopped', tone: 'neutral' },
} as const;

/** `label` is for a list; `explanation` is a sentence for the parent. */
export const FAILURE_REASONS = {
  insufficient_funds: {
    label: 'Not enough funds',
    explanation: "There wasn't enough money in the account.",
  },
  account_closed: { label: 'Account closed', explanation: 'Your bank says the account is closed.' },
  no_such_account: {
    label: 'Account not found',
    explanation: "Your bank couldn't find that BSB and account number.",
  },
  debit_not_authorised: {
    label: 'Debit not authorised',
    explanation: "Your bank hasn't authorised debits from the account.",
  },
  card_declined: { label: 'Card declined', explanation: 'Your card payment was declined.' },
  no_mandate: { label: 'No direct debit', explanation: 'There was no working direct debit.' },
  other: { label: 'Declined by the bank', explanation: "Your bank didn't give a reason." },
} as const;

type InvoiceState = Pick<Schema<'InvoiceSummary'>, 'status' | 'paymentMethod' | 'refundedCents'>;

export function getInvoicePill({ status, paymentMethod, refundedCents }: InvoiceState) {
  if (status === 'draft' && paymentMethod === 'card') {
    return { label: 'Not paid yet', tone: 'warning' } as const;
  }
  if (status === 'paid' && refundedCents > 0) {
    return { label: 'Part refunded', tone: 'success' } as const;
  }
  return INVOICE_STATUS_PILLS[status];
}

/** The name of the tone and the icon of what an invoice pays for. */
export function getInvoiceActivity(
  invoice: Pick<Schema<'InvoiceSummary'>, 'isCamp' | 'discipline'>,
) {
  return invoice.isCamp ? 'camp' : invoice.discipline;
}

export type Charge = Pick<
  Schema<'InvoiceDetail'>,
  'isCamp' | 'chargedDates' | 'unitPriceCents' | 'amountCents' | 'gstCents'
>;

/** Such as "7 sessions × $25.00" or "3-day camp". */
export function describeQuantity({ isCamp, chargedDates, unitPriceCents }: Charge): string {
  if (isCamp) return `${chargedDates.length}-day camp`;
  return `${formatCount(chargedDates.length, 'session')} × ${formatMoney(unitPriceCents)}`;
}
