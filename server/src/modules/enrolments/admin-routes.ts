import { requireFound } from '../../http/problem.ts';
import { ADMIN_ROLES, defineRoute } from '../../http/route.ts';
import { noContentSchema } from '../../http/schemas.ts';
import { cancelEnrolmentAsAdmin } from './cancel-enrolment.ts';
import { findEnrolment } from './enrolment-queries.ts';
import { moveEnrolment } from './move-enrolment.ts';
import { previewCancellation } from './plan-cancellation.ts';
import {
  cancellationPreviewSchema,
  enrolmentResultSchema,
  moveRequestSchema,
  reasonRequestSchema,
} from './schemas.ts';
import { voidInvoiceAsAdmin } from './void-invoice.ts';

export const adminEnrolmentRoutes = [
  defineRoute({
    method: 'get',
    path: '/admin/enrolments/{enrolmentId}/cancellation',
    summary: "Preview the effect on money of cancelling any family's enrolment",
    roles: ADMIN_ROLES,
    response: cancellationPreviewSchema,
    async handle(context, { params }) {
      const enrolment = await findEnrolment(context.database, params.enrolmentId);
      return previewCancellation(context, requireFound(enrolment, 'enrolment'));
    },
  }),
  defineRoute({
    method: 'post',
    path: '/admin/enrolments/{enrolmentId}/cancel',
    summary: "Cancel any family's enrolment",
    roles: ADMIN_ROLES,
    body: reasonRequestSchema,
    response: noContentSchema,
    handle: (context, { params, body }) =>
      cancelEnrolmentAsAdmin(context, params.enrolmentId, body.reason),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/enrolments/{enrolmentId}/move',
    summary: 'Move a child to another class of the same term; returns the new enrolment',
    roles: ADMIN_ROLES,
    body: moveRequestSchema,
    response: enrolmentResultSchema,
    handle: (context, { params, body }) => moveEnrolment(context, params.enrolmentId, body),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/invoices/{invoiceId}/void',
    summary: 'Void a draft or failed invoice, which waives the fee',
    roles: ADMIN_ROLES,
    body: reasonRequestSchema,
    response: noContentSchema,
    handle: (context, { params, body }) =>
      voidInvoiceAsAdmin(context, params.invoiceId, body.reason),
  }),
];
