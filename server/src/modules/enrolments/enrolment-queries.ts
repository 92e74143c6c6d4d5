import type { Insertable, Selectable, Updateable } from 'kysely';
import { updateRows } from '../../database/bulk.ts';
import type { Database } from '../../database/connection.ts';
import { LIVE_STATUSES } from '../../database/enrolment-statuses.ts';
import type { Enrolments } from '../../database/tables.generated.ts';
import { enrolmentOffering, matchOfferings } from './offering-queries.ts';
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

function selectLiveEnrolments(database: Database) {
  return selectEnrolments(database).where('status', 'in', LIVE_STATUSES).orderBy('enrolments.id');
}

export function listLiveFamilyEnrolments(database: Database, parentId: string) {
  return selectLiveEnrolments(database).where('parentId', '=', parentId).execute();
}

export function lockLiveFamilyEnrolments(database: Database, parentId: string) {
  return selectLiveEnrolments(database)
    .where('parentId', '=', parentId)
    .forNoKeyUpdate('enrolments')
    .execute();
}

export function lockLiveOfferingEnrolments(database: Database, reference: OfferingReference) {
  return selectLiveEnrolments(database)
    .where(matchOfferings([reference]))
    .forNoKeyUpdate('enrolments')
    .execute();
}

export function lockEnrolmentsAwaitingMandate(database: Database, parentId: string) {
  return selectLiveEnrolments(database)
    .where('parentId', '=', parentId)
    .where('pendingReason', '=', 'awaiting_mandate')
    .forNoKeyUpdate('enrolments')
    .execute();
}

/** In waitlist order. */
export function lockWaitlistEntries(database: Database, references: OfferingReference[]) {
  return database
    .selectFrom('enrolments')
    .innerJoin('children', 'children.id', 'enrolments.childId')
    .selectAll('enrolments')
    .select(['parentId', 'firstName'])
    .where(matchOfferings(references))
    .where('status', '=', 'waitlisted')
    .orderBy('waitlistPos')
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

const STATE_COLUMNS = [
  'status',
  'pendingReason',
  'pendingUntil',
  'waitlistPos',
  'cancellationReason',
  'startDate',
  'endDate',
] as const;

export function updateEnrolmentStates(database: Database, enrolments: Selectable<Enrolments>[]) {
  return updateRows(database, 'enrolments', STATE_COLUMNS, enrolments);
}
