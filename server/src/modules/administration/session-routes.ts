import { ADMIN_ROLES, defineRoute } from '../../http/route.ts';
import { sessionPreviewQuerySchema, sessionPreviewSchema } from './class-schemas.ts';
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
];
