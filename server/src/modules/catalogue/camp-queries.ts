import { sql } from 'kysely';
import type { Database } from '../../database/connection.ts';
import { isAfterCursor } from '../../database/cursor.ts';
import { selectOccupancy } from './occupancy-queries.ts';
import type { CampQuery } from './schemas.ts';

function selectCamps(database: Database, parentId: string) {
  return database
    .selectFrom('camps')
    .innerJoin('programs', 'programs.id', 'camps.programId')
    .leftJoin('userProfiles as coaches', 'coaches.id', 'camps.coachId')
    .selectAll('camps')
    .select(['programs.discipline', 'programs.name as programName'])
    .select('coaches.fullName as coachName')
    .select(selectOccupancy('campId', 'camps.id', parentId));
}

interface CampFilter extends CampQuery {
  today: string;
  dob: string | undefined;
}

/** Returns up to `limit + 1` camps that have not ended, earliest first. */
export function listCampRows(database: Database, parentId: string, filter: CampFilter) {
  const { today, dob, cursor, limit } = filter;
  let query = selectCamps(database, parentId)
    .where('camps.endDate', '>=', today)
    .where('camps.cancelledAt', 'is', null)
    .where('camps.archivedAt', 'is', null)
    .where('programs.archivedAt', 'is', null);
  if (dob) {
    const age = sql`extract(year from age(camps.start_date::timestamp, ${dob}::timestamp))`;
    query = query.where(
      sql<boolean>`${age} between coalesce(camps.min_age, ${age}) and coalesce(camps.max_age, ${age})`,
    );
  }
  const key = sql`camps.start_date, camps.id`;
  return query
    .where(isAfterCursor(cursor, { table: 'camps', key, direction: 'asc' }))
    .orderBy('camps.startDate')
    .orderBy('camps.id')
    .limit(limit + 1)
    .execute();
}

export function findCampRow(database: Database, parentId: string, campId: string) {
  return selectCamps(database, parentId).where('camps.id', '=', campId).executeTakeFirst();
}
