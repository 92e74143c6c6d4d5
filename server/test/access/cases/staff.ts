import { ADMINS, type AccessCases } from '../access-case.ts';

export const staffCases: AccessCases = {
  'GET /admin/staff': { callers: ADMINS },
  'POST /admin/staff': { callers: ADMINS },
  'GET /admin/staff/{userId}': { callers: ADMINS },
  'POST /admin/staff/{userId}/invitation': { callers: ADMINS },
  'DELETE /admin/staff/{userId}/invitation': { callers: ADMINS },
  'PUT /admin/staff/{userId}/role': { callers: ADMINS },
  'POST /admin/staff/{userId}/deactivate': { callers: ADMINS },
  'POST /admin/staff/{userId}/reactivate': { callers: ADMINS },
};
