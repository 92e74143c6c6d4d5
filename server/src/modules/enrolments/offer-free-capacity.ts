import type { Context } from '../../context.ts';
import { addMilliseconds } from '../../time/clock.ts';
import { notifyOffers } from './enrolment-notifications.ts';
import { OFFER_DURATION_MS } from './enrolment-states.ts';
import { getOffering, lockOffering } from './offering-queries.ts';
import { isOpenForEnrolment, type OfferingReference } from './offering.ts';
import { offerToWaitlist, renumberWaitlist } from './waitlist-queries.ts';

/**
 * Offers free capacity in waitlist order and renumbers the waitlist. Call it in the transaction of
 * every change that frees capacity, removes a waitlist entry or reopens a class or camp.
 */
export async function offerFreeCapacity(
  context: Context,
  reference: OfferingReference,
): Promise<void> {
  const { database } = context;
  await lockOffering(database, reference);
  const offering = await getOffering(database, reference);
  if (offering.waitlistCount === 0) return;

  const offerCount = offering.capacity - offering.heldCount;
  if (offerCount > 0 && isOpenForEnrolment(offering, context.today)) {
    const pendingUntil = addMilliseconds(context.now, OFFER_DURATION_MS);
    const offers = await offerToWaitlist(database, reference, { offerCount, pendingUntil });
    await notifyOffers(context, offers, offering, pendingUntil);
  }
  await renumberWaitlist(database, reference);
}
