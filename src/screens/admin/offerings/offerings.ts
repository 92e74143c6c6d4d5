import { addMinutes, formatTimeRange } from '../../../domain/dates';
import { formatCount, joinDetails } from '../../../domain/text';
import type { Schema } from '../../../services/api/types';
import type { Tone } from '../../../theme/tokens';

export type OfferingDetail = Schema<'AdminClassDetail'> | Schema<'AdminCampDetail'>;

type Occupancy = Pick<Schema<'AdminClass'>, 'status' | 'capacity' | 'heldCount' | 'waitlistCount'>;

export const STATUS_LABELS: Record<Schema<'AdminOfferingStatus'>, string> = {
  open: 'Open',
  full: 'Full',
  closed: 'Closed',
  finished: 'Finished',
  cancelled: 'Cancelled',
  archived: 'Archived',
};

export function isRunning({ status }: Occupancy): boolean {
  return status === 'open' || status === 'full' || status === 'closed';
}

export function getStatusPill({ status, capacity, heldCount, waitlistCount }: Occupancy): {
  tone: Tone;
  label: string;
} {
  if (status === 'open') {
    return { tone: 'success', label: `${formatCount(capacity - heldCount, 'spot')} left` };
  }
  const label = joinDetails(STATUS_LABELS[status], waitlistCount > 0 && `${waitlistCount} waiting`);
  if (status === 'cancelled') return { tone: 'danger', label };
  return { tone: waitlistCount > 0 ? 'warning' : 'neutral', label };
}

export function formatClassTime({ startTime, durationMin }: Schema<'AdminClass'>): string {
  return formatTimeRange(startTime, addMinutes(startTime, durationMin));
}
