import { defineRoute, STAFF_ROLES } from '../../http/route.ts';
import { listGroups, resolveAudience } from './audiences.ts';
import {
  audienceInputSchema,
  audienceSummarySchema,
  groupListSchema,
  groupQuerySchema,
  noticeInputSchema,
} from './schemas.ts';
import { sendNotice } from './send-notice.ts';

export const noticeRoutes = [
  defineRoute({
    method: 'get',
    path: '/notices/groups',
    summary: 'Search the current programs, classes or teams that the user may send a notice to',
    roles: STAFF_ROLES,
    query: groupQuerySchema,
    response: groupListSchema,
    handle: (context, { query }) => listGroups(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/notices/audience',
    summary: 'Count the recipients that a notice would have',
    roles: STAFF_ROLES,
    query: audienceInputSchema,
    response: audienceSummarySchema,
    handle: (context, { query }) => resolveAudience(context, query),
  }),
  defineRoute({
    method: 'post',
    path: '/notices',
    summary: 'Send a notice; a coach may address only their own classes and teams',
    roles: STAFF_ROLES,
    body: noticeInputSchema,
    response: audienceSummarySchema,
    handle: (context, { body }) => sendNotice(context, body),
  }),
];
