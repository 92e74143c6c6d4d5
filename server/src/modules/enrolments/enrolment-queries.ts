import { sql, type Insertable, type Updateable } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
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

function selectCandidates(database: Database, parentId: string) {
  return database
    .selectFrom('children')
    .select(['id', 'parentId', 'firstName', 'lastName', 'dob'])
    .select((eb) =>
      jsonArrayFrom(
        eb
          .selectFrom('enrolments')
          .select(['enrolments.id', 'status', 'pendingReason', 'pendingUntil', 'waitlistPos'])
          .select(enrolmentOffering)
          .whereRef('childId', '=', 'children.id')
          .where('status', 'in', LIVE_STATUSES),
      ).as('liveEnrolments'),
    )
    .where('parentId', '=', parentId);
}

/** A child, with the live enrolments that eligibility depends on. */
export type Candidate = NonNullable<Awaited<ReturnType<typeof findCandidate>>>;

export function findCandidate(database: Database, parentId: string, childId: string) {
  return selectCandidates(database, parentId).where('id', '=', childId).executeTakeFirst();
}

export function listCandidates(database: Database, parentId: string) {
  return selectCandidates(database, parentId).orderBy('dob').orderBy('id').execute();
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

/** Turns the first `offerCount` waitlist entries into offers, and returns them. */
export function offerToWaitlist(
  database: Database,
  reference: OfferingReference,
  { offerCount, pendingUntil }: { offerCount: number; pendingUntil: Date },
) {
  const firstEntries = database
    .selectFrom('enrolments')
    .select('id')
    .where(matchOffering(reference))
    .where('status', '=', 'waitlisted')
    .orderBy('waitlistPos')
    .limit(offerCount);
  return database
    .updateTable('enrolments')
    .from('children')
    .set({
      status: 'pending_payment',
      pendingReason: 'waitlist_offer',
      pendingUntil,
      waitlistPos: null,
    })
    .whereRef('children.id', '=', 'enrolments.childId')
    .where('enrolments.id', 'in', firstEntries)
    .returning(['enrolments.id', 'parentId', 'firstName'])
    .execute();
}

/** Closes the gaps in the waitlist positions. */
export async function renumberWaitlist(database: Database, reference: OfferingReference) {
  await sql`
    update enrolments set waitlist_pos = entries.position
    from (
      select id, row_number() over (order by waitlist_pos) as position from enrolments
      where ${matchOffering(reference)} and status = 'waitlisted'
    ) as entries
    where enrolments.id = entries.id and waitlist_pos <> entries.position`.execute(database);
}
