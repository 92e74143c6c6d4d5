import { defineProblems } from '../../http/problem.ts';

export const staffProblems = defineProblems({
  already_staff: 409,
  invitation_not_pending: 409,
  last_administrator: 409,
  staff_has_assignments: 409,
  staff_has_children: 409,
});
