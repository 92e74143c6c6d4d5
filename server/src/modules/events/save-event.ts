import { randomUUID } from 'node:crypto';
import { runInTransaction, type UserContext } from '../../context.ts';
import { httpProblems, requireFound } from '../../http/problem.ts';
import { addDays } from '../../time/dates.ts';
import { toVenueInstant } from '../../time/venue-time.ts';
import { alertChange, alertPublication } from './alerts.ts';
import { getEvent } from './get-event.ts';
import { findProgram, insertEvent, lockEvent, updateEventRow } from './queries.ts';
import type { EventInput, NewEvent } from './schemas.ts';

async function createEventValues({ database, timeZone, today }: UserContext, input: EventInput) {
  const { startDate, startTime, endDate, endTime, ...fields } = input;
  const startsAt = toVenueInstant(startDate, startTime, timeZone);
  const endsAt = toVenueInstant(endDate, endTime, timeZone);
  if (endsAt <= startsAt) {
    const field = endDate < startDate ? 'endDate' : 'endTime';
    throw httpProblems.createForField(field, 'end_before_start', 'the end must be after the start');
  }
  if (input.programId && !(await findProgram(database, input.programId))) {
    throw httpProblems.createForField('programId', 'invalid', 'programId is not a program');
  }
  // For an event today or tomorrow, the alert that saving sends replaces the reminder.
  return { ...fields, startsAt, endsAt, needsReminder: startDate > addDays(today, 1) };
}

/** A repeat of `id` edits the event. */
export function createEvent(context: UserContext, { id = randomUUID(), ...input }: NewEvent) {
  return runInTransaction(context, async (context) => {
    const values = await createEventValues(context, input);
    const event = await insertEvent(context.database, { ...values, id });
    if (!event) return updateEvent(context, id, input);

    await alertPublication(context, event);
    return getEvent(context, event.id);
  });
}

export function updateEvent(context: UserContext, eventId: string, input: EventInput) {
  return runInTransaction(context, async (context) => {
    const previous = requireFound(await lockEvent(context.database, eventId), 'event');
    const values = await createEventValues(context, input);
    const isRescheduled = values.startsAt.getTime() !== previous.startsAt.getTime();
    const event = await updateEventRow(context.database, eventId, {
      ...values,
      needsReminder: isRescheduled ? values.needsReminder : previous.needsReminder,
    });
    await alertChange(context, previous, event);
    return getEvent(context, eventId);
  });
}
