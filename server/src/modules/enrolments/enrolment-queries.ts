import type { Insertable, Updateable } from 'kysely';
import type { Database } from '../../database/connection.ts';
import { LIVE_STATUSES } from '../../database/enrolment-statuses.ts';
import type { Enrolments } from '../../database/tables.generated.ts';
import { enrolmentOffering, matchOffering } from './offering-queries.ts';
import type { OfferingReference } from './offering.ts';

const MAX_LISTED_ENROLMENTS = 50;

function selectEnrolments(database: Database) {
  return database
    .selectFrom('enrolments')
    .innerJoin('children', 'children.id', 'enrolments.childId')
    .selectAll('enrolments')
    .select(['parentId', 'firstName', 'lastName', enrolmentOffering]);
}

/** An enrolment with its child's names and its class or camp. */
export type Enrolment = NonNullable<Awaited<ReturnType<typeof findEnrolment>>>;

export function findEnrolment(database: Database, enrolmentId: string) {
  return selectEnrolments(database).where('enrolments.id', '=', enrolmentId).executeTakeFirst();
}

export function lockEnrolmentRow(database: Database, enrolmentId: string) {
  return selectEnrolments(database)
    .where('enrolments.id', '=', enrolmentId)
    .forNoKeyUpdate('enrolments')
    .executeTakeFirst();
}

export function listLiveFamilyEnrolments(database: Database, parentId: string) {
  return selectEnrolments(database)
    .where('parentId', '=', parentId)
    .where('status', 'in', LIVE_STATUSES)
    .execute();
}

export function lockLiveOfferingEnrolments(database: Database, reference: OfferingReference) {
  return selectEnrolments(database)
    .where(matchOffering(reference))
    .where('status', 'in', LIVE_STATUSES)
    .orderBy('enrolments.id')
    .forNoKeyUpdate('enrolments')
    .execute();
}

export function lockEnrolmentsAwaitingMandate(database: Database, parentId: string) {
  return selectEnrolments(database)
    .where('parentId', '=', parentId)
    .where('pendingReason', '=', 'awaiting_mandate')
    .orderBy('enrolments.id')
    .forNoKeyUpdate('enrolments')
    .execute();
}

/** The live enrolments first, then the most recent others. */
export function listChildEnrolments(database: Database, childId: string) {
  return selectEnrolments(database)
    .where('childId', '=', childId)
    .orderBy((eb) => eb('status', 'in', LIVE_STATUSES), 'desc')
    .orderBy('enrolments.createdAt', 'desc')
    .limit(MAX_LISTED_ENROLMENTS)
    .execute();
}

export function insertEnrolment(database: Database, values: Insertable<Enrolments>) {
  return database.insertInto('enrolments').values(values).returningAll().executeTakeFirstOrThrow();
}

export function updateEnrolment(
  database: Database,
  enrolmentId: string,
  values: Updateable<Enrolments>,
) {
  return database
    .updateTable('enrolments')
    .set(values)
    .where('id', '=', enrolmentId)
    .returningAll()
    .executeTakeFirstOrThrow();
}
