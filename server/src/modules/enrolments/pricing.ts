import type { Context } from '../../context.ts';
import { toVenueInstant } from '../../time/venue-time.ts';
import { computeGstCents } from '../billing/invoice-amounts.ts';
import { hasSessionStarted, listRemainingDates, type OfferingState } from './offering.ts';

export type Price = ReturnType<typeof computePrice>;

/** The price of an enrolment that is confirmed on `enrolmentDate`. */
export function computePrice(offering: OfferingState, enrolmentDate: string) {
  const { kind, unitPriceCents, startDate, isTaxable } = offering;
  const chargedDates = listRemainingDates(offering, enrolmentDate);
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
 * The start of the child's first charged session, or null once it has passed. The date comes from
 * the current timetable, because sessions can be cancelled or moved after `chargedDates` is frozen.
 */
export function getFreeCancellationDeadline(
  context: Context,
  offering: OfferingState,
  [firstChargedDate]: string[],
): Date | null {
  if (!firstChargedDate) return null;
  const date =
    offering.kind === 'camp'
      ? offering.startDate
      : (listRemainingDates(offering, firstChargedDate)[0] ?? firstChargedDate);
  if (hasSessionStarted(context, offering, date)) return null;
  return toVenueInstant(date, offering.startTime, context.timeZone);
}
