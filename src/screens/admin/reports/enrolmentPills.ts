import type { PillProps } from '../../../components/Pill';
import type { Schema } from '../../../services/api/types';

export const ENROLMENT_STATUS_PILLS = {
  active: { label: 'Enrolled', tone: 'success' },
  pending_payment: { label: 'Pending', tone: 'warning' },
  waitlisted: { label: 'Waiting', tone: 'brand' },
  completed: { label: 'Finished', tone: 'neutral' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
} as const;

export function getReportPill(enrolment: Schema<'EnrolmentReportRow'>): PillProps {
  if (enrolment.pendingReason === 'payment_failed') return { label: 'Unpaid', tone: 'danger' };
  if (enrolment.pendingReason === 'waitlist_offer') return { label: 'Offered', tone: 'warning' };
  return ENROLMENT_STATUS_PILLS[enrolment.status];
}
