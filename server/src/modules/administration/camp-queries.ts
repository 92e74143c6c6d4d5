import { sql, type Insertable, type Updateable } from 'kysely';
import type { Database } from '../../database/connection.ts';
import { isAfterCursor } from '../../database/cursor.ts';
import { selectEnrolmentCounts } from '../../database/enrolment-counts.ts';
import type { DB } from '../../database/tables.generated.ts';
import type { CampListQuery } from './camp-schemas.ts';
import { createSearchCondition } from './offering-search.ts';

function selectCamps(database: Database) {
  return database
    .selectFrom('camps')
    .innerJoin('programs', 'programs.id', 'camps.programId')
    .leftJoin('userProfiles as coaches', 'coaches.id', 'camps.coachId')
    .selectAll('camps')
    .select(['programs.name as programName', 'discipline', 'coaches.fullName as coachName'])
    .select(selectEnrolmentCounts('campId', 'camps.id'));
}

export type CampRow = NonNullable<Awaited<ReturnType<typeof findCamp>>>;

export function findCamp(database: Database, campId: string) {
  return selectCamps(database).where('camps.id', '=', campId).executeTakeFirst();
}

/** Up to `limit + 1` camps, the latest first. */
export async function listCampRows(database: Database, filter: CampListQuery) {
  const { search, isArchived, cursor, limit } = filter;
  let query = selectCamps(database)
    .where('camps.archivedAt', isArchived ? 'is not' : 'is', null)
    .orderBy('camps.endDate', 'desc')
    .orderBy('camps.id', 'desc')
    .limit(limit + 1);
  if (search) query = query.where(await createSearchCondition(database, 'camps', search));
  const key = sql`camps.end_date, camps.id`;
  return query.where(isAfterCursor(cursor, { table: 'camps', key, direction: 'desc' })).execute();
}

/** Returns undefined if `values.id` is in use. */
export function insertCamp(database: Database, values: Insertable<DB['camps']>) {
  return database
    .insertInto('camps')
    .values(values)
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirst();
}

export async function updateCampRow(
  database: Database,
  campId: string,
  values: Updateable<DB['camps']>,
) {
  await database.updateTable('camps').set(values).where('id', '=', campId).execute();
}

/** A camp of the program that has not ended and is neither cancelled nor archived. */
export function findCurrentCamp(database: Database, programId: string, today: string) {
  return database
    .selectFrom('camps')
    .select('title as name')
    .where('programId', '=', programId)
    .where('endDate', '>=', today)
    .where('cancelledAt', 'is', null)
    .where('archivedAt', 'is', null)
    .executeTakeFirst();
}
