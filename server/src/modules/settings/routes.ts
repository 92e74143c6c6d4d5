import { ALL_ROLES, defineRoute } from '../../http/route.ts';
import { getSettings } from './queries.ts';
import { settingsSchema } from './schemas.ts';

export const settingsRoutes = [
  defineRoute({
    method: 'get',
    path: '/settings',
    summary: "Get the school's details and enrolment terms",
    roles: ALL_ROLES,
    response: settingsSchema,
    handle: ({ database }) => getSettings(database),
  }),
];
