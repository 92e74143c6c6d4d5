import type { PillProps } from '../../../components/Pill';
import { formatCount } from '../../../domain/text';
import type { Schema } from '../../../services/api/types';

const LOW_CAPACITY_THRESHOLD = 3;

export function describeAvailability(availability: Schema<'CatalogueAvailability'>): PillProps {
  const { status, remainingCapacity, waitlistCount } = availability;
  if (status === 'closed') return { label: 'Closed' };
  if (status === 'full') {
    return { label: waitlistCount > 0 ? `Full · ${waitlistCount} waiting` : 'Full' };
  }
  return {
    label: `${formatCount(remainingCapacity, 'spot')} left`,
    tone: remainingCapacity <= LOW_CAPACITY_THRESHOLD ? 'warning' : 'success',
  };
}
