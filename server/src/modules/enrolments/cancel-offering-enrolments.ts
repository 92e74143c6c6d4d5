import type { Context } from '../../context.ts';
import { getNetCents } from '../billing/invoice-amounts.ts';
import { lockEnrolmentInvoices, type Invoice } from '../billing/invoice-queries.ts';
import { endEnrolments } from './end-enrolments.ts';
import { notifyOfferingCancelled } from './enrolment-notifications.ts';
import { lockLiveOfferingEnrolments, type Enrolment } from './enrolment-queries.ts';
import { getOffering } from './offering-queries.ts';
import { hasSessionStarted, type OfferingReference, type OfferingState } from './offering.ts';
import { listCoveredDates } from './pricing.ts';

/**
 * The share of the invoice for sessions, or camp days, that the child will not get. Earlier refunds
 * count towards sessions that were cancelled singly, so that none is refunded twice.
 */
function computeCreditCents(
  context: Context,
  offering: OfferingState,
  { startDate, pendingReason }: Enrolment,
  invoice: Invoice,
): number {
  const { amountCents, chargedDates } = invoice;
  const netCents = getNetCents(invoice);
  const dates = listCoveredDates(offering, { chargedDates, startDate });
  // A camp is sold whole, and its days can change after the invoice's dates are frozen.
  const chargedCount = offering.kind === 'camp' ? dates.length : chargedDates.length;
  if (pendingReason === 'awaiting_card' || chargedCount === 0) return netCents;

  const usedCount = dates.filter((date) => hasSessionStarted(context, offering, date)).length;
  const unusedCount = Math.max(0, chargedCount - usedCount);
  const scheduledCount = Math.min(unusedCount, dates.length - usedCount);
  const toCents = (count: number) => Math.round((amountCents * count) / chargedCount);
  const earlierRefundCents = amountCents - netCents;
  const unusedCents = Math.max(toCents(scheduledCount), toCents(unusedCount) - earlierRefundCents);
  return Math.min(unusedCents, netCents);
}

/** Call it in the transaction that has locked and cancelled the class or camp. */
export async function cancelOfferingEnrolments(
  context: Context,
  reference: OfferingReference,
): Promise<void> {
  const { database } = context;
  const offering = await getOffering(database, reference);
  const enrolments = await lockLiveOfferingEnrolments(database, reference);
  const invoices = await lockEnrolmentInvoices(database, enrolments);
  const cancellations = enrolments.map((enrolment) => {
    const invoice = invoices.get(enrolment.id);
    if (!invoice) return { enrolment, credit: null };
    const amountCents = computeCreditCents(context, offering, enrolment, invoice);
    return { enrolment, credit: { invoice, amountCents } };
  });
  await endEnrolments(context, cancellations, 'offering_cancelled');
  await notifyOfferingCancelled(context, cancellations);
}
