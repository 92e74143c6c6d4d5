import { sql, type Insertable, type Updateable } from 'kysely';
import type { Database } from '../../database/connection.ts';
import type { DB } from '../../database/tables.generated.ts';
import { selectTermTotals } from './term-totals.ts';

const closureDates = sql<string[]>`array(
  select closure_date from term_closures where term_id = terms.id order by closure_date
)`.as('closureDates');

export function listTermRows(database: Database) {
  return database
    .selectFrom('terms')
    .crossJoinLateral(selectTermTotals(database, sql.ref('terms.id')).as('totals'))
    .selectAll('terms')
    .select([closureDates, 'classCount'])
    .orderBy('startDate', 'desc')
    .execute();
}

export function findTerm(database: Database, termId: string) {
  return database
    .selectFrom('terms')
    .selectAll()
    .select(closureDates)
    .where('id', '=', termId)
    .executeTakeFirst();
}

/** Lock a term before any of its classes. */
export async function lockTerm(database: Database, termId: string) {
  await database.selectFrom('terms').where('id', '=', termId).forNoKeyUpdate().execute();
  // A separate statement sees the closures that the previous holder of the lock committed.
  return findTerm(database, termId);
}

export function findTermByName(database: Database, name: string) {
  return database
    .selectFrom('terms')
    .select('id')
    .where(sql`lower(name)`, '=', sql`lower(${name})`)
    .executeTakeFirst();
}

export function insertTerm(database: Database, values: Insertable<DB['terms']>) {
  return database.insertInto('terms').values(values).returning('id').executeTakeFirstOrThrow();
}

export async function updateTermRow(
  database: Database,
  termId: string,
  values: Updateable<DB['terms']>,
) {
  await database.updateTable('terms').set(values).where('id', '=', termId).execute();
}

export async function replaceClosureDates(database: Database, termId: string, dates: string[]) {
  await database.deleteFrom('termClosures').where('termId', '=', termId).execute();
  if (dates.length === 0) return;
  const rows = [...new Set(dates)].map((closureDate) => ({ termId, closureDate }));
  await database.insertInto('termClosures').values(rows).execute();
}

/** Locks the term's classes that are not cancelled, in ID order. */
export function lockTermClasses(database: Database, termId: string) {
  return database
    .selectFrom('classes')
    .select(['id', 'name', 'weekday', 'archivedAt'])
    .where('termId', '=', termId)
    .where('cancelledAt', 'is', null)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}
