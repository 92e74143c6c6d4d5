import { sql, type Insertable } from 'kysely';
import type { Database } from '../../database/connection.ts';
import type { DB } from '../../database/tables.generated.ts';

type VenueColumns = Insertable<DB['venues']>;

/** By name, with the archived venues last. */
export function listVenues(database: Database) {
  return database
    .selectFrom('venues')
    .select(['id', 'name', 'address', sql<boolean>`archived_at is not null`.as('isArchived')])
    .orderBy('isArchived')
    .orderBy('name')
    .execute();
}

export function insertVenue(database: Database, columns: VenueColumns) {
  return database.insertInto('venues').values(columns).returning('id').executeTakeFirstOrThrow();
}

export function updateVenueRow(database: Database, venueId: string, columns: VenueColumns) {
  return database
    .updateTable('venues')
    .set(columns)
    .where('id', '=', venueId)
    .returning('id')
    .executeTakeFirst();
}
