import type { Messages } from './types';

export const accountsMessages = {
  account_deactivated: 'This account has been deactivated. Please contact the school.',
  credentials_incorrect: "That email and password don't match. Try again, or ask for a code.",
  email_taken: 'That email already has an account. Sign in to it instead.',
  email_already_confirmed: 'Your email is already confirmed.',
  email_unregistered: "There's no account for that email. Try another, or create an account.",
  code_malformed: 'Enter the six digits from the email.',
  code_incorrect: "That code isn't right. Check the latest email and try again.",
  code_expired: 'That code no longer works. Send a new one.',
  code_failure_limit: 'Too many wrong codes. Try again in an hour.',
  code_recently_sent: 'We sent a code less than a minute ago. Give it a moment to arrive.',

  child_already_added: "You've already added a child with this name and date of birth.",
  child_age_out_of_range: ({ minAge, maxAge }) =>
    `The program is for children aged ${minAge} to ${maxAge}.`,
  child_has_enrolment: ({ childName, className, status }) =>
    status === 'waitlisted'
      ? `${childName} is on the waitlist for ${className}. Leave the waitlist first.`
      : `${childName} is enrolled in ${className}. Cancel that enrolment first.`,

  already_staff: "They're already on the staff list.",
  invitation_not_pending: 'This invitation is no longer waiting to be accepted.',
  last_administrator:
    'The school needs at least one administrator. Make someone else an administrator first.',
  staff_has_assignments: ({ assignmentName, assignmentCount }) =>
    assignmentCount === 1
      ? `${assignmentName} needs another coach first.`
      : `${assignmentName} and ${Number(assignmentCount) - 1} more need another coach first.`,
  staff_has_children:
    'They have children here and still need to sign in. Change their role to Parent instead.',

  invalid_abn: "That isn't a valid ABN. Check its 11 digits.",
  invalid_time_zone: 'Choose a time zone from the list.',
  coordinates_incomplete: 'Enter both numbers, or leave both empty.',
} satisfies Messages;
