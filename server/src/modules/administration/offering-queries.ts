import { sql, type Expression } from 'kysely';
import type { Database } from '../../database/connection.ts';

export type OfferingId = { classId: string } | { campId: string };

const HELD_STATUSES = ['active', 'pending_payment'] as const;
const LIVE_STATUSES = [...HELD_STATUSES, 'waitlisted'] as const;

/** The `heldCount` and `waitlistCount` selections of a query on `table`. */
export function selectEnrolmentCounts(table: 'classes' | 'camps') {
  const column = sql.ref(table === 'classes' ? 'enrolments.classId' : 'enrolments.campId');
  const countEnrolments = (statuses: readonly string[]) => sql<number>`(
    select count(*) from enrolments
    where ${column} = ${sql.ref(`${table}.id`)} and status in (${sql.join(statuses)})
  )`;
  return [
    countEnrolments(HELD_STATUSES).as('heldCount'),
    countEnrolments(['waitlisted']).as('waitlistCount'),
  ] as const;
}

/** True if `text` contains every word of `search`, in any case and order. */
export function matchSearch(text: Expression<string>, search: string) {
  const patterns = search.split(/\s+/).map((word) => `%${word.replaceAll(/[\\%_]/g, '\\$&')}%`);
  return sql<boolean>`${text} ilike all (${patterns}::text[])`;
}

function selectEnrolments(database: Database, offering: OfferingId) {
  const query = database
    .selectFrom('enrolments')
    .innerJoin('children', 'children.id', 'enrolments.childId');
  return 'classId' in offering
    ? query.where('enrolments.classId', '=', offering.classId)
    : query.where('enrolments.campId', '=', offering.campId);
}

/** Every enrolment that is not cancelled: the waitlist in its order, the others by name. */
export function listOfferingEnrolmentRows(database: Database, offering: OfferingId) {
  return selectEnrolments(database, offering)
    .innerJoin('userProfiles', 'userProfiles.id', 'children.parentId')
    .select(['enrolments.id', 'status', 'pendingReason', 'pendingUntil', 'enrolments.createdAt'])
    .select(['parentId', 'fullName as parentName', 'dob'])
    .select(sql<string>`first_name || ' ' || last_name`.as('childName'))
    .where('status', '!=', 'cancelled')
    .orderBy('waitlistPos')
    .orderBy('childName')
    .execute();
}

/** Cancelled and completed enrolments count too. */
export async function hasAnyEnrolment(database: Database, offering: OfferingId): Promise<boolean> {
  const query = selectEnrolments(database, offering).select('enrolments.id').limit(1);
  return (await query.executeTakeFirst()) !== undefined;
}

/** The parents of children who hold capacity or wait for it, each once. */
export async function listLiveParentIds(database: Database, offering: OfferingId) {
  const rows = await selectEnrolments(database, offering)
    .select('parentId')
    .distinct()
    .where('status', 'in', LIVE_STATUSES)
    .execute();
  return rows.map((row) => row.parentId);
}

/** Each pair of a class and a parent whose child holds capacity in it. */
export function listClassFamilies(database: Database, classIds: string[]) {
  return database
    .selectFrom('enrolments')
    .innerJoin('children', 'children.id', 'enrolments.childId')
    .innerJoin('classes', 'classes.id', 'enrolments.classId')
    .select(['classes.id as classId', 'classes.name as className', 'parentId'])
    .distinct()
    .where('classes.id', '=', sql<string>`any(${classIds}::uuid[])`)
    .where('status', 'in', HELD_STATUSES)
    .execute();
}

/** Joins each enrolment that holds capacity to the same child's other such enrolments. */
function selectOtherEnrolments(database: Database, offering: OfferingId) {
  return selectEnrolments(database, offering)
    .innerJoin('enrolments as others', 'others.childId', 'enrolments.childId')
    .select(['parentId', sql<string>`first_name || ' ' || last_name`.as('childName')])
    .whereRef('others.id', '!=', 'enrolments.id')
    .where('enrolments.status', 'in', HELD_STATUSES)
    .where('others.status', 'in', HELD_STATUSES)
    .orderBy('childName');
}

/** The children of a class who have another class at the same time on a date from `today`. */
export function listClassOverlaps(database: Database, classId: string, today: string) {
  return selectOtherEnrolments(database, { classId })
    .innerJoin('classes', 'classes.id', 'enrolments.classId')
    .innerJoin('classes as otherClasses', 'otherClasses.id', 'others.classId')
    .select('otherClasses.name as otherName')
    .where(
      sql<boolean>`(classes.start_time, make_interval(mins => classes.duration_min))
        overlaps (other_classes.start_time, make_interval(mins => other_classes.duration_min))`,
    )
    .where((eb) =>
      eb.exists(
        eb
          .selectFrom('classSessions as sessions')
          .innerJoin('classSessions as otherSessions', (join) =>
            join
              .onRef('otherSessions.sessionDate', '=', 'sessions.sessionDate')
              .onRef('otherSessions.classId', '=', 'otherClasses.id'),
          )
          .where('sessions.classId', '=', classId)
          .where('sessions.sessionDate', '>=', today),
      ),
    )
    .execute();
}

/** The children of a camp who have another camp on one of its dates. */
export function listCampOverlaps(database: Database, campId: string) {
  return selectOtherEnrolments(database, { campId })
    .innerJoin('camps', 'camps.id', 'enrolments.campId')
    .innerJoin('camps as otherCamps', 'otherCamps.id', 'others.campId')
    .select('otherCamps.title as otherName')
    .whereRef('otherCamps.startDate', '<=', 'camps.endDate')
    .whereRef('otherCamps.endDate', '>=', 'camps.startDate')
    .whereRef('otherCamps.startTime', '<', 'camps.endTime')
    .whereRef('otherCamps.endTime', '>', 'camps.startTime')
    .execute();
}
