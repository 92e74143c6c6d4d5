import type { Context } from '../../context.ts';
import { addMilliseconds } from '../../time/clock.ts';
import { notifyOffers } from './enrolment-notifications.ts';
import { lockWaitlistEntries, updateEnrolmentStates } from './enrolment-queries.ts';
import { createPendingState, OFFER_DURATION_MS } from './enrolment-states.ts';
import { listOfferings, lockOfferings } from './offering-queries.ts';
import {
  isOpenForEnrolment,
  toOfferingReference,
  type OfferingReference,
  type OfferingState,
} from './offering.ts';

type WaitlistEntry = Awaited<ReturnType<typeof lockWaitlistEntries>>[number];

function groupByOfferingId(entries: WaitlistEntry[]) {
  const waitlists = new Map<string | null, WaitlistEntry[]>();
  for (const entry of entries) {
    const offeringId = entry.classId ?? entry.campId;
    const waitlist = waitlists.get(offeringId) ?? [];
    waitlist.push(entry);
    waitlists.set(offeringId, waitlist);
  }
  return waitlists;
}

/** The entries that get an offer, and the remaining ones whose position changes. */
function advanceWaitlist(offering: OfferingState, waitlist: WaitlistEntry[], today: string) {
  const freeCapacity = Math.max(0, offering.capacity - offering.heldCount);
  const offerCount = isOpenForEnrolment(offering, today) ? freeCapacity : 0;
  return {
    offers: waitlist.slice(0, offerCount).map((entry) => ({ ...entry, offering })),
    renumberedEntries: waitlist
      .slice(offerCount)
      .flatMap((entry, index) =>
        entry.waitlistPos === index + 1 ? [] : { ...entry, waitlistPos: index + 1 },
      ),
  };
}

/**
 * Offers free capacity in waitlist order and renumbers the waitlists. Call it in the transaction of
 * every change that frees capacity, removes a waitlist entry or reopens a class or camp.
 */
export async function offerFreeCapacity(
  context: Context,
  references: OfferingReference[],
): Promise<void> {
  const { database, now, today } = context;
  await lockOfferings(database, references);
  const offerings = (await listOfferings(database, references)).filter(
    ({ waitlistCount }) => waitlistCount > 0,
  );
  if (offerings.length === 0) return;

  const entries = await lockWaitlistEntries(database, offerings.map(toOfferingReference));
  const waitlists = groupByOfferingId(entries);
  const changes = offerings.map((offering) =>
    advanceWaitlist(offering, waitlists.get(offering.id) ?? [], today),
  );
  const offers = changes.flatMap((change) => change.offers);
  const pendingUntil = addMilliseconds(now, OFFER_DURATION_MS);
  const offerState = { ...createPendingState('waitlist_offer', pendingUntil), waitlistPos: null };

  await updateEnrolmentStates(database, [
    ...offers.map((offer) => ({ ...offer, ...offerState })),
    ...changes.flatMap((change) => change.renumberedEntries),
  ]);
  await notifyOffers(context, offers, pendingUntil);
}
