import { z } from 'zod';
import { definePublicRoute } from './route.ts';

/** Loading a route's context reads the settings row, so this fails with 503 when PostgreSQL is down. */
export const healthRoute = definePublicRoute({
  method: 'get',
  path: '/health',
  summary: 'Check that the server can reach its database',
  response: z.object({ status: z.literal('ok') }),
  handle: async () => ({ status: 'ok' as const }),
});
