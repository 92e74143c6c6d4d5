import { ALL_ROLES, definePublicRoute, defineRoute } from '../../http/route.ts';
import { noContentSchema } from '../../http/schemas.ts';
import { hostedFormRequestSchema, hostedFormSchema } from '../billing/schemas.ts';
import { openCardCheckout } from './card-checkout.ts';
import { retryInvoice } from './charge-invoice.ts';
import { receiveWebhook } from './receive-webhook.ts';

const MAX_WEBHOOK_SIZE = 1024 * 1024;

export const paymentRoutes = [
  defineRoute({
    method: 'post',
    path: '/enrolments/{enrolmentId}/checkout',
    summary: 'Open or resume the hosted card checkout of a camp booking',
    roles: ALL_ROLES,
    body: hostedFormRequestSchema,
    response: hostedFormSchema,
    handle: (context, { params, body }) =>
      openCardCheckout(context, params.enrolmentId, body.returnUrl),
  }),
  defineRoute({
    method: 'post',
    path: '/invoices/{invoiceId}/retry',
    summary: 'Debit a failed invoice again',
    roles: ALL_ROLES,
    response: noContentSchema,
    handle: (context, { params }) => retryInvoice(context, params.invoiceId),
  }),
  definePublicRoute({
    method: 'post',
    path: '/webhooks/payments',
    summary: 'Receive signed events from the payment gateway',
    bytes: { encoding: 'raw', maxSize: MAX_WEBHOOK_SIZE },
    response: noContentSchema,
    handle: (context, { bytes, headers }) => receiveWebhook(context, bytes, headers),
  }),
];
