import { sql } from 'kysely';
import type { Database } from '../../database/connection.ts';
import { HELD_STATUSES, LIVE_STATUSES } from '../../database/enrolment-statuses.ts';
import { enrolmentOffering } from '../enrolments/offering-queries.ts';

export type OfferingId = { classId: string } | { campId: string };

const childName = sql<string>`first_name || ' ' || last_name`.as('childName');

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
    .select(childName)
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

/** Everything in which the children of the class or camp hold capacity, including itself. */
export function listHeldOfferings(database: Database, offering: OfferingId) {
  const childIds = selectEnrolments(database, offering)
    .select('childId')
    .where('status', 'in', HELD_STATUSES);
  return database
    .selectFrom('enrolments')
    .innerJoin('children', 'children.id', 'enrolments.childId')
    .select(['parentId', childName, enrolmentOffering])
    .where('childId', 'in', childIds)
    .where('status', 'in', HELD_STATUSES)
    .orderBy('childName')
    .execute();
}
