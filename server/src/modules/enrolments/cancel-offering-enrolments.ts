import type { Context } from '../../context.ts';
import { getNetCents } from '../billing/invoice-amounts.ts';
import { lockEnrolmentInvoice, type Invoice } from '../billing/invoice-queries.ts';
import { creditInvoice } from '../billing/invoice-transitions.ts';
import { markCancelled } from './cancel-enrolment.ts';
import { notifyOfferingCancelled } from './enrolment-notifications.ts';
import { lockLiveOfferingEnrolments, type Enrolment } from './enrolment-queries.ts';
import { getOffering, lockOffering } from './offering-queries.ts';
import { hasSessionStarted, type OfferingReference, type OfferingState } from './offering.ts';
import { listCoveredDates } from './pricing.ts';

/**
 * The share of the invoice for sessions, or camp days, that the child will not get. Earlier refunds
 * count towards sessions that were cancelled singly, so that none is refunded twice.
 */
function computeUnusedCents(
  context: Context,
  offering: OfferingState,
  { startDate, pendingReason }: Enrolment,
  invoice: Invoice,
): number {
  const { amountCents, chargedDates } = invoice;
  const dates = listCoveredDates(offering, { chargedDates, startDate });
  // A camp is sold whole, and its days can change after the invoice's dates are frozen.
  const chargedCount = offering.kind === 'camp' ? dates.length : chargedDates.length;
  if (pendingReason === 'awaiting_card' || chargedCount === 0) return amountCents;

  const usedCount = dates.filter((date) => hasSessionStarted(context, offering, date)).length;
  const unusedCount = Math.max(0, chargedCount - usedCount);
  const scheduledCount = Math.min(unusedCount, dates.length - usedCount);
  const toCents = (count: number) => Math.round((amountCents * count) / chargedCount);
  const earlierRefundCents = amountCents - getNetCents(invoice);
  return Math.max(toCents(scheduledCount), toCents(unusedCount) - earlierRefundCents);
}

/** Returns the credited amount in cents. */
async function creditUnusedSessions(
  context: Context,
  offering: OfferingState,
  enrolment: Enrolment,
): Promise<number> {
  const invoice = await lockEnrolmentInvoice(context.database, enrolment.id);
  if (!invoice) return 0;
  const unusedCents = computeUnusedCents(context, offering, enrolment, invoice);
  return getNetCents(invoice) - getNetCents(await creditInvoice(context, invoice, unusedCents));
}

/** Call it in the transaction that cancels a class or camp.  */
export async function cancelOfferingEnrolments(
  context: Context,
  reference: OfferingReference,
): Promise<void> {
  await lockOffering(context.database, reference);
  const offering = await getOffering(context.database, reference);
  const cancellations = [];
  for (const enrolment of await lockLiveOfferingEnrolments(context.database, reference)) {
    await markCancelled(context, enrolment, 'offering_cancelled');
    cancellations.push({
      enrolment,
      creditedCents: await creditUnusedSessions(context, offering, enrolment),
    });
  }
  await notifyOfferingCancelled(context, cancellations);
}
