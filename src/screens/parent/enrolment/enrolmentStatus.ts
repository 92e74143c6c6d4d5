import type { IconName } from '../../../components/Icon';
import type { PillProps } from '../../../components/Pill';
import { formatDate, formatDateTime, formatTime } from '../../../domain/dates';
import { formatOrdinal, preventLineBreaks } from '../../../domain/text';
import type { Schema } from '../../../services/api/types';
import { activityIcons, type Tone } from '../../../theme/tokens';
import { getActivity } from './offering';

type Enrolment = Schema<'EnrolmentDetail'>;

const PENDING_PILLS: Record<Schema<'PendingReason'>, PillProps> = {
  awaiting_mandate: { label: 'Spot held', tone: 'warning' },
  waitlist_offer: { label: 'Spot offered', tone: 'warning' },
  payment_failed: { label: 'Payment failed', tone: 'danger' },
  awaiting_card: { label: 'Unpaid', tone: 'warning' },
};

export function hasEnded({ status }: Schema<'EnrolmentState'>): boolean {
  return status === 'cancelled' || status === 'completed';
}

export function canAttend({ status, pendingReason }: Schema<'EnrolmentState'>): boolean {
  return status === 'active' || pendingReason === 'awaiting_mandate';
}

export function getStatusPill(enrolment: Schema<'EnrolmentState'>): PillProps {
  const { status, pendingReason, waitlistPos } = enrolment;
  if (pendingReason) return PENDING_PILLS[pendingReason];
  if (waitlistPos !== null) return { label: `${formatOrdinal(waitlistPos)} in line` };
  if (status === 'active') return { label: 'Enrolled', tone: 'success' };
  return { label: status === 'completed' ? 'Finished' : 'Cancelled' };
}

const CANCELLATION_MESSAGES: Record<Schema<'CancellationReason'>, string> = {
  by_parent: 'You cancelled this.',
  by_admin: 'The school cancelled this enrolment.',
  moved: 'The school moved this enrolment to another class.',
  offer_declined: 'You declined the spot, so it was passed on.',
  offer_expired: "The offer wasn't accepted in time, so it was passed on.",
  card_hold_expired: "The card payment wasn't made in time, so the spot was released.",
  non_payment: 'The payment was still owing after 14 days, so the spot was released.',
  offering_cancelled: "The school isn't running this any more.",
  offering_ended: 'No spot came up in time.',
};

interface StatusDescription {
  tone: Tone;
  icon: IconName;
  title: string;
  message: string;
}

function describePending(enrolment: Enrolment, reason: Schema<'PendingReason'>): StatusDescription {
  const { child, pendingUntil } = enrolment;
  const formatDeadline = reason === 'awaiting_card' ? formatTime : formatDateTime;
  const deadline = pendingUntil ? ` until ${preventLineBreaks(formatDeadline(pendingUntil))}` : '';
  const hold = `${child.firstName}'s spot is held${deadline}.`;
  switch (reason) {
    case 'awaiting_mandate':
      return {
        tone: 'warning',
        icon: 'bank',
        title: 'Waiting for your bank',
        message: `${hold} They can attend while your bank confirms the direct debit. There's nothing you need to do.`,
      };
    case 'waitlist_offer':
      return {
        tone: 'success',
        icon: 'party-popper',
        title: 'A spot has opened up',
        message: `${hold} After that it goes to the next child.`,
      };
    case 'payment_failed':
      return {
        tone: 'danger',
        icon: 'alert-circle-outline',
        title: "The payment didn't go through",
        message:
          enrolment.invoice?.status === 'processing'
            ? `We're trying it again. ${child.firstName}'s spot is held until your bank answers.`
            : `${hold} Pay before then to keep it.`,
      };
    case 'awaiting_card':
      return {
        tone: 'warning',
        icon: 'credit-card-outline',
        title: 'Waiting for your card payment',
        message: `${hold} It's confirmed as soon as the payment arrives.`,
      };
  }
}

/** The sessions that have not started, less those that are cancelled or reported as missed. */
export function listExpectedSessions({ sessions }: Enrolment) {
  return sessions.filter(
    (session) => !session.hasStarted && !session.isCancelled && !session.isAbsenceReported,
  );
}

function formatNextSession(enrolment: Enrolment): string {
  const { kind, startDate, startTime } = enrolment.offering;
  const time = formatTime(startTime);
  if (kind === 'camp') return `First day: ${formatDate(startDate, 'medium')}, ${time}`;
  const [nextSession] = listExpectedSessions(enrolment);
  if (!nextSession) return 'There are no more sessions this term.';
  return `Next session: ${formatDate(nextSession.date, 'medium')}, ${time}`;
}

export function describeStatus(enrolment: Enrolment): StatusDescription {
  const { status, pendingReason, waitlistPos, cancellationReason, child, offering } = enrolment;
  if (pendingReason) return describePending(enrolment, pendingReason);
  if (waitlistPos !== null) {
    return {
      tone: 'neutral',
      icon: 'timer-sand',
      title: `${child.firstName} is ${formatOrdinal(waitlistPos)} on the waitlist`,
      message:
        "If a spot opens up we'll tell you, and you'll have 48 hours to accept it. You pay nothing until then.",
    };
  }
  if (status === 'cancelled') {
    const message = CANCELLATION_MESSAGES[cancellationReason ?? 'by_admin'];
    return { tone: 'neutral', icon: 'close-circle-outline', title: 'Cancelled', message };
  }
  if (status === 'completed') {
    const message = `This ended on ${formatDate(offering.endDate, 'withYear')}.`;
    return { tone: 'neutral', icon: 'flag-checkered', title: 'Finished', message };
  }
  const activity = getActivity(offering);
  return {
    tone: activity,
    icon: activityIcons[activity],
    title: `${child.firstName} is enrolled`,
    message: formatNextSession(enrolment),
  };
}
