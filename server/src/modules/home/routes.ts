import { ALL_ROLES, defineRoute } from '../../http/route.ts';
import { getHome } from './get-home.ts';
import { homeSchema } from './schemas.ts';

export const homeRoutes = [
  defineRoute({
    method: 'get',
    path: '/home',
    summary: 'Get everything that the Home screen shows',
    roles: ALL_ROLES,
    response: homeSchema,
    handle: getHome,
  }),
];
