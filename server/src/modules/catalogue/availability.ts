import type { Availability } from './schemas.ts';

interface Occupancy {
  capacity: number;
  heldCount: number;
  waitlistCount: number;
}

/** Free capacity belongs to the waitlist first, so an offering with a waitlist is full. */
export function getAvailability(occupancy: Occupancy, isClosed: boolean): Availability {
  const { capacity, heldCount, waitlistCount } = occupancy;
  const remainingCapacity = waitlistCount > 0 ? 0 : Math.max(0, capacity - heldCount);
  const openStatus = remainingCapacity > 0 ? 'open' : 'full';
  return { status: isClosed ? 'closed' : openStatus, capacity, remainingCapacity, waitlistCount };
}
