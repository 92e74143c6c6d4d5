import type { Messages } from './types';

const UNAVAILABLE_REFERENCE_MESSAGES: Record<string, string> = {
  coachId: 'That coach is no longer on the staff. Choose another.',
  programId: 'That program is archived. Restore it or choose another.',
  levelId: 'That level is archived or in another program. Choose another.',
};

export const administrationMessages = {
  min_age_above_max_age: "The youngest age can't be above the oldest.",
  class_ends_after_midnight: 'The class must finish before midnight.',
  date_range_too_long: "That's too long after the first day. Check the month and year.",
  end_moved_into_past: 'That date has passed, so it would end every enrolment. Check the year.',
  closure_outside_term: 'Closed days must be between the first and last day of term.',
  class_without_sessions: ({ className }) => `${className} would have no sessions in this term.`,
  reference_unavailable: ({ field }) =>
    UNAVAILABLE_REFERENCE_MESSAGES[field ?? ''] ??
    'That term is archived. Restore it or choose another.',
  copy_source_is_target: 'Choose a different term to copy from.',
  term_name_taken: 'Another term has this name. Try adding the year.',
  capacity_below_held_count: ({ heldCount }) => `${heldCount} spots are already taken.`,
  fixed_by_enrolments: "This can't change once children have enrolled.",
  used_by_current_offering: ({ offeringName }) =>
    `${offeringName} still uses this. Change, cancel or archive it first.`,
  has_live_enrolments: 'Children are still enrolled or waiting. Move or cancel them first.',
  offering_already_cancelled: 'This has already been cancelled.',
  offering_already_ended: "This has finished, so it can't be cancelled.",
  session_not_changeable: "This session has run or been cancelled, so it can't be changed.",
  level_order_outdated: 'Someone has just changed these levels. Please try again.',
} satisfies Messages;
