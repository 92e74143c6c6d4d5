import { createPage, createPageSchema, pageQuerySchema } from '../../http/pagination.ts';
import { ADMIN_ROLES, ALL_ROLES, defineRoute } from '../../http/route.ts';
import { noContentSchema } from '../../http/schemas.ts';
import { createMandateSession } from './create-mandate-session.ts';
import { getBillingSummary } from './get-billing-summary.ts';
import { getAdminInvoiceDetail, getInvoiceDetail } from './get-invoice-detail.ts';
import { getMandate } from './get-mandate.ts';
import { listInvoices } from './invoice-view-queries.ts';
import { refundInvoice } from './refund-invoice.ts';
import { stopDirectDebit } from './revoke-mandate.ts';
import {
  adminInvoiceDetailSchema,
  billingSummarySchema,
  hostedFormRequestSchema,
  hostedFormSchema,
  invoiceDetailSchema,
  invoiceSummarySchema,
  mandateSchema,
  refundRequestSchema,
} from './schemas.ts';

export const billingRoutes = [
  defineRoute({
    method: 'get',
    path: '/mandate',
    summary: "Get the user's direct-debit mandate",
    roles: ALL_ROLES,
    response: mandateSchema,
    handle: getMandate,
  }),
  defineRoute({
    method: 'post',
    path: '/mandate/sessions',
    summary: 'Open the hosted form that sets up a direct debit or replaces its bank account',
    roles: ALL_ROLES,
    body: hostedFormRequestSchema,
    response: hostedFormSchema,
    handle: (context, { body }) => createMandateSession(context, body.returnUrl),
  }),
  defineRoute({
    method: 'delete',
    path: '/mandate',
    summary: 'Stop the direct debit',
    roles: ALL_ROLES,
    response: noContentSchema,
    handle: stopDirectDebit,
  }),
  defineRoute({
    method: 'get',
    path: '/billing-summary',
    summary: "Get the user's mandate, failed invoices and totals",
    roles: ALL_ROLES,
    response: billingSummarySchema,
    handle: getBillingSummary,
  }),
  defineRoute({
    method: 'get',
    path: '/invoices',
    summary: "List the user's invoices, newest first",
    roles: ALL_ROLES,
    query: pageQuerySchema,
    response: createPageSchema(invoiceSummarySchema),
    handle: async ({ database, user }, { query }) =>
      createPage(await listInvoices(database, user.id, query), query.limit),
  }),
  defineRoute({
    method: 'get',
    path: '/invoices/{invoiceId}',
    summary: 'Get an invoice with its charged dates and payment history',
    roles: ALL_ROLES,
    response: invoiceDetailSchema,
    handle: (context, { params }) => getInvoiceDetail(context, params.invoiceId),
  }),
  defineRoute({
    method: 'get',
    path: '/admin/invoices/{invoiceId}',
    summary: "Get any family's invoice with its allowed actions and audit entries",
    roles: ADMIN_ROLES,
    response: adminInvoiceDetailSchema,
    handle: (context, { params }) => getAdminInvoiceDetail(context, params.invoiceId),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/invoices/{invoiceId}/refunds',
    summary: 'Refund all or part of a paid invoice',
    roles: ADMIN_ROLES,
    body: refundRequestSchema,
    response: noContentSchema,
    handle: (context, { params, body }) => refundInvoice(context, params.invoiceId, body),
  }),
];
