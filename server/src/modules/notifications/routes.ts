import { createPageSchema, pageQuerySchema } from '../../http/pagination.ts';
import { ALL_ROLES, defineRoute } from '../../http/route.ts';
import { noContentSchema } from '../../http/schemas.ts';
import { getUnreadCount, listInbox, markInboxRead, markNotificationRead } from './inbox.ts';
import { registerDevice } from './register-device.ts';
import { deviceInputSchema, notificationSchema, unreadCountSchema } from './schemas.ts';

export const notificationRoutes = [
  defineRoute({
    method: 'get',
    path: '/notifications',
    summary: "List the user's notifications, newest first",
    roles: ALL_ROLES,
    query: pageQuerySchema,
    response: createPageSchema(notificationSchema),
    handle: (context, { query }) => listInbox(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/notifications/unread-count',
    summary: "Count the user's unread notifications",
    roles: ALL_ROLES,
    response: unreadCountSchema,
    handle: getUnreadCount,
  }),
  defineRoute({
    method: 'post',
    path: '/notifications/read',
    summary: "Mark all of the user's notifications as read",
    roles: ALL_ROLES,
    response: noContentSchema,
    handle: markInboxRead,
  }),
  defineRoute({
    method: 'post',
    path: '/notifications/{notificationId}/read',
    summary: 'Mark one notification as read',
    roles: ALL_ROLES,
    response: noContentSchema,
    handle: (context, { params }) => markNotificationRead(context, params.notificationId),
  }),
  defineRoute({
    method: 'put',
    path: '/me/device',
    summary: "Register the push token of this session's device",
    roles: ALL_ROLES,
    body: deviceInputSchema,
    response: noContentSchema,
    handle: (context, { body }) => registerDevice(context, body.deviceToken),
  }),
];
