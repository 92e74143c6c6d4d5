import type { Schema } from '../src/services/api/types';

export const ACTIVE_MANDATE: Schema<'Mandate'> = {
  id: 'mandate-1',
  status: 'active',
  isUsable: true,
  last4: '3456',
  createdAt: '2027-01-10T09:00:00+11:00',
};

export const BILLING_SUMMARY: Schema<'BillingSummary'> = {
  mandate: ACTIVE_MANDATE,
  failedInvoices: [],
  nextDebit: null,
  scheduledCents: 0,
  processingCents: 0,
  paidThisYearCents: 5000,
};

export const PAID_INVOICE: Schema<'InvoiceDetail'> = {
  id: 'invoice-1',
  number: 1042,
  status: 'paid',
  paymentMethod: 'direct_debit',
  amountCents: 5000,
  gstCents: 455,
  refundedCents: 0,
  deferredRefundCents: 0,
  unitPriceCents: 2500,
  chargedDates: ['2027-03-30', '2027-04-06'],
  dueDate: '2027-02-17',
  title: 'Dolphins',
  childName: 'Rohan',
  periodName: 'Term 1, 2027',
  discipline: 'swimming',
  isCamp: false,
  enrolmentId: 'enrolment-1',
  sellerName: 'Wattle Bay Aquatics',
  sellerAbn: '51824753556',
  buyerName: 'Priya Nair',
  failureReason: null,
  failedAt: null,
  heldUntil: null,
  paidAt: '2027-02-19T06:00:00+11:00',
  createdAt: '2027-02-17T09:00:00+11:00',
  hasReceipt: true,
  history: [],
};

export const FAILED_INVOICE: Schema<'InvoiceDetail'> = {
  ...PAID_INVOICE,
  status: 'failed',
  failureReason: 'insufficient_funds',
  failedAt: '2027-02-19T09:00:00+11:00',
  heldUntil: '2027-03-05T09:00:00+11:00',
  paidAt: null,
  hasReceipt: false,
};
