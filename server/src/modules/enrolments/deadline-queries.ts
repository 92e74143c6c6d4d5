import { sql } from 'kysely';
import type { Database } from '../../database/connection.ts';
import { LIVE_STATUSES } from '../../database/enrolment-statuses.ts';

export function listOverdueEnrolments(database: Database, now: Date) {
  return database
    .selectFrom('enrolments')
    .select('id')
    .where('pendingUntil', '<=', now)
    .where('status', '=', 'pending_payment')
    .orderBy('pendingUntil')
    .execute();
}

/** The failed invoices that hold up an enrolment and that failed first before `failedBefore`. */
export function listUnpaidInvoices(database: Database, failedBefore: Date) {
  return database
    .selectFrom('invoices')
    .innerJoin('enrolments', 'enrolments.id', 'invoices.enrolmentId')
    .select(['invoices.id', 'firstFailedAt', 'reminderCount'])
    .where('invoices.status', '=', 'failed')
    .where('pendingReason', '=', 'payment_failed')
    .where('firstFailedAt', '<=', failedBefore)
    .execute();
}

function updateEndedEnrolments(database: Database, today: string) {
  const hasEnded = sql<boolean>`(
    class_term_id = any (array(select id from terms where end_date < ${today}))
    or camp_id = any (array(select id from camps where end_date < ${today}))
  )`;
  return database
    .updateTable('enrolments')
    .set({ pendingReason: null, pendingUntil: null, waitlistPos: null })
    .where(
      'status',
      'in',
      LIVE_STATUSES.map((status) => sql.lit(status)),
    )
    .where(hasEnded);
}

/** Completes the enrolments of ended terms and camps; a child who never started is cancelled. */
export async function closeEndedEnrolments(database: Database, today: string): Promise<void> {
  await updateEndedEnrolments(database, today)
    .set({ status: 'completed' })
    .where('startDate', 'is not', null)
    .execute();
  await updateEndedEnrolments(database, today)
    .set({ status: 'cancelled', cancellationReason: 'offering_ended' })
    .where('startDate', 'is', null)
    // A card hold ends by its own deadline, which also voids its invoice.
    .where('pendingReason', 'is distinct from', 'awaiting_card')
    .execute();
}
