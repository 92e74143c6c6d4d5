import { expressionBuilder, sql, type Expression } from 'kysely';
import { matchAnyId } from '../../database/bulk.ts';
import type { Database } from '../../database/connection.ts';
import { selectEnrolmentCounts } from '../../database/enrolment-counts.ts';
import type { DB } from '../../database/tables.generated.ts';
import { requireFound } from '../../http/problem.ts';
import type { Offering, OfferingReference, OfferingState } from './offering.ts';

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

const OFFERING_TABLES = [
  { table: 'classes', column: 'classId' },
  { table: 'camps', column: 'campId' },
] as const;

/** The IDs in `references` for each table that has any: classes first, then camps. */
function groupIdsByTable(references: OfferingReference[]) {
  return OFFERING_TABLES.map(({ table, column }) => ({
    table,
    column,
    ids: [...new Set(references.flatMap((reference) => reference[column] ?? []))],
  })).filter(({ ids }) => ids.length > 0);
}

/** The condition that a row of enrolments belongs to one of the classes or camps. */
export function matchOfferings(references: OfferingReference[]) {
  const eb = expressionBuilder<DB, 'enrolments'>();
  return eb.or(
    groupIdsByTable(references).map(({ column, ids }) => eb(column, '=', matchAnyId(ids))),
  );
}

const LISTED_ID = sql.ref('listed.id');

/** Selections for a query whose `from` has the table under the alias `listed`. */
const SCHEDULE_SELECTIONS = {
  classes: [
    selectOffering(LISTED_ID, sql.lit(null)).as('offering'),
    sql<string[]>`array(
      select session_date from class_sessions
      where class_id = listed.id and cancelled_at is null order by session_date
    )`.as('sessionDates'),
  ],
  camps: [
    selectOffering(sql.lit(null), LISTED_ID).as('offering'),
    sql<string[]>`array(select start_date + generate_series(0, end_date - start_date))`.as(
      'sessionDates',
    ),
  ],
};

/** Each known class or camp once. */
export async function listOfferings(
  database: Database,
  references: OfferingReference[],
): Promise<OfferingState[]> {
  const offerings = [];
  for (const { table, column, ids } of groupIdsByTable(references)) {
    const rows = await database
      .selectFrom(sql<{ id: string }>`${sql.table(table)}`.as('listed'))
      .select(SCHEDULE_SELECTIONS[table])
      .select(selectEnrolmentCounts(column, 'listed.id'))
      .where('listed.id', '=', matchAnyId(ids))
      .execute();
    offerings.push(...rows.map(({ offering, ...state }) => ({ ...offering, ...state })));
  }
  return offerings;
}

/** Throws `not_found` for an unknown class or camp. */
export async function getOffering(database: Database, reference: OfferingReference) {
  const [offering] = await listOfferings(database, [reference]);
  return requireFound(offering, reference.classId ? 'class' : 'camp');
}

/**
 * Takes the lock that every change to the held capacity or the waitlist needs, in an order that
 * cannot deadlock. Read the offerings in a later statement: this one's snapshot predates the wait.
 */
export async function lockOfferings(database: Database, references: OfferingReference[]) {
  for (const { table, ids } of groupIdsByTable(references)) {
    await database
      .selectFrom(table)
      .select('id')
      .where('id', '=', matchAnyId(ids))
      .orderBy('id')
      .forNoKeyUpdate()
      .execute();
  }
}
