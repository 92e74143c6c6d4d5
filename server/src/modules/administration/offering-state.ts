import type { z } from 'zod';
import { getAvailability } from '../catalogue/availability.ts';
import type { adminOfferingSchema, offeringActionsSchema } from './schemas.ts';

type OfferingStatus = z.infer<typeof adminOfferingSchema>['status'];
type OfferingActions = z.infer<typeof offeringActionsSchema>;

/** A class or a camp. The `endDate` of a class is that of its term. */
export interface OfferingRow {
  endDate: string;
  capacity: number;
  heldCount: number;
  waitlistCount: number;
  isClosed: boolean;
  cancelledAt: Date | null;
  archivedAt: Date | null;
}

export function getOfferingStatus(offering: OfferingRow, today: string): OfferingStatus {
  if (offering.archivedAt) return 'archived';
  if (offering.cancelledAt) return 'cancelled';
  if (offering.endDate < today) return 'finished';
  return getAvailability(offering, offering.isClosed).status;
}

export function hasLiveEnrolments(offering: OfferingRow): boolean {
  return offering.heldCount + offering.waitlistCount > 0;
}

export function listOfferingActions(offering: OfferingRow, today: string): OfferingActions {
  const archiveActions: OfferingActions = hasLiveEnrolments(offering) ? [] : ['archive'];
  switch (getOfferingStatus(offering, today)) {
    case 'archived':
      return offering.cancelledAt ? ['restore'] : ['edit', 'restore'];
    case 'cancelled':
      return archiveActions;
    case 'finished':
      return ['edit', ...archiveActions];
    case 'closed':
      return ['edit', 'reopen', 'cancel', ...archiveActions];
    default:
      return ['edit', 'close', 'cancel', ...archiveActions];
  }
}
