import { sql, type Expression } from 'kysely';
import type { Database } from '../../database/connection.ts';
import { HELD_STATUSES } from '../../database/enrolment-statuses.ts';
import { requireFound } from '../../http/problem.ts';
import type { Offering, OfferingReference, OfferingState, ScheduledOffering } from './offering.ts';

/** The class or camp as a JSON object; null if neither ID matches. */
function selectOffering(classId: Expression<unknown>, campId: Expression<unknown>) {
  return sql<Offering>`(select to_json(offering) from (
    select classes.id, 'class' as kind, classes.name, discipline, is_taxable, term_id,
      terms.name as period_name, terms.start_date, terms.end_date, weekday,
      to_char(start_time, 'HH24:MI') as start_time,
      to_char(start_time + duration_min * interval '1 minute', 'HH24:MI') as end_time,
      duration_min, (select full_name from user_profiles where id = coach_id) as coach_name,
      capacity, price_per_session_cents as unit_price_cents, min_age, max_age, is_closed,
      coalesce(cancelled_at, classes.archived_at) is not null as is_withdrawn
    from classes
    join terms on terms.id = term_id
    join programs on programs.id = program_id
    where classes.id = ${classId}
    union all
    select camps.id, 'camp', title, discipline, is_taxable, null,
      'Holiday camps, ' || to_char(start_date, 'YYYY'), start_date, end_date, null,
      to_char(start_time, 'HH24:MI'), to_char(end_time, 'HH24:MI'),
      extract(epoch from end_time - start_time)::integer / 60,
      (select full_name from user_profiles where id = coach_id),
      capacity, price_cents, min_age, max_age, is_closed,
      coalesce(cancelled_at, camps.archived_at) is not null
    from camps
    join programs on programs.id = program_id
    where camps.id = ${campId}
  ) as offering)`;
}

/** For a query whose `from` has the enrolments table. */
export const enrolmentOffering = selectOffering(
  sql.ref('enrolments.classId'),
  sql.ref('enrolments.campId'),
).as('offering');

/** The condition that a row of enrolments belongs to the class or camp. */
export function matchOffering({ classId, campId }: OfferingReference) {
  return classId ? sql<boolean>`class_id = ${classId}` : sql<boolean>`camp_id = ${campId}`;
}

function selectClassDates(classId: Expression<unknown>) {
  return sql<string[]>`array(
    select session_date from class_sessions
    where class_id = ${classId} and cancelled_at is null order by session_date)`;
}

function selectSessionDates({ classId, campId }: OfferingReference) {
  if (classId) return selectClassDates(sql.val(classId));
  return sql<string[]>`array(
    select start_date + generate_series(0, end_date - start_date) from camps where id = ${campId})`;
}

/** Throws `not_found` for an unknown class or camp. */
export async function getOffering(
  database: Database,
  reference: OfferingReference,
): Promise<OfferingState> {
  const { classId = null, campId = null } = reference;
  const { offering, ...state } = await database
    .selectFrom('enrolments')
    .select([
      selectOffering(sql.val(classId), sql.val(campId)).as('offering'),
      selectSessionDates(reference).as('sessionDates'),
      sql<number>`count(*) filter (where status = any(${HELD_STATUSES}))`.as('heldCount'),
      sql<number>`count(*) filter (where status = 'waitlisted')`.as('waitlistCount'),
    ])
    .where(matchOffering(reference))
    .executeTakeFirstOrThrow();
  return { ...requireFound(offering, classId ? 'class' : 'camp'), ...state };
}

export async function listScheduledClasses(
  database: Database,
  classIds: string[],
): Promise<ScheduledOffering[]> {
  const classId = sql.ref('listed.id');
  const rows = await database
    .selectFrom('classes as listed')
    .select(selectOffering(classId, sql.lit(null)).as('offering'))
    .select(selectClassDates(classId).as('sessionDates'))
    .where('listed.id', '=', sql<string>`any(${classIds}::uuid[])`)
    .execute();
  return rows.map(({ offering, sessionDates }) => ({ ...offering, sessionDates }));
}

/**
 * Takes the lock that every change to the held capacity or the waitlist needs. Read the offering
 * in a later statement: this one's snapshot predates the wait.
 */
export async function lockOffering(database: Database, reference: OfferingReference) {
  await database
    .selectFrom(reference.classId ? 'classes' : 'camps')
    .select('id')
    .where('id', '=', reference.classId ?? reference.campId ?? null)
    .forNoKeyUpdate()
    .execute();
}

/** Locks in ID order, so that two transactions with the same offerings cannot deadlock. */
export async function lockOfferings(database: Database, references: OfferingReference[]) {
  const getId = ({ classId, campId }: OfferingReference) => `${classId ?? campId}`;
  for (const reference of references.toSorted((a, b) => getId(a).localeCompare(getId(b)))) {
    await lockOffering(database, reference);
  }
}
