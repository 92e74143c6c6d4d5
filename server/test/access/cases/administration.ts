import { ADMINS, type AccessCases } from '../access-case.ts';

export const administrationCases: AccessCases = {
  'GET /admin/console': { callers: ADMINS },
  'GET /admin/programs': { callers: ADMINS },
  'POST /admin/programs': { callers: ADMINS },
  'PUT /admin/programs/{programId}': { callers: ADMINS },
  'PUT /admin/programs/{programId}/archived': { callers: ADMINS },
  'POST /admin/programs/{programId}/levels': { callers: ADMINS },
  'PUT /admin/programs/{programId}/level-order': { callers: ADMINS },
  'PUT /admin/levels/{levelId}': { callers: ADMINS },
  'PUT /admin/levels/{levelId}/archived': { callers: ADMINS },
  'GET /admin/terms': { callers: ADMINS },
  'POST /admin/terms': { callers: ADMINS },
  'PUT /admin/terms/{termId}/archived': { callers: ADMINS },
  'POST /admin/terms/{termId}/class-copies': { callers: ADMINS },
  'GET /admin/classes': { callers: ADMINS },
  'POST /admin/classes': { callers: ADMINS },
  'GET /admin/classes/{classId}': { callers: ADMINS },
  'GET /admin/session-preview': { callers: ADMINS },
  'GET /admin/camps': { callers: ADMINS },
  'POST /admin/camps': { callers: ADMINS },
  'GET /admin/camps/{campId}': { callers: ADMINS },
};
