import type { Context } from '../../context.ts';
import { toVenueInstant } from '../../time/venue-time.ts';
import { computeGstCents } from '../billing/invoice-amounts.ts';
import { hasSessionStarted, listRemainingDates, type ScheduledOffering } from './offering.ts';

export type Price = ReturnType<typeof computePrice>;

interface Charge {
  chargedDates: string[];
  /** The child's first date on the roster of the class; null for a card hold. */
  startDate: string | null;
}

/** The price of an enrolment that is confirmed on `enrolmentDate`. */
export function computePrice(
  offering: ScheduledOffering,
  enrolmentDate: string,
  maxSessionCount = Infinity,
) {
  const { kind, unitPriceCents, startDate, isTaxable } = offering;
  const chargedDates = listRemainingDates(offering, enrolmentDate).slice(0, maxSessionCount);
  const amountCents = kind === 'camp' ? unitPriceCents : unitPriceCents * chargedDates.length;
  return {
    chargedDates,
    unitPriceCents,
    amountCents,
    gstCents: computeGstCents(amountCents, isTaxable),
    dueDate: kind === 'class' && startDate > enrolmentDate ? startDate : enrolmentDate,
  };
}

/**
 * The dates that a charge covers now. `chargedDates` is frozen while sessions are cancelled and
 * rescheduled, so it supplies only the dates from before a move into this class.
 */
export function listCoveredDates(
  offering: ScheduledOffering,
  { chargedDates, startDate }: Charge,
): string[] {
  if (offering.kind === 'camp' || !startDate) return offering.sessionDates;
  const datesBeforeMove = chargedDates.filter((date) => date < startDate);
  return [...datesBeforeMove, ...listRemainingDates(offering, startDate)];
}

/** The start of the child's first charged session, or null once it has passed. */
export function getFreeCancellationDeadline(
  context: Context,
  offering: ScheduledOffering,
  charge: Charge,
): Date | null {
  if (charge.chargedDates.length === 0) return null;
  const date = listCoveredDates(offering, charge)[0] ?? charge.chargedDates[0];
  if (!date || hasSessionStarted(context, offering, date)) return null;
  return toVenueInstant(date, offering.startTime, context.timeZone);
}
