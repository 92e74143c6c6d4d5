import { ADMINS, CONFIRMED_USERS, type AccessCases } from '../access-case.ts';

export const settingsCases: AccessCases = {
  'GET /settings': { callers: CONFIRMED_USERS },
  'PUT /admin/settings': { callers: ADMINS },
};
