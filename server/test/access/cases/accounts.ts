import { CONFIRMED_USERS, EVERYONE, SIGNED_IN_USERS, type AccessCases } from '../access-case.ts';

export const accountsCases: AccessCases = {
  'GET /me': { callers: SIGNED_IN_USERS },
  'PUT /me': { callers: CONFIRMED_USERS },
  'DELETE /me': { callers: SIGNED_IN_USERS },
  'GET /me/emergency-contact': { callers: CONFIRMED_USERS },
  'PUT /me/notify-prefs': { callers: CONFIRMED_USERS },
  'GET /privacy': { callers: EVERYONE },
  'GET /account-deletion': { callers: EVERYONE },
};
