import { defineProblems } from '../../http/problem.ts';

export const enrolmentProblems = defineProblems({
  outside_age_range: 409,
  enrolment_overlap: 409,
  enrolment_closed: 409,
  no_remaining_sessions: 409,
  already_enrolled: 409,
  quote_changed: 409,
  card_not_accepted: 422,
  offer_unavailable: 409,
  card_hold_ended: 409,
  enrolment_completed: 409,
  cancellation_effect_changed: 409,
  absence_not_allowed: 409,
  enrolment_not_movable: 409,
  move_to_other_term: 409,
  class_full: 409,
});
