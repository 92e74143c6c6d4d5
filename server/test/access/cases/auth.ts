import { EVERYONE, SIGNED_IN_USERS, type AccessCases } from '../access-case.ts';

export const authCases: AccessCases = {
  'POST /auth/signup': { callers: EVERYONE },
  'POST /auth/login': { callers: EVERYONE },
  'POST /auth/code/request': { callers: EVERYONE },
  'POST /auth/code/verify': { callers: EVERYONE },
  'POST /auth/password/reset': { callers: EVERYONE },
  'POST /auth/email/confirm': { callers: SIGNED_IN_USERS },
  'PUT /auth/email': { callers: ['unconfirmed'] },
  'POST /auth/signout': { callers: SIGNED_IN_USERS },
};
