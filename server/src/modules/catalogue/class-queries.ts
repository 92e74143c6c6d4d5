import { expressionBuilder, sql } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../database/connection.ts';
import { isAfterCursor } from '../../database/cursor.ts';
import type { DB } from '../../database/tables.generated.ts';
import { selectOccupancy } from './occupancy-queries.ts';
import type { ClassQuery } from './schemas.ts';

/** A class is listed while it runs and has a session on or after `today`. */
function isClassListed(today: string) {
  const eb = expressionBuilder<DB, 'classes'>();
  // As a scalar subquery this is one index probe per class; EXISTS may hash every session.
  const nextSessionDate = eb
    .selectFrom('classSessions')
    .select('sessionDate')
    .whereRef('classSessions.classId', '=', 'classes.id')
    .where('sessionDate', '>=', today)
    .where('classSessions.cancelledAt', 'is', null)
    .limit(1);
  return eb.and([
    eb('classes.archivedAt', 'is', null),
    eb('classes.cancelledAt', 'is', null),
    eb(nextSessionDate, 'is not', null),
  ]);
}

export function listOpenTerms(database: Database, today: string) {
  return database
    .selectFrom('terms')
    .select(['id', 'name', 'startDate', 'endDate'])
    .where('archivedAt', 'is', null)
    .where('endDate', '>=', today)
    .where((eb) => {
      const firstClassId = eb
        .selectFrom('classes')
        .select('classes.id')
        .whereRef('classes.termId', '=', 'terms.id')
        .where(isClassListed(today))
        .orderBy('classes.weekday', 'desc')
        .limit(1);
      return eb(firstClassId, 'is not', null);
    })
    .orderBy('startDate')
    .orderBy('id')
    .execute();
}

function selectClasses(database: Database, parentId: string) {
  return database
    .selectFrom('classes')
    .innerJoin('programs', 'programs.id', 'classes.programId')
    .innerJoin('userProfiles as coaches', 'coaches.id', 'classes.coachId')
    .leftJoin('levels', 'levels.id', 'classes.levelId')
    .selectAll('classes')
    .select(['programs.discipline', 'coaches.fullName as coachName', 'levels.name as levelName'])
    .select(selectOccupancy('classId', 'classes.id', parentId));
}

interface ClassFilter extends ClassQuery {
  termId: string;
  today: string;
  age: number | undefined;
}

/** Returns up to `limit + 1` rows in timetable order. */
export function listClassRows(database: Database, parentId: string, filter: ClassFilter) {
  const { termId, today, discipline, levelId, weekday, age, cursor, limit } = filter;
  let query = selectClasses(database, parentId)
    .where('classes.termId', '=', termId)
    .where('programs.archivedAt', 'is', null)
    .where(isClassListed(today));
  if (discipline) query = query.where('programs.discipline', '=', discipline);
  if (levelId) query = query.where('classes.levelId', '=', levelId);
  if (weekday) query = query.where('classes.weekday', '=', weekday);
  if (age !== undefined) query = query.where('minAge', '<=', age).where('maxAge', '>=', age);
  const key = sql`classes.weekday, classes.start_time, classes.id`;
  return query
    .where(isAfterCursor(cursor, { table: 'classes', key, direction: 'asc' }))
    .orderBy('classes.weekday')
    .orderBy('classes.startTime')
    .orderBy('classes.id')
    .limit(limit + 1)
    .execute();
}

export function findClassRow(database: Database, parentId: string, classId: string) {
  return selectClasses(database, parentId)
    .select(['programs.name as programName', 'programs.description'])
    .select((eb) => [
      jsonObjectFrom(
        eb
          .selectFrom('terms')
          .select(['terms.id', 'terms.name', 'terms.startDate', 'terms.endDate'])
          .whereRef('terms.id', '=', 'classes.termId'),
      )
        .$notNull()
        .as('term'),
      jsonArrayFrom(
        eb
          .selectFrom('skills')
          .select('skills.name')
          .whereRef('skills.levelId', '=', 'classes.levelId')
          .where('skills.archivedAt', 'is', null)
          .orderBy('skills.order'),
      ).as('skills'),
      jsonArrayFrom(
        eb
          .selectFrom('classSessions')
          .select(['sessionDate', 'classSessions.cancelledAt'])
          .whereRef('classSessions.classId', '=', 'classes.id')
          .orderBy('sessionDate'),
      ).as('sessions'),
    ])
    .where('classes.id', '=', classId)
    .executeTakeFirst();
}
