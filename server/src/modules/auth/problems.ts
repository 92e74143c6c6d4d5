import { defineProblems } from '../../http/problem.ts';

/** Wrong credentials are 422, because the app treats 401 as the end of its session. */
export const authProblems = defineProblems({
  account_deactivated: 403,
  email_taken: 409,
  email_already_confirmed: 409,
  credentials_incorrect: 422,
  email_unregistered: 422,
  code_incorrect: 422,
  code_expired: 422,
  code_malformed: 422,
  code_failure_limit: 429,
  code_recently_sent: 429,
});

export function createEmailTakenProblem() {
  return authProblems.createForField('email', 'email_taken', 'email belongs to another account');
}
