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

export function getFailedPaymentTotals(database: Database) {
  const firstDeadline = sql<Date | null>`(
    select pending_until from enrolments
    where pending_until is not null
      and (select bool_or(status = 'failed') from invoices where enrolment_id = enrolments.id)
    order by pending_until limit 1
  )`;
  return database
    .selectFrom('invoices')
    .select([
      sql<number>`count(*)`.as('count'),
      sql<number>`coalesce(sum(amount_cents), 0)`.as('amountCents'),
      firstDeadline.as('firstDeadline'),
    ])
    .where('status', '=', 'failed')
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
