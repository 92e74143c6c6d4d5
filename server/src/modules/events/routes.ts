import { createPageSchema } from '../../http/pagination.ts';
import { ADMIN_ROLES, ALL_ROLES, defineRoute } from '../../http/route.ts';
import { noContentSchema } from '../../http/schemas.ts';
import { deleteEvent } from './delete-event.ts';
import { getEvent } from './get-event.ts';
import { listCalendar } from './list-calendar.ts';
import { createEvent, updateEvent } from './save-event.ts';
import {
  calendarEntrySchema,
  calendarQuerySchema,
  eventInputSchema,
  eventSchema,
  newEventSchema,
} from './schemas.ts';

export const eventRoutes = [
  defineRoute({
    method: 'get',
    path: '/events',
    summary: "List events, term dates and the user's own matches",
    roles: ALL_ROLES,
    query: calendarQuerySchema,
    response: createPageSchema(calendarEntrySchema),
    handle: (context, { query }) => listCalendar(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/events/{eventId}',
    summary: 'Get an event',
    roles: ALL_ROLES,
    response: eventSchema,
    handle: (context, { params }) => getEvent(context, params.eventId),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/events',
    summary: 'Publish an event and alert its audience',
    roles: ADMIN_ROLES,
    body: newEventSchema,
    response: eventSchema,
    handle: (context, { body }) => createEvent(context, body),
  }),
  defineRoute({
    method: 'put',
    path: '/admin/events/{eventId}',
    summary: 'Edit an event; a new time or venue alerts its audience',
    roles: ADMIN_ROLES,
    body: eventInputSchema,
    response: eventSchema,
    handle: (context, { params, body }) => updateEvent(context, params.eventId, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/admin/events/{eventId}',
    summary: 'Delete an event; an upcoming one alerts its audience',
    roles: ADMIN_ROLES,
    response: noContentSchema,
    handle: (context, { params }) => deleteEvent(context, params.eventId),
  }),
];
