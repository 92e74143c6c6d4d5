import { ADMIN_ROLES, defineRoute } from '../../http/route.ts';
import { consoleSummarySchema } from './console-schemas.ts';
import { getConsoleSummary } from './get-console-summary.ts';

export const consoleRoutes = [
  defineRoute({
    method: 'get',
    path: '/admin/console',
    summary: "Get this term's totals and the set-up steps that are missing",
    roles: ADMIN_ROLES,
    response: consoleSummarySchema,
    handle: getConsoleSummary,
  }),
];
