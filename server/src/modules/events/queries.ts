import type { Insertable } from 'kysely';
import type { Database } from '../../database/connection.ts';
import type { DB } from '../../database/tables.generated.ts';

type EventValues = Insertable<DB['events']>;

/** Selects the fields of `eventSchema`. */
export function selectEvents(database: Database) {
  return database
    .selectFrom('events')
    .leftJoin('programs', 'programs.id', 'events.programId')
    .select(['events.id', 'events.title', 'events.description', 'startsAt', 'endsAt', 'place'])
    .select(['programId', 'programs.name as programName', 'discipline']);
}

export function findEvent(database: Database, eventId: string) {
  return selectEvents(database).where('events.id', '=', eventId).executeTakeFirst();
}

export function lockEvent(database: Database, eventId: string) {
  return database
    .selectFrom('events')
    .selectAll()
    .where('id', '=', eventId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

export function findProgram(database: Database, programId: string) {
  return database
    .selectFrom('programs')
    .select('id')
    .where('id', '=', programId)
    .executeTakeFirst();
}

/** Returns undefined if an event has `values.id`. */
export function insertEvent(database: Database, values: EventValues) {
  return database
    .insertInto('events')
    .values(values)
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returningAll()
    .executeTakeFirst();
}

export function updateEventRow(database: Database, eventId: string, values: EventValues) {
  return database
    .updateTable('events')
    .set(values)
    .where('id', '=', eventId)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function deleteEventRow(database: Database, eventId: string) {
  return database.deleteFrom('events').where('id', '=', eventId).returningAll().executeTakeFirst();
}

/** Clears `needsReminder` on the events that start in [from, to), and returns those events. */
export function claimReminders(database: Database, from: Date, to: Date) {
  return database
    .updateTable('events')
    .set({ needsReminder: false })
    .where('needsReminder', '=', true)
    .where('startsAt', '>=', from)
    .where('startsAt', '<', to)
    .returningAll()
    .execute();
}
