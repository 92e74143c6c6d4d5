import { addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS } from '../../time/clock.ts';
import type { PaymentAttempt } from './attempt-queries.ts';

export const SHORT_CHECK_INTERVAL_MS = 5 * MINUTE_MS;

/** How long a provider is assumed to keep a card checkout payable. */
const CHECKOUT_LIFETIME_MS = 2 * DAY_MS;

/** How long a paid attempt is checked for a late return whose webhook was lost. */
const RETURN_WINDOW_MS = 14 * DAY_MS;

type ScheduledAttempt = Pick<
  PaymentAttempt,
  'status' | 'paymentMethod' | 'providerPaymentId' | 'createdAt' | 'settledAt'
>;

function getCheckIntervalMs(attempt: ScheduledAttempt, now: Date): number | null {
  const ageMs = now.getTime() - (attempt.settledAt ?? attempt.createdAt).getTime();
  if (attempt.status === 'failed') return null;
  if (attempt.status === 'paid') return ageMs < RETURN_WINDOW_MS ? DAY_MS : null;
  if (attempt.providerPaymentId) return HOUR_MS;
  if (attempt.paymentMethod === 'direct_debit' || ageMs < HOUR_MS) return SHORT_CHECK_INTERVAL_MS;
  return ageMs < CHECKOUT_LIFETIME_MS ? HOUR_MS : null;
}

/** When to compare `attempt` with the gateway next; null if its outcome is final. */
export function getNextCheckAt(attempt: ScheduledAttempt, now: Date): Date | null {
  const intervalMs = getCheckIntervalMs(attempt, now);
  return intervalMs === null ? null : addMilliseconds(now, intervalMs);
}
