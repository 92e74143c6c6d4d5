import type { Context } from '../../context.ts';
import type { Discipline } from '../../database/tables.generated.ts';
import { addDays } from '../../time/dates.ts';
import { getVenueTime } from '../../time/venue-time.ts';

/** Names one class or one camp. An enrolment row qualifies. */
export interface OfferingReference {
  classId?: string | null;
  campId?: string | null;
}

/** A class or a camp, in the terms that the enrolment rules share. */
export interface Offering {
  id: string;
  kind: 'class' | 'camp';
  name: string;
  discipline: Discipline;
  isTaxable: boolean;
  termId: string | null;
  periodName: string;
  /** Of the term, for a class. */
  startDate: string;
  endDate: string;
  weekday: number | null;
  startTime: string;
  endTime: string;
  durationMin: number;
  coachName: string | null;
  capacity: number;
  /** Of one session, or of the whole camp. */
  unitPriceCents: number;
  minAge: number | null;
  maxAge: number | null;
  isClosed: boolean;
  /** Cancelled or archived. */
  isWithdrawn: boolean;
}

export interface ScheduledOffering extends Offering {
  /** The sessions of a class that are not cancelled, or the days of a camp. */
  sessionDates: string[];
}

export interface OfferingState extends ScheduledOffering {
  heldCount: number;
  waitlistCount: number;
}

export function toOfferingReference({ id, kind }: Offering): OfferingReference {
  return kind === 'class' ? { classId: id } : { campId: id };
}

/** The dates that an enrolment on `date` pays for. A camp is sold whole, up to its first day. */
export function listRemainingDates(offering: ScheduledOffering, date: string): string[] {
  if (offering.kind === 'camp') return date <= offering.startDate ? offering.sessionDates : [];
  return offering.sessionDates.filter((sessionDate) => sessionDate >= date);
}

export function isOpenForEnrolment(offering: OfferingState, today: string): boolean {
  const isAvailable = !offering.isClosed && !offering.isWithdrawn;
  return isAvailable && listRemainingDates(offering, today).length > 0;
}

/** A newcomer never passes the waitlist, so capacity that a child waits for is not free. */
export function hasFreeCapacity(offering: OfferingState): boolean {
  return offering.heldCount + offering.waitlistCount < offering.capacity;
}

export function hasSessionStarted(
  context: Context,
  offering: Pick<Offering, 'startTime'>,
  date: string,
): boolean {
  if (date !== context.today) return date < context.today;
  return getVenueTime(context.now, context.timeZone) >= offering.startTime;
}

/** Today, or tomorrow once the start time has passed. */
export function getFirstUnstartedDate(
  context: Context,
  offering: Pick<Offering, 'startTime'>,
): string {
  const { today } = context;
  return hasSessionStarted(context, offering, today) ? addDays(today, 1) : today;
}
