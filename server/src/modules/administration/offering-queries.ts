import { sql } from 'kysely';
import { matchAnyId } from '../../database/bulk.ts';
import type { Database } from '../../database/connection.ts';
import { HELD_STATUSES, LIVE_STATUSES } from '../../database/enrolment-statuses.ts';
import { enrolmentOffering, matchOfferings } from '../enrolments/offering-queries.ts';
import type { OfferingReference } from '../enrolments/offering.ts';

const childName = sql<string>`first_name || ' ' || last_name`.as('childName');

function selectEnrolments(database: Database, reference: OfferingReference) {
  return database
    .selectFrom('enrolments')
    .innerJoin('children', 'children.id', 'enrolments.childId')
    .where(matchOfferings([reference]));
}

/** Every enrolment that is not cancelled: the waitlist in its order, the others by name. */
export function listOfferingEnrolmentRows(database: Database, reference: OfferingReference) {
  return selectEnrolments(database, reference)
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
export async function hasAnyEnrolment(
  database: Database,
  reference: OfferingReference,
): Promise<boolean> {
  const query = selectEnrolments(database, reference).select('enrolments.id').limit(1);
  return (await query.executeTakeFirst()) !== undefined;
}

/** The parents of children who hold capacity or wait for it, each once. */
export async function listLiveParentIds(database: Database, reference: OfferingReference) {
  const rows = await selectEnrolments(database, reference)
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
    .where('classes.id', '=', matchAnyId(classIds))
    .where('status', 'in', HELD_STATUSES)
    .execute();
}

/** Everything in which the children of the class or camp hold capacity, including itself. */
export function listHeldOfferings(database: Database, reference: OfferingReference) {
  const childIds = selectEnrolments(database, reference)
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
