import type { Selectable } from 'kysely';
import type { Context, UserContext } from '../../context.ts';
import type { DB } from '../../database/tables.generated.ts';
import { formatDateTime } from '../../display-format.ts';
import {
  createBroadcasts,
  type BroadcastMessage,
  type NewBroadcast,
} from '../notifications/create-broadcast.ts';

type EventRow = Selectable<DB['events']>;
type AlertMessage = Omit<BroadcastMessage, 'category'>;

/** An event of a program alerts that program's families; any other alerts everyone. */
function buildAlert(event: EventRow, senderId: string | null, message: AlertMessage): NewBroadcast {
  const audienceType = event.programId ? 'program' : 'everyone';
  return { ...message, category: 'events', audienceType, audienceId: event.programId, senderId };
}

/** Sends nothing about an event that has ended. */
async function sendAlert(context: UserContext, event: EventRow, message: AlertMessage) {
  if (event.endsAt <= context.now) return;
  await createBroadcasts(context, [buildAlert(event, context.user.id, message)]);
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
  return sendAlert(context, event, {
    title: `New event: ${event.title}`,
    body: describeEvent(event, context.timeZone),
    subject: { type: 'event', id: event.id },
  });
}

/** Sends nothing unless the time or the venue changed. */
export async function alertChange(context: UserContext, previous: EventRow, event: EventRow) {
  const changes = describeChanges(previous, event, context.timeZone);
  if (changes.length === 0) return;
  await sendAlert(context, event, {
    title: `Changed: ${event.title}`,
    body: changes.join(' '),
    subject: { type: 'event', id: event.id },
  });
}

export function alertCancellation(context: UserContext, event: EventRow) {
  return sendAlert(context, event, {
    title: `Cancelled: ${event.title}`,
    body: `It was planned for ${describeEvent(event, context.timeZone)}.`,
  });
}

export function alertDayBefore(context: Context, events: EventRow[]) {
  const alerts = events.map((event) =>
    buildAlert(event, null, {
      title: `Tomorrow: ${event.title}`,
      body: describeEvent(event, context.timeZone),
      subject: { type: 'event', id: event.id },
    }),
  );
  return createBroadcasts(context, alerts);
}
