import { SIGNED_IN_USERS, type AccessCases } from '../access-case.ts';

export const authCases: AccessCases = {
  'POST /auth/signout': { callers: SIGNED_IN_USERS },
};
