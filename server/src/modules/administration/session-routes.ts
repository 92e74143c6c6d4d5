import { ADMIN_ROLES, defineRoute } from '../../http/route.ts';
import { noContentSchema } from '../../http/schemas.ts';
import { reasonRequestSchema } from '../enrolments/schemas.ts';
import { assignSubstitute } from './assign-substitute.ts';
import { cancelSession } from './cancel-session.ts';
import {
  sessionPreviewQuerySchema,
  sessionPreviewSchema,
  substituteInputSchema,
} from './class-schemas.ts';
import { previewSessions } from './plan-sessions.ts';

export const sessionRoutes = [
  defineRoute({
    method: 'get',
    path: '/admin/session-preview',
    summary: 'List the dates that a class would have once saved',
    roles: ADMIN_ROLES,
    query: sessionPreviewQuerySchema,
    response: sessionPreviewSchema,
    handle: (context, { query }) => previewSessions(context, query),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/sessions/{sessionId}/cancel',
    summary: 'Cancel one session',
    roles: ADMIN_ROLES,
    body: reasonRequestSchema,
    response: noContentSchema,
    handle: (context, { params, body }) => cancelSession(context, params.sessionId, body.reason),
  }),
  defineRoute({
    method: 'put',
    path: '/admin/sessions/{sessionId}/substitute',
    summary: "Assign or remove a session's substitute coach",
    roles: ADMIN_ROLES,
    body: substituteInputSchema,
    response: noContentSchema,
    handle: (context, { params, body }) =>
      assignSubstitute(context, params.sessionId, body.coachId),
  }),
];
