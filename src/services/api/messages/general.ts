import { formatCount, preventLineBreaks } from '../../../domain/text';
import type { Messages } from './types';

export const generalMessages = {
  offline: "We can't reach the school's server. Check your connection and try again.",
  timeout: 'That took too long. Check your connection and try again.',
  internal_error: 'Something went wrong on our side. Please try again.',
  service_unavailable: "The school's server is busy right now. Please try again in a moment.",
  malformed_request: "We couldn't read that. Please try again.",
  unauthenticated: 'Please sign in again.',
  forbidden: "Your account doesn't have access to this.",
  email_unconfirmed: 'Confirm your email address first.',
  not_found: "This isn't available any more.",
  payload_too_large: "That's too large to send.",
  rate_limited: ({ retryAfterMinutes }) =>
    `Too many tries. Try again in ${formatCount(Number(retryAfterMinutes), 'minute')}.`,
  validation_failed: 'Check the details marked in red.',
  required: 'Please fill this in.',
  invalid: "That doesn't look right.",
  too_short: ({ limit }) => `Use at least ${limit} characters.`,
  too_long: ({ limit }) => `Use ${limit} characters or fewer.`,
  too_small: ({ limit }) => `Must be ${limit} or more.`,
  too_big: ({ limit }) => `Must be ${limit} or less.`,
  invalid_email: 'Enter an email address, like you@example.com.',
  invalid_mobile: `Enter an Australian mobile number, like ${preventLineBreaks('0412 345 678')}.`,
  invalid_phone: 'Enter a mobile number, or a landline with its area code.',
  end_before_start: "The end can't be before the start.",
} satisfies Messages;
