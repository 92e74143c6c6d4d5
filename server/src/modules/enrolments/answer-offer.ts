import { runInTransaction, type UserContext } from '../../context.ts';
import { requireFound } from '../../http/problem.ts';
import { cancelEnrolment } from './cancel-enrolment.ts';
import { findCandidate } from './candidate-queries.ts';
import { addCheckoutUrl } from './card-checkout.ts';
import { confirmEnrolment, type Confirmation } from './confirm-enrolment.ts';
import { assertNoRefusal, findOfferRefusal } from './eligibility.ts';
import type { Enrolment } from './enrolment-queries.ts';
import { lockOwnEnrolment } from './locks.ts';
import { getOffering } from './offering-queries.ts';
import { enrolmentProblems } from './problems.ts';

function createOfferUnavailableProblem() {
  return enrolmentProblems.create('offer_unavailable', 'the enrolment has no current offer');
}

function isConfirmed({ status, pendingReason }: Enrolment): boolean {
  if (status === 'pending_payment') return pendingReason !== 'waitlist_offer';
  return status === 'active';
}

/** The price is that of the day of acceptance. A repeat returns the confirmed enrolment. */
export async function acceptOffer(
  context: UserContext,
  enrolmentId: string,
  confirmation: Confirmation,
) {
  const enrolment = await runInTransaction(context, async (context) => {
    const { database, user, now, today } = context;
    const offer = await lockOwnEnrolment(context, enrolmentId);
    if (isConfirmed(offer)) return offer;
    if (offer.pendingReason !== 'waitlist_offer') throw createOfferUnavailableProblem();
    if (offer.pendingUntil && offer.pendingUntil <= now) throw createOfferUnavailableProblem();

    const child = requireFound(await findCandidate(database, user.id, offer.childId), 'child');
    const offering = await getOffering(database, offer);
    assertNoRefusal(findOfferRefusal(offering, child, today));
    return confirmEnrolment(context, { ...confirmation, child, offering, offer });
  });
  return addCheckoutUrl(context, enrolment, confirmation.returnUrl);
}

export function declineOffer(context: UserContext, enrolmentId: string): Promise<void> {
  return runInTransaction(context, async (context) => {
    const offer = await lockOwnEnrolment(context, enrolmentId);
    if (offer.status === 'cancelled') return;
    if (offer.pendingReason !== 'waitlist_offer') throw createOfferUnavailableProblem();
    await cancelEnrolment(context, offer, 'offer_declined');
  });
}
