import type { z } from 'zod';
import { runInTransaction, type Context, type UserContext } from '../../context.ts';
import { requireFound } from '../../http/problem.ts';
import { lockParent } from '../billing/mandate-queries.ts';
import { findCandidate } from './candidate-queries.ts';
import { addCheckoutUrl } from './card-checkout.ts';
import { confirmEnrolment } from './confirm-enrolment.ts';
import { assertNoRefusal, evaluateEligibility } from './eligibility.ts';
import { findEnrolment, insertEnrolment } from './enrolment-queries.ts';
import { offerFreeCapacity } from './offer-free-capacity.ts';
import { getOffering, lockOfferings } from './offering-queries.ts';
import { toOfferingReference, type OfferingState } from './offering.ts';
import type { enrolmentRequestSchema, enrolmentTargetSchema } from './schemas.ts';

type EnrolmentTarget = z.output<typeof enrolmentTargetSchema>;

/** The child is read before the offering is locked, because every other parent waits on that lock. */
async function lockAndEvaluate({ database, user, today }: UserContext, target: EnrolmentTarget) {
  await lockParent(database, user.id);
  const child = requireFound(await findCandidate(database, user.id, target.childId), 'child');
  await lockOfferings(database, [target]);
  const offering = await getOffering(database, target);
  const eligibility = evaluateEligibility(offering, child, today);
  if (!eligibility.enrolment) assertNoRefusal(eligibility.refusal);
  return { ...eligibility, offering };
}

async function addToWaitlist(context: Context, childId: string, offering: OfferingState) {
  const reference = toOfferingReference(offering);
  const entry = await insertEnrolment(context.database, {
    ...reference,
    childId,
    status: 'waitlisted',
    waitlistPos: offering.waitlistCount + 1,
    createdAt: context.now,
  });
  if (offering.heldCount >= offering.capacity) return entry;

  await offerFreeCapacity(context, [reference]);
  return requireFound(await findEnrolment(context.database, entry.id), 'enrolment');
}

/** Waitlists the child if there is no free capacity. A repeat returns the first enrolment. */
export async function enrolChild(
  context: UserContext,
  request: z.output<typeof enrolmentRequestSchema>,
) {
  const enrolment = await runInTransaction(context, async (context) => {
    const { enrolment, action, child, offering } = await lockAndEvaluate(context, request);
    if (enrolment) return enrolment;
    if (action === 'join_waitlist') return addToWaitlist(context, child.id, offering);
    return confirmEnrolment(context, { ...request, child, offering });
  });
  return addCheckoutUrl(context, enrolment, request.returnUrl);
}

/** Never charges: if capacity has become free, the child gets an offer. */
export function joinWaitlist(context: UserContext, target: EnrolmentTarget) {
  return runInTransaction(context, async (context) => {
    const { enrolment, child, offering } = await lockAndEvaluate(context, target);
    return enrolment ?? addToWaitlist(context, child.id, offering);
  });
}
