import { ALL_ROLES, defineRoute } from '../../http/route.ts';
import { noContentSchema } from '../../http/schemas.ts';
import { acceptOffer, declineOffer } from './answer-offer.ts';
import { cancelOwnEnrolment } from './cancel-enrolment.ts';
import { enrolChild, joinWaitlist } from './enrol-child.ts';
import { getEnrolment, listOwnChildEnrolments } from './get-enrolment.ts';
import { getQuote, listEligibility } from './get-quote.ts';
import { requireOwnEnrolment } from './locks.ts';
import { previewCancellation } from './plan-cancellation.ts';
import { reportAbsence, withdrawAbsence } from './report-absence.ts';
import {
  cancellationPreviewSchema,
  cancellationRequestSchema,
  confirmationSchema,
  eligibilityListSchema,
  enrolmentDetailSchema,
  enrolmentListSchema,
  enrolmentRequestSchema,
  enrolmentResultSchema,
  enrolmentTargetSchema,
  quoteSchema,
} from './schemas.ts';

export const enrolmentRoutes = [
  defineRoute({
    method: 'get',
    path: '/classes/{classId}/eligibility',
    summary: "List what each of the user's children can do with a class",
    roles: ALL_ROLES,
    response: eligibilityListSchema,
    handle: (context, { params }) => listEligibility(context, params),
  }),
  defineRoute({
    method: 'get',
    path: '/camps/{campId}/eligibility',
    summary: "List what each of the user's children can do with a camp",
    roles: ALL_ROLES,
    response: eligibilityListSchema,
    handle: (context, { params }) => listEligibility(context, params),
  }),
  defineRoute({
    method: 'get',
    path: '/enrolment-quote',
    summary: "Price a child's enrolment, or waitlist offer, in a class or camp as of today",
    roles: ALL_ROLES,
    query: enrolmentTargetSchema,
    response: quoteSchema,
    handle: (context, { query }) => getQuote(context, query),
  }),
  defineRoute({
    method: 'post',
    path: '/enrolments',
    summary: 'Enrol a child in a class or camp; at capacity the child is waitlisted',
    roles: ALL_ROLES,
    body: enrolmentRequestSchema,
    response: enrolmentResultSchema,
    handle: (context, { body }) => enrolChild(context, body),
  }),
  defineRoute({
    method: 'post',
    path: '/waitlist-entries',
    summary: 'Add a child to the waitlist of a class or camp',
    roles: ALL_ROLES,
    body: enrolmentTargetSchema,
    response: enrolmentResultSchema,
    handle: (context, { body }) => joinWaitlist(context, body),
  }),
  defineRoute({
    method: 'get',
    path: '/children/{childId}/enrolments',
    summary: "List a child's live enrolments, then the most recent others",
    roles: ALL_ROLES,
    response: enrolmentListSchema,
    handle: (context, { params }) => listOwnChildEnrolments(context, params.childId),
  }),
  defineRoute({
    method: 'get',
    path: '/enrolments/{enrolmentId}',
    summary: 'Get an enrolment with its invoice and sessions',
    roles: ALL_ROLES,
    response: enrolmentDetailSchema,
    handle: (context, { params }) => getEnrolment(context, params.enrolmentId),
  }),
  defineRoute({
    method: 'post',
    path: '/enrolments/{enrolmentId}/accept',
    summary: 'Accept a waitlist offer',
    roles: ALL_ROLES,
    body: confirmationSchema,
    response: enrolmentResultSchema,
    handle: (context, { params, body }) => acceptOffer(context, params.enrolmentId, body),
  }),
  defineRoute({
    method: 'post',
    path: '/enrolments/{enrolmentId}/decline',
    summary: 'Decline a waitlist offer',
    roles: ALL_ROLES,
    response: noContentSchema,
    handle: (context, { params }) => declineOffer(context, params.enrolmentId),
  }),
  defineRoute({
    method: 'get',
    path: '/enrolments/{enrolmentId}/cancellation',
    summary: 'Preview the effect of a cancellation on money',
    roles: ALL_ROLES,
    response: cancellationPreviewSchema,
    handle: async (context, { params }) =>
      previewCancellation(context, await requireOwnEnrolment(context, params.enrolmentId)),
  }),
  defineRoute({
    method: 'post',
    path: '/enrolments/{enrolmentId}/cancel',
    summary: 'Cancel an enrolment or leave a waitlist',
    roles: ALL_ROLES,
    body: cancellationRequestSchema,
    response: noContentSchema,
    handle: (context, { params, body }) =>
      cancelOwnEnrolment(context, params.enrolmentId, body.expectedEffect),
  }),
  defineRoute({
    method: 'put',
    path: '/enrolments/{enrolmentId}/absences/{sessionId}',
    summary: 'Report that the child will miss a coming session',
    roles: ALL_ROLES,
    response: noContentSchema,
    handle: (context, { params }) => reportAbsence(context, params),
  }),
  defineRoute({
    method: 'delete',
    path: '/enrolments/{enrolmentId}/absences/{sessionId}',
    summary: 'Withdraw a reported absence',
    roles: ALL_ROLES,
    response: noContentSchema,
    handle: (context, { params }) => withdrawAbsence(context, params),
  }),
];
