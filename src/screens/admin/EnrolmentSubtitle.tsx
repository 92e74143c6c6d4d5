import { Text } from '../../components/Text';
import { formatDate } from '../../domain/dates';
import { formatOrdinal, joinDetails, preventLineBreaks } from '../../domain/text';
import type { Schema } from '../../services/api/types';
import type { Tone } from '../../theme/tokens';

export interface StatusNote {
  tone: Tone;
  text: string;
}

type PendingReason = NonNullable<Schema<'EnrolmentReportRow'>['pendingReason']>;

interface EnrolmentState {
  status?: Schema<'EnrolmentStatus'>;
  pendingReason: PendingReason | null;
  pendingUntil?: string | null;
  waitlistPos?: number | null;
}

const PENDING_NOTES: Record<PendingReason, StatusNote> = {
  awaiting_mandate: { tone: 'warning', text: 'Waiting for the bank' },
  awaiting_card: { tone: 'warning', text: 'Paying by card' },
  waitlist_offer: { tone: 'brand', text: 'Offered a spot' },
  payment_failed: { tone: 'danger', text: 'Payment failed' },
};

/** An active enrolment has no note. */
export function getStatusNote(enrolment: EnrolmentState): StatusNote | undefined {
  const { status, pendingReason, pendingUntil, waitlistPos } = enrolment;
  if (status === 'cancelled') return { tone: 'neutral', text: 'Cancelled' };
  if (status === 'completed') return { tone: 'neutral', text: 'Finished' };
  if (pendingReason) {
    const { tone, text } = PENDING_NOTES[pendingReason];
    return {
      tone,
      text: joinDetails(
        text,
        pendingUntil && `held until ${preventLineBreaks(formatDate(pendingUntil))}`,
      ),
    };
  }
  if (waitlistPos) return { tone: 'brand', text: `${formatOrdinal(waitlistPos)} on the waitlist` };
  return undefined;
}

export function EnrolmentSubtitle({ details, note }: { details: string; note?: StatusNote }) {
  return (
    <>
      <Text variant="caption">{details}</Text>
      {note && (
        <Text variant="caption" weight="bold" tone={note.tone}>
          {note.text}
        </Text>
      )}
    </>
  );
}
