import { CONFIRMED_USERS, type AccessCases } from '../access-case.ts';

export const homeCases: AccessCases = {
  'GET /home': { callers: CONFIRMED_USERS },
};
