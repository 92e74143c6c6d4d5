import { toApiError, type ErrorCode, type ErrorValues } from './ApiError';
import { accountsMessages } from './messages/accounts';
import { administrationMessages } from './messages/administration';
import { billingMessages } from './messages/billing';
import { coachingMessages } from './messages/coaching';
import { competitionsMessages } from './messages/competitions';
import { enrolmentMessages } from './messages/enrolment';
import { generalMessages } from './messages/general';
import { matchDayMessages } from './messages/matchDay';
import { newsMessages } from './messages/news';
import { reportsMessages } from './messages/reports';
import { scoringMessages } from './messages/scoring';
import type { Messages } from './messages/types';

/** The type makes a code of the API without words here a compile error. */
const messages: Required<Messages> = {
  ...generalMessages,
  ...accountsMessages,
  ...billingMessages,
  ...enrolmentMessages,
  ...coachingMessages,
  ...competitionsMessages,
  ...matchDayMessages,
  ...scoringMessages,
  ...newsMessages,
  ...administrationMessages,
  ...reportsMessages,
};

export function getCodeMessage(code: ErrorCode, values: ErrorValues = {}): string {
  // A newer server can send a code that this build does not know.
  const message = messages[code] ?? generalMessages.internal_error;
  return typeof message === 'string' ? message : message(values);
}

/** What to tell the user about any rejection. */
export function getErrorMessage(error: unknown): string {
  const { code, values } = toApiError(error);
  return getCodeMessage(code, values);
}
