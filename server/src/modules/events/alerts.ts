import type { Selectable } from 'kysely';
import type { Context, UserContext } from '../../context.ts';
import type { DB } from '../../database/tables.generated.ts';
import { formatDateTime } from '../../display-format.ts';
import { createBroadcast, type BroadcastMessage } from '../notifications/create-broadcast.ts';

type EventRow = Selectable<DB['events']>;

/** An event of a program alerts that program's families; any other alerts everyone. */
async function sendAlert(
  context: Context,
  event: EventRow,
  senderId: string | null,
  message: Omit<BroadcastMessage, 'category'>,
): Promise<void> {
  if (event.endsAt <= context.now) return;
  const audienceType = event.programId ? 'program' : 'everyone';
  const audience = { audienceType, audienceId: event.programId, senderId } as const;
  await createBroadcast(context, audience, { ...message, category: 'events' });
}

function describeEvent(event: EventRow, timeZone: string): string {
  return `${formatDateTime(event.startsAt, timeZone)} at ${event.place}`;
}

function describeChanges(previous: EventRow, event: EventRow, timeZone: string): string[] {
  const format = (instant: Date) => formatDateTime(instant, timeZone);
  const changes = [];
  if (event.startsAt.getTime() !== previous.startsAt.getTime()) {
    changes.push(`Now starts ${format(event.startsAt)} (was ${format(previous.startsAt)}).`);
  } else if (event.endsAt.getTime() !== previous.endsAt.getTime()) {
    changes.push(`Now finishes ${format(event.endsAt)} (was ${format(previous.endsAt)}).`);
  }
  if (event.place !== previous.place) {
    changes.push(`Now at ${event.place} (was ${previous.place}).`);
  }
  return changes;
}

export function alertPublication(context: UserContext, event: EventRow) {
  return sendAlert(context, event, context.user.id, {
    title: `New event: ${event.title}`,
    body: describeEvent(event, context.timeZone),
    subject: { type: 'event', id: event.id },
  });
}

/** Sends nothing unless the time or the venue changed. */
export async function alertChange(context: UserContext, previous: EventRow, event: EventRow) {
  const changes = describeChanges(previous, event, context.timeZone);
  if (changes.length === 0) return;
  await sendAlert(context, event, context.user.id, {
    title: `Changed: ${event.title}`,
    body: changes.join(' '),
    subject: { type: 'event', id: event.id },
  });
}

export function alertCancellation(context: UserContext, event: EventRow) {
  return sendAlert(context, event, context.user.id, {
    title: `Cancelled: ${event.title}`,
    body: `It was planned for ${describeEvent(event, context.timeZone)}.`,
  });
}

export function alertDayBefore(context: Context, event: EventRow) {
  return sendAlert(context, event, null, {
    title: `Tomorrow: ${event.title}`,
    body: describeEvent(event, context.timeZone),
    subject: { type: 'event', id: event.id },
  });
}
