import type { EnrolmentStatus } from './tables.generated.ts';

/** An enrolment with one of these statuses counts towards the capacity. */
export const HELD_STATUSES: EnrolmentStatus[] = ['active', 'pending_payment'];

/** An enrolment with one of these statuses has not ended. */
export const LIVE_STATUSES: EnrolmentStatus[] = [...HELD_STATUSES, 'waitlisted'];
