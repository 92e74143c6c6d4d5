import type { Messages } from './types';

export const coachingMessages = {
  attendance_in_future: "This session hasn't happened yet, so it can't be marked.",
  attendance_not_on_roster: "This child wasn't enrolled on that date.",
  attendance_session_cancelled: 'This session was cancelled.',
  safety_details_outside_term:
    'Coaches can see medical notes and contacts only during the term or camp. Ask the office if you need them now.',
  assessment_period_ended:
    "This child's time in your class has ended. Ask the office if their record needs a change.",
  assessment_empty: 'Tick a skill, write a note or choose a new level first.',
  assessment_level_outdated: ({ levelName }) =>
    `Another coach has just moved this child to ${levelName}. Go back and open them again.`,
  assessment_level_unavailable: "That level isn't in use any more. Choose another.",
  assessment_skill_unknown:
    "This level's skills have just changed. Go back and open this child again.",
} satisfies Messages;
