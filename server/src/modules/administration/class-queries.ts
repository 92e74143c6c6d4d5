import { sql, type Insertable, type Updateable } from 'kysely';
import type { Database } from '../../database/connection.ts';
import { isAfterCursor } from '../../database/cursor.ts';
import { selectEnrolmentCounts } from '../../database/enrolment-counts.ts';
import type { DB } from '../../database/tables.generated.ts';
import type { ClassListQuery } from './class-schemas.ts';
import { createSearchCondition } from './offering-search.ts';

function selectClasses(database: Database) {
  return database
    .selectFrom('classes')
    .innerJoin('programs', 'programs.id', 'classes.programId')
    .innerJoin('terms', 'terms.id', 'classes.termId')
    .innerJoin('userProfiles as coaches', 'coaches.id', 'classes.coachId')
    .leftJoin('levels', 'levels.id', 'classes.levelId')
    .selectAll('classes')
    .select(['programs.name as programName', 'discipline', 'levels.name as levelName'])
    .select(['terms.name as termName', 'terms.endDate', 'coaches.fullName as coachName'])
    .select(selectEnrolmentCounts('classId', 'classes.id'));
}

export type ClassRow = NonNullable<Awaited<ReturnType<typeof findClass>>>;

export function findClass(database: Database, classId: string) {
  return selectClasses(database).where('classes.id', '=', classId).executeTakeFirst();
}

/** Up to `limit + 1` classes, in timetable order. */
export async function listClassRows(database: Database, filter: ClassListQuery, today: string) {
  const { termId, discipline, childId, search, isArchived, cursor, limit } = filter;
  let query = selectClasses(database)
    .where('classes.archivedAt', isArchived ? 'is not' : 'is', null)
    .orderBy('classes.weekday')
    .orderBy('classes.startTime')
    .orderBy('classes.id')
    .limit(limit + 1);
  query = termId
    ? query.where('classes.termId', '=', termId)
    : query.where('terms.endDate', '>=', today);
  if (discipline) query = query.where('discipline', '=', discipline);
  if (childId) {
    const age = sql`date_part('year', age(terms.start_date, (select dob from children where id = ${childId})))`;
    query = query.where(sql<boolean>`${age} between classes.min_age and classes.max_age`);
  }
  if (search) query = query.where(await createSearchCondition(database, 'classes', search));
  const key = sql`classes.weekday, classes.start_time, classes.id`;
  return query.where(isAfterCursor(cursor, { table: 'classes', key, direction: 'asc' })).execute();
}

/** Returns undefined if `values.id` is in use. */
export function insertClass(database: Database, values: Insertable<DB['classes']>) {
  return database
    .insertInto('classes')
    .values(values)
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirst();
}

export async function updateClassRow(
  database: Database,
  classId: string,
  values: Updateable<DB['classes']>,
) {
  await database.updateTable('classes').set(values).where('id', '=', classId).execute();
}

/** A class that refers to the record, has not ended, and is neither cancelled nor archived. */
export function findCurrentClass(
  database: Database,
  column: 'programId' | 'levelId' | 'termId',
  id: string,
  today: string,
) {
  return database
    .selectFrom('classes')
    .innerJoin('terms', 'terms.id', 'classes.termId')
    .select('classes.name')
    .where(`classes.${column}`, '=', id)
    .where('terms.endDate', '>=', today)
    .where('classes.cancelledAt', 'is', null)
    .where('classes.archivedAt', 'is', null)
    .executeTakeFirst();
}

/** A class of the term that has no session and is neither cancelled nor archived. */
export function findClassWithoutSessions(database: Database, termId: string) {
  return database
    .selectFrom('classes')
    .select('name')
    .where('termId', '=', termId)
    .where('cancelledAt', 'is', null)
    .where('archivedAt', 'is', null)
    .where((eb) =>
      eb.not(eb.exists(eb.selectFrom('classSessions').whereRef('classId', '=', 'classes.id'))),
    )
    .executeTakeFirst();
}
