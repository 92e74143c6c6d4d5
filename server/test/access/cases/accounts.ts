import { SIGNED_IN_USERS, type AccessCases } from '../access-case.ts';

export const accountsCases: AccessCases = {
  'GET /me': { callers: SIGNED_IN_USERS },
};
