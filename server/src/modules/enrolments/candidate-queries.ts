import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../database/connection.ts';
import { LIVE_STATUSES } from '../../database/enrolment-statuses.ts';
import { enrolmentOffering } from './offering-queries.ts';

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
