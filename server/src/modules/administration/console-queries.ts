import { sql } from 'kysely';
import type { Database } from '../../database/connection.ts';
import { addMilliseconds, DAY_MS } from '../../time/clock.ts';

const RECENT_PERIOD_MS = 7 * DAY_MS;

/** The term that is running, or else the next one, or else the last one. */
export function findConsoleTerm(database: Database, today: string) {
  return database
    .selectFrom('terms')
    .select(['id', 'name', 'startDate', 'endDate'])
    .where('archivedAt', 'is', null)
    .orderBy(sql`end_date < ${today}`)
    .orderBy(sql`case when end_date >= ${today} then start_date end`)
    .orderBy('endDate', 'desc')
    .limit(1)
    .executeTakeFirst();
}

export function getTermClassTotals(database: Database, termId: string) {
  return database
    .selectFrom('classes')
    .select([
      sql<number>`count(*)`.as('classCount'),
      sql<number>`coalesce(sum(capacity), 0)`.as('capacity'),
    ])
    .where('termId', '=', termId)
    .where('cancelledAt', 'is', null)
    .where('archivedAt', 'is', null)
    .executeTakeFirstOrThrow();
}

/** An unaccepted offer holds capacity, but the child still counts as waiting. */
export function getTermEnrolmentTotals(database: Database, termId: string) {
  return database
    .selectFrom('enrolments')
    .innerJoin('classes', 'classes.id', 'enrolments.classId')
    .select([
      sql<number>`count(*) filter (where start_date is not null)`.as('enrolledCount'),
      sql<number>`count(*) filter (where start_date is null)`.as('waitingCount'),
      sql<number>`count(*) filter (where status <> 'waitlisted')`.as('heldCount'),
    ])
    .where('termId', '=', termId)
    .where('status', '!=', 'cancelled')
    .executeTakeFirstOrThrow();
}

/** Paid less refunded. The invoice of a deleted account has no enrolment, so its due date selects its term. */
export async function getCollectedCents(
  database: Database,
  term: { id: string; startDate: string; endDate: string },
) {
  const paidInvoices = database
    .selectFrom('invoices')
    .select(sql<number>`amount_cents - refunded_cents`.as('netCents'))
    .where('invoices.status', '=', 'paid');
  const termInvoices = paidInvoices
    .innerJoin('enrolments', 'enrolments.id', 'invoices.enrolmentId')
    .innerJoin('classes', 'classes.id', 'enrolments.classId')
    .where('classes.termId', '=', term.id);
  const anonymisedInvoices = paidInvoices
    .where('enrolmentId', 'is', null)
    .where('isCamp', '=', false)
    .where((eb) => eb.between('dueDate', term.startDate, term.endDate));
  const { collectedCents } = await database
    .selectFrom(termInvoices.unionAll(anonymisedInvoices).as('collected'))
    .select(sql<number>`coalesce(sum(net_cents), 0)`.as('collectedCents'))
    .executeTakeFirstOrThrow();
  return collectedCents;
}

export function getFailedPaymentTotals(database: Database) {
  return database
    .selectFrom('invoices')
    .leftJoin('enrolments', 'enrolments.id', 'invoices.enrolmentId')
    .select([
      sql<number>`count(*)`.as('count'),
      sql<number>`coalesce(sum(amount_cents), 0)`.as('amountCents'),
      sql<Date | null>`min(pending_until)`.as('firstDeadline'),
    ])
    .where('invoices.status', '=', 'failed')
    .executeTakeFirstOrThrow();
}

export function getRecordCounts(database: Database, now: Date, today: string) {
  const recentSince = addMilliseconds(now, -RECENT_PERIOD_MS);
  return database
    .selectFrom('settings')
    .select([
      sql<boolean>`school_name <> ''`.as('hasSettings'),
      sql<boolean>`exists (select from classes)`.as('hasClass'),
      sql<boolean>`exists (select from user_profiles where role = 'coach')`.as('hasCoach'),
      sql<number>`(select count(*) from terms where archived_at is null)`.as('terms'),
      sql<number>`(select count(*) from programs where archived_at is null)`.as('programs'),
      sql<number>`(
        select count(*) from user_profiles where role <> 'parent' and deactivated_at is null
      )`.as('staff'),
      sql<number>`(
        select count(*) from teams join competitions on competitions.id = competition_id
        where squad_name is not null and archived_at is null and end_date >= ${today}
      )`.as('teams'),
      sql<number>`(
        select count(*) from camps
        where end_date >= ${today} and not is_closed and cancelled_at is null and archived_at is null
      )`.as('openCamps'),
      sql<number>`(
        select count(*) from enrolments where created_at > ${recentSince} and status <> 'cancelled'
      )`.as('recentEnrolments'),
      sql<number>`(select count(*) from invoices where status = 'processing')`.as(
        'processingInvoices',
      ),
      sql<number>`(select count(*) from events where ends_at > ${now})`.as('upcomingEvents'),
      sql<number>`(select count(*) from venues where archived_at is null)`.as('venues'),
      sql<Date | null>`(select max(published_at) from news_posts)`.as('lastPostAt'),
    ])
    .executeTakeFirstOrThrow();
}
