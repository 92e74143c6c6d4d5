import type { z } from 'zod';
import type { UserContext } from '../../context.ts';
import type { PaymentMethod } from '../../database/tables.generated.ts';
import { requireFound } from '../../http/problem.ts';
import { getMandate } from '../billing/get-mandate.ts';
import { findCandidate, listCandidates } from './candidate-queries.ts';
import { evaluateEligibility } from './eligibility.ts';
import { getOffering } from './offering-queries.ts';
import type { Offering, OfferingReference } from './offering.ts';
import { computePrice, getFreeCancellationDeadline } from './pricing.ts';
import type { enrolmentTargetSchema } from './schemas.ts';

const PAYMENT_METHODS: Record<Offering['kind'], PaymentMethod[]> = {
  class: ['direct_debit'],
  camp: ['card', 'direct_debit'],
};

export async function listEligibility(context: UserContext, reference: OfferingReference) {
  const offering = await getOffering(context.database, reference);
  const children = await listCandidates(context.database, context.user.id);
  return { items: children.map((child) => evaluateEligibility(offering, child, context.today)) };
}

export async function getQuote(
  context: UserContext,
  target: z.output<typeof enrolmentTargetSchema>,
) {
  const { database, user, today } = context;
  const child = requireFound(await findCandidate(database, user.id, target.childId), 'child');
  const offering = await getOffering(database, target);
  const price = computePrice(offering, today);
  return {
    ...evaluateEligibility(offering, child, today),
    ...price,
    offering,
    waitlistCount: offering.waitlistCount,
    pastDates: offering.sessionDates.filter((date) => date < today),
    isDueToday: price.dueDate === today,
    freeCancellationUntil: getFreeCancellationDeadline(context, offering, {
      ...price,
      startDate: today,
    }),
    paymentMethods: price.amountCents === 0 ? [] : PAYMENT_METHODS[offering.kind],
    mandate: await getMandate(context),
  };
}
