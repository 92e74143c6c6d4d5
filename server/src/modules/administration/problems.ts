import { defineProblems } from '../../http/problem.ts';

export const administrationProblems = defineProblems({
  min_age_above_max_age: 422,
  class_ends_after_midnight: 422,
  date_range_too_long: 422,
  end_moved_into_past: 422,
  closure_outside_term: 422,
  class_without_sessions: 422,
  reference_unavailable: 422,
  copy_source_is_target: 422,
  term_name_taken: 409,
  capacity_below_held_count: 409,
  fixed_by_enrolments: 409,
  used_by_current_offering: 409,
  has_live_enrolments: 409,
  offering_already_cancelled: 409,
  offering_already_ended: 409,
  session_not_changeable: 409,
  level_order_outdated: 409,
});
