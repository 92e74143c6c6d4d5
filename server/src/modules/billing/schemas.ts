import { z } from 'zod';
import {
  centsSchema,
  createTextSchema,
  dateSchema,
  disciplineSchema,
  idSchema,
  instantSchema,
  reasonSchema,
} from '../../http/schemas.ts';

/** Where a hosted form sends the parent when it closes. */
export const returnUrlSchema = createTextSchema(500).check(
  z.url({ protocol: /^(tumbleturn|https?)$/ }),
);

export const hostedFormRequestSchema = z.object({ returnUrl: returnUrlSchema });

export const hostedFormSchema = z.object({ url: z.string() }).meta({ id: 'HostedPaymentForm' });

export const mandateSchema = z
  .object({
    id: idSchema.nullable(),
    status: z
      .enum(['none', 'pending', 'active', 'failed', 'revoked'])
      .meta({ id: 'MandateStatus' }),
    isUsable: z.boolean().meta({ description: 'True if the status is pending or active' }),
    last4: z.string().nullable(),
    createdAt: instantSchema.nullable(),
  })
  .meta({ id: 'Mandate' });

export const paymentMethodSchema = z.enum(['direct_debit', 'card']).meta({ id: 'PaymentMethod' });

export const invoiceStatusSchema = z
  .enum(['draft', 'processing', 'paid', 'failed', 'refunded', 'void'])
  .meta({ id: 'InvoiceStatus' });

export const failureReasonSchema = z
  .enum([
    'insufficient_funds',
    'account_closed',
    'no_such_account',
    'debit_not_authorised',
    'card_declined',
    'no_mandate',
    'other',
  ])
  .meta({ id: 'PaymentFailureReason' });

export const invoiceSummarySchema = z
  .object({
    id: idSchema,
    number: z.int(),
    status: invoiceStatusSchema,
    paymentMethod: paymentMethodSchema,
    amountCents: z.int(),
    refundedCents: z.int(),
    dueDate: dateSchema,
    title: z.string(),
    childName: z.string().nullable(),
    periodName: z.string(),
    discipline: disciplineSchema,
    isCamp: z.boolean(),
  })
  .meta({ id: 'InvoiceSummary' });

const failureShape = {
  failureReason: failureReasonSchema.nullable(),
  failedAt: instantSchema.nullable(),
  heldUntil: instantSchema
    .nullable()
    .meta({ description: 'When the enrolment is cancelled if the invoice is still unpaid' }),
};

const failedInvoiceSchema = invoiceSummarySchema.extend(failureShape).meta({ id: 'FailedInvoice' });

export const billingSummarySchema = z
  .object({
    mandate: mandateSchema,
    failedInvoices: z.array(failedInvoiceSchema),
    nextDebit: z.object({ dueDate: dateSchema, amountCents: z.int() }).nullable(),
    scheduledCents: z.int(),
    processingCents: z.int(),
    paidThisYearCents: z.int().meta({ description: 'Net of refunds, in the calendar year' }),
  })
  .meta({ id: 'BillingSummary' });

const historyEntrySchema = z
  .object({
    id: idSchema,
    type: z.enum(['direct_debit', 'card', 'refund']),
    status: z.enum(['open', 'paid', 'failed', 'pending', 'sent', 'cancelled']),
    amountCents: z.int(),
    failureReason: failureReasonSchema.nullable(),
    last4: z.string().nullable(),
    occurredAt: instantSchema,
  })
  .meta({ id: 'PaymentHistoryEntry' });

export const invoiceDetailSchema = invoiceSummarySchema
  .extend({
    ...failureShape,
    enrolmentId: idSchema.nullable(),
    gstCents: z.int(),
    deferredRefundCents: z.int().meta({ description: 'Refunded once the invoice is collected' }),
    unitPriceCents: z.int(),
    chargedDates: z.array(dateSchema),
    sellerName: z.string(),
    sellerAbn: z.string(),
    buyerName: z.string().nullable(),
    paidAt: instantSchema.nullable(),
    createdAt: instantSchema,
    hasReceipt: z.boolean(),
    history: z.array(historyEntrySchema).meta({ description: 'Oldest first' }),
  })
  .meta({ id: 'InvoiceDetail' });

export const adminInvoiceDetailSchema = invoiceDetailSchema
  .extend({
    parentId: idSchema.nullable(),
    parentMobile: z.string().nullable(),
    refundableCents: z.int(),
    canVoid: z.boolean(),
    auditEntries: z.array(
      z.object({
        id: idSchema,
        actorName: z.string().nullable(),
        summary: z.string(),
        reason: z.string(),
        createdAt: instantSchema,
      }),
    ),
  })
  .meta({ id: 'AdminInvoiceDetail' });

export const refundRequestSchema = z.object({
  amountCents: centsSchema.min(1),
  reason: reasonSchema,
  refundId: idSchema
    .optional()
    .meta({ description: 'Chosen by the client, so that a repeated request refunds once' }),
});
