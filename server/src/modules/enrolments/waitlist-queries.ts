import { sql } from 'kysely';
import type { Database } from '../../database/connection.ts';
import { matchOffering } from './offering-queries.ts';
import type { OfferingReference } from './offering.ts';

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
