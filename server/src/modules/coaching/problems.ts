import { defineProblems } from '../../http/problem.ts';

export const coachingProblems = defineProblems({
  attendance_in_future: 409,
  attendance_not_on_roster: 409,
  attendance_session_cancelled: 409,
  safety_details_outside_term: 403,
  assessment_period_ended: 403,
  assessment_empty: 422,
  assessment_level_outdated: 409,
  assessment_level_unavailable: 422,
  assessment_skill_unknown: 422,
});
