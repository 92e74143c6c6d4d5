import { formatMoney } from '../../../domain/money';
import type { Messages } from './types';

export const enrolmentMessages = {
  outside_age_range: ({ className }) => `Outside age range for ${className}.`,
  enrolment_overlap: ({ className }) => `This clashes with ${className}.`,
  enrolment_closed: ({ className }) => `${className} isn't taking enrolments.`,
  no_remaining_sessions: ({ className }) => `It's too late to join ${className}.`,
  already_enrolled: 'This child is already in that class or on its waitlist.',
  quote_changed: ({ amountCents }) =>
    `The total is now ${formatMoney(Number(amountCents))}. Nothing has been charged. Check it, then confirm again.`,
  card_not_accepted: 'Classes are paid by direct debit.',
  offer_unavailable: 'This offer has ended.',
  card_hold_ended: "This booking isn't waiting for a card payment any more.",
  enrolment_completed: "This enrolment has finished, so it can't be cancelled.",
  cancellation_effect_changed: 'The payment has just changed, so nothing was cancelled. Try again.',
  absence_not_allowed: 'That session has already started or been cancelled.',
  enrolment_not_movable: 'Only a child who holds a spot in a class can be moved.',
  move_to_other_term: 'Choose a class in the same term.',
  class_full: 'That class is full.',
} satisfies Messages;
