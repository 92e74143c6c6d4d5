import type { Context } from '../../context.ts';
import { getNetCents } from '../billing/invoice-amounts.ts';
import { lockEnrolmentInvoice, type Invoice } from '../billing/invoice-queries.ts';
import { creditInvoice } from '../billing/invoice-transitions.ts';
import { markCancelled } from './cancel-enrolment.ts';
import { notifyOfferingCancelled } from './enrolment-notifications.ts';
import { lockLiveOfferingEnrolments, type Enrolment } from './enrolment-queries.ts';
import { getOffering, lockOffering } from './offering-queries.ts';
import { hasSessionStarted, type OfferingReference, type OfferingState } from './offering.ts';

/** The share of the invoice that pays for sessions, or camp days, that have not started. */
function computeUnusedCents(
  context: Context,
  offering: OfferingState,
  enrolment: Enrolment,
  invoice: Invoice,
): number {
  const { amountCents } = invoice;
  // A camp is sold whole, and its days can move after the invoice's dates are frozen.
  const chargedDates = offering.kind === 'camp' ? offering.sessionDates : invoice.chargedDates;
  if (enrolment.pendingReason === 'awaiting_card' || chargedDates.length === 0) return amountCents;
  const unusedDates = chargedDates.filter((date) => !hasSessionStarted(context, offering, date));
  return Math.round((amountCents * unusedDates.length) / chargedDates.length);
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

/** Call it in the transaction that cancels a class or camp. Returns the count of enrolments. */
export async function cancelOfferingEnrolments(
  context: Context,
  reference: OfferingReference,
): Promise<number> {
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
  return cancellations.length;
}
