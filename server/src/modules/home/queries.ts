import { sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { UserContext } from '../../context.ts';
import type { Database } from '../../database/connection.ts';
import { LIVE_STATUSES } from '../../database/enrolment-statuses.ts';
import { getVenueTime } from '../../time/venue-time.ts';
import type { NextClass } from './schemas.ts';

export async function listChildNames(database: Database, parentId: string): Promise<string[]> {
  const children = await database
    .selectFrom('children')
    .select('firstName')
    .where('parentId', '=', parentId)
    .orderBy('dob')
    .execute();
  return children.map((child) => child.firstName);
}

export type LiveEnrolment = Awaited<ReturnType<typeof listLiveEnrolments>>[number];

/** The family's active, pending and waitlisted enrolments, nearest deadline first. */
export function listLiveEnrolments(database: Database, parentId: string) {
  return database
    .selectFrom('children')
    .innerJoin('enrolments', 'enrolments.childId', 'children.id')
    .leftJoin('classes', 'classes.id', 'enrolments.classId')
    .leftJoin('camps', 'camps.id', 'enrolments.campId')
    .innerJoin('programs', (join) =>
      join.on((eb) =>
        eb('programs.id', '=', eb.fn.coalesce('classes.programId', 'camps.programId')),
      ),
    )
    .select(['enrolments.id as enrolmentId', 'firstName as childName', 'discipline'])
    .select(['pendingReason', 'pendingUntil', 'waitlistPos'])
    .select((eb) => [
      eb.fn.coalesce('classes.name', 'camps.title').$notNull().as('offeringName'),
      eb('enrolments.campId', 'is not', null).$castTo<boolean>().as('isCamp'),
      jsonObjectFrom(
        eb
          .selectFrom('invoices')
          .select(['invoices.id', 'invoices.status', 'amountCents'])
          .whereRef('invoices.enrolmentId', '=', 'enrolments.id')
          .orderBy('number', 'desc')
          .limit(1),
      ).as('invoice'),
    ])
    .where('children.parentId', '=', parentId)
    .where('enrolments.status', 'in', LIVE_STATUSES)
    .orderBy('pendingUntil')
    .orderBy('enrolments.createdAt')
    .execute();
}

/** Each child's next class session or camp day that has not ended, skipping reported absences. */
export async function listNextClasses({ database, user, now, today, timeZone }: UserContext) {
  const time = getVenueTime(now, timeZone);
  const { rows } = await sql<NextClass>`
    select next_class.*, first_name as child_name
    from children, lateral (
      select enrolments.id as enrolment_id, offering_name, discipline,
        camp_id is not null as is_camp, date, start_time
      from enrolments, lateral (
        select name as offering_name, program_id, session_date as date, start_time
        from classes join class_sessions on class_sessions.class_id = classes.id
        where classes.id = enrolments.class_id
          and class_sessions.cancelled_at is null
          and session_date >= greatest(${today}::date, enrolments.start_date)
          and session_date + start_time + make_interval(mins => duration_min)
            > ${today}::date + ${time}::time
          and not exists (
            select from absence_reports
            where session_id = class_sessions.id and child_id = children.id
          )
        union all
        select title, program_id, camp_date, start_time
        from camps, lateral (
          select greatest(camps.start_date, ${today}::date + (end_time <= ${time}::time)::int)
        ) as camp_dates (camp_date)
        where camps.id = enrolments.camp_id and camp_date <= camps.end_date
      ) as occurrences
      join programs on programs.id = occurrences.program_id
      where child_id = children.id
        and status in ('active', 'pending_payment') and enrolments.start_date is not null
      order by date, start_time
      limit 1
    ) as next_class
    where parent_id = ${user.id}
    order by date, start_time, dob`.execute(database);
  return rows;
}
