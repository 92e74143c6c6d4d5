import type { z } from 'zod';
import type { Context } from '../../context.ts';
import { enqueueJobs } from '../../jobs/task.ts';
import { addMilliseconds } from '../../time/clock.ts';
import { requirePaymentGateway } from '../billing/gateway-access.ts';
import { insertInvoice } from '../billing/invoice-queries.ts';
import { findUsableMandate } from '../billing/mandate-queries.ts';
import { billingProblems } from '../billing/problems.ts';
import type { Candidate } from './candidate-queries.ts';
import { chargeInvoiceTask } from './charge-invoice.ts';
import { insertEnrolment, updateEnrolment } from './enrolment-queries.ts';
import {
  CARD_HOLD_DURATION_MS,
  createActiveState,
  createPendingState,
} from './enrolment-states.ts';
import { toOfferingReference, type OfferingState } from './offering.ts';
import { computePrice, type Price } from './pricing.ts';
import { enrolmentProblems } from './problems.ts';
import type { confirmationSchema } from './schemas.ts';

export type Confirmation = z.output<typeof confirmationSchema>;

interface Booking extends Confirmation {
  child: Candidate;
  offering: OfferingState;
  /** The waitlist offer that is being accepted, if any. */
  offer?: { id: string; pendingUntil: Date | null };
}

function assertPriceUnchanged({ amountCents }: Price, expectedAmountCents: number): void {
  if (amountCents === expectedAmountCents) return;
  const detail = `expectedAmountCents is ${expectedAmountCents}, but the price is ${amountCents}`;
  throw enrolmentProblems.create('quote_changed', detail, { amountCents });
}

/** The hold of an accepted offer never ends before the offer would have. */
function getCardHoldState(context: Context, { offering, offer }: Booking) {
  if (offering.kind !== 'camp') {
    const detail = 'paymentMethod "card" is for camps only';
    throw enrolmentProblems.createForField('paymentMethod', 'card_not_accepted', detail);
  }
  requirePaymentGateway(context);
  const holdEnd = addMilliseconds(context.now, CARD_HOLD_DURATION_MS);
  const offerEnd = offer?.pendingUntil ?? holdEnd;
  return createPendingState('awaiting_card', offerEnd > holdEnd ? offerEnd : holdEnd);
}

async function getConfirmedState(context: Context, booking: Booking, price: Price) {
  if (price.amountCents === 0) return createActiveState(context.today);
  if (booking.paymentMethod === 'card') return getCardHoldState(context, booking);

  const mandate = await findUsableMandate(context.database, booking.child.parentId);
  if (!mandate) throw billingProblems.create('mandate_required', 'no active or pending mandate');
  if (mandate.status === 'active') return createActiveState(context.today);
  return { ...createPendingState('awaiting_mandate', null), startDate: context.today };
}

async function createInvoice(
  context: Context,
  booking: Booking,
  price: Price,
  enrolmentId: string,
) {
  const { child, offering, paymentMethod = 'direct_debit' } = booking;
  const isFree = price.amountCents === 0;
  const invoice = await insertInvoice(context.database, {
    ...price,
    enrolmentId,
    paymentMethod,
    parentId: child.parentId,
    childName: child.firstName,
    title: offering.name,
    periodName: offering.periodName,
    discipline: offering.discipline,
    isCamp: offering.kind === 'camp',
    status: isFree ? 'paid' : 'draft',
    paidAt: isFree ? context.now : null,
    createdAt: context.now,
  });
  if (!isFree && paymentMethod === 'direct_debit' && price.dueDate <= context.today) {
    await enqueueJobs(context.database, chargeInvoiceTask, [{ invoiceId: invoice.id }]);
  }
}

/** Prices and invoices an eligible child's enrolment. The caller has locked parent and offering. */
export async function confirmEnrolment(context: Context, booking: Booking) {
  const { database, now, today } = context;
  const price = computePrice(booking.offering, today);
  assertPriceUnchanged(price, booking.expectedAmountCents);

  const state = await getConfirmedState(context, booking, price);
  const enrolment = booking.offer
    ? await updateEnrolment(database, booking.offer.id, state)
    : await insertEnrolment(database, {
        ...state,
        ...toOfferingReference(booking.offering),
        childId: booking.child.id,
        createdAt: now,
      });
  await createInvoice(context, booking, price, enrolment.id);
  return enrolment;
}
