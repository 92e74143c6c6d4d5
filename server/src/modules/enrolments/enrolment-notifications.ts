import type { Context } from '../../context.ts';
import { formatDateTime, formatMoney, formatTime, formatWeekday } from '../../display-format.ts';
import {
  createNotifications,
  type NewNotification,
} from '../notifications/create-notifications.ts';
import type { Cancellation } from './end-enrolments.ts';
import type { Enrolment } from './enrolment-queries.ts';
import type { Offering } from './offering.ts';
import type { CancellationEffect, CancellationPlan } from './plan-cancellation.ts';

type Recipient = Pick<Enrolment, 'id' | 'parentId' | 'firstName' | 'offering'>;
type Message = Pick<NewNotification, 'title' | 'body' | 'isEmailed'>;

function formatEffect({ effect, amountCents }: CancellationPlan): string {
  const amount = formatMoney(amountCents);
  const sentences: Record<CancellationEffect, string> = {
    none: '',
    no_refund: '',
    void: "There's nothing to pay.",
    refund: `We're refunding ${amount}.`,
    refund_if_settled: `We'll refund ${amount} once the debit clears.`,
    still_charged: `The ${amount} debit still applies.`,
    still_owing: `${amount} is still owing.`,
  };
  return sentences[effect];
}

function toNotification(recipient: Recipient, message: Message): NewNotification {
  const subject = { type: 'enrolment', id: recipient.id } as const;
  const body = message.body.trim();
  return { ...message, body, userId: recipient.parentId, category: 'classes', subject };
}

function notifyParent(context: Context, recipient: Recipient, message: Message) {
  return createNotifications(context, [toNotification(recipient, message)]);
}

export function notifyOffers(context: Context, offers: Recipient[], pendingUntil: Date) {
  const deadline = formatDateTime(pendingUntil, context.timeZone);
  const notifications = offers.map((offer) =>
    toNotification(offer, {
      title: `A spot has opened for ${offer.firstName}`,
      body: `Accept by ${deadline} to take the spot in ${offer.offering.name}.`,
      isEmailed: true,
    }),
  );
  return createNotifications(context, notifications);
}

export function notifyOfferExpired(context: Context, enrolment: Enrolment) {
  return notifyParent(context, enrolment, {
    title: `${enrolment.firstName}'s offer has expired`,
    body: `The 48 hours to accept the spot in ${enrolment.offering.name} have passed. You can enrol or join the waitlist again.`,
  });
}

export function notifyCardHoldExpired(context: Context, enrolment: Enrolment) {
  return notifyParent(context, enrolment, {
    title: `${enrolment.firstName}'s booking wasn't finished`,
    body: `We didn't get a card payment for ${enrolment.offering.name}, so the spot is no longer held.`,
  });
}

export function notifyCancelledUnpaid(context: Context, plan: CancellationPlan) {
  const { enrolment } = plan;
  return notifyParent(context, enrolment, {
    title: `${enrolment.firstName}'s enrolment is cancelled`,
    body: `${enrolment.offering.name} was unpaid for 14 days. ${formatEffect(plan)}`,
    isEmailed: true,
  });
}

export function notifyCancelledByAdmin(context: Context, plan: CancellationPlan) {
  const { enrolment } = plan;
  return notifyParent(context, enrolment, {
    title: `${enrolment.firstName}'s enrolment is cancelled`,
    body: `The office has cancelled the enrolment in ${enrolment.offering.name}. ${formatEffect(plan)}`,
    isEmailed: true,
  });
}

export function notifyMoved(context: Context, enrolment: Enrolment, target: Offering) {
  const weekdayName = formatWeekday(target.weekday ?? 1);
  return notifyParent(context, enrolment, {
    title: `${enrolment.firstName} has moved to ${target.name}`,
    body: `Classes are now on ${weekdayName}s at ${formatTime(target.startTime)}. Your fees are unchanged.`,
  });
}

export function notifyOfferingCancelled(context: Context, cancellations: Cancellation[]) {
  const notifications = cancellations.map(({ enrolment, credit }) => {
    const { firstName, offering, startDate } = enrolment;
    const outcome = startDate ? 'enrolment has ended' : 'spot is no longer available';
    const creditSentence =
      credit && credit.amountCents > 0
        ? `The ${formatMoney(credit.amountCents)} for what's left won't be charged, or will be refunded.`
        : '';
    return toNotification(enrolment, {
      title: `${offering.name} is cancelled`,
      body: `Sorry, it won't be running, so ${firstName}'s ${outcome}. ${creditSentence}`,
      isEmailed: true,
    });
  });
  return createNotifications(context, notifications);
}
