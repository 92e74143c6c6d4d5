import { ADMIN_ROLES, ALL_ROLES, defineRoute } from '../../http/route.ts';
import { getSettings, updateSettings } from './queries.ts';
import { settingsInputSchema, settingsSchema } from './schemas.ts';

export const settingsRoutes = [
  defineRoute({
    method: 'get',
    path: '/settings',
    summary: "Get the school's details and enrolment terms",
    roles: ALL_ROLES,
    response: settingsSchema,
    handle: ({ database }) => getSettings(database),
  }),
  defineRoute({
    method: 'put',
    path: '/admin/settings',
    summary: "Save the school's details and enrolment terms",
    roles: ADMIN_ROLES,
    body: settingsInputSchema,
    response: settingsSchema,
    handle: ({ database }, { body }) => updateSettings(database, body),
  }),
];
