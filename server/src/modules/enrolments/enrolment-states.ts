import type { PendingReason } from '../../database/tables.generated.ts';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../time/clock.ts';

export const OFFER_DURATION_MS = 48 * HOUR_MS;
export const CARD_HOLD_DURATION_MS = 30 * MINUTE_MS;
export const PAYMENT_GRACE_DURATION_MS = 14 * DAY_MS;

/** `startDate` is the first date on the roster. */
export function createActiveState(startDate: string) {
  return { status: 'active', pendingReason: null, pendingUntil: null, startDate } as const;
}

export function createPendingState(pendingReason: PendingReason, pendingUntil: Date | null) {
  return { status: 'pending_payment', pendingReason, pendingUntil } as const;
}
