import { defineProblems } from '../../http/problem.ts';

export const childProblems = defineProblems({
  child_already_added: 409,
  child_has_enrolment: 409,
  child_age_out_of_range: 422,
});
