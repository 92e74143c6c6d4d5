import { ADMINS, CONFIRMED_USERS, type AccessCases } from '../access-case.ts';

export const eventsCases: AccessCases = {
  'GET /events': { callers: CONFIRMED_USERS },
  'GET /events/{eventId}': { callers: CONFIRMED_USERS, ownership: 'shared' },
  'POST /admin/events': { callers: ADMINS },
  'PUT /admin/events/{eventId}': { callers: ADMINS },
  'DELETE /admin/events/{eventId}': { callers: ADMINS },
};
