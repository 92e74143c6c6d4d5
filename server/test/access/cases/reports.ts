import { ADMINS, type AccessCases } from '../access-case.ts';

export const reportsCases: AccessCases = {
  'GET /admin/enrolments': { callers: ADMINS },
  'GET /admin/enrolments/export': { callers: ADMINS },
  'GET /admin/invoices': { callers: ADMINS },
  'GET /admin/invoices/export': { callers: ADMINS },
  'GET /admin/families': { callers: ADMINS },
  'GET /admin/families/{parentId}': { callers: ADMINS },
  'GET /admin/audit-entries': { callers: ADMINS },
};
