import { sql, type Expression } from 'kysely';
import type { Database } from '../../database/connection.ts';
import type { Scan } from '../../jobs/task.ts';

const TOTAL_COLUMNS = [
  'classCount',
  'capacity',
  'enrolledCount',
  'waitingCount',
  'heldCount',
  'collectedCents',
] as const;

const TOTAL_SUMS = TOTAL_COLUMNS.map((column) =>
  sql<number>`coalesce(sum(${sql.ref(column)}), 0)::bigint`.as(column),
);

/** Selects one row. Triggers keep the table exact; see migrations/0013_term_totals.sql. */
export function selectTermTotals(database: Database, termId: string | Expression<string>) {
  return database.selectFrom('termTotals').select(TOTAL_SUMS).where('termId', '=', termId);
}

/** Replaces the rows of each term with their sum. One statement, so no reader sees a partial total. */
export async function mergeTermTotals(database: Database): Promise<void> {
  const unmergedTermIds = database
    .selectFrom('termTotals')
    .select('termId')
    .groupBy('termId')
    .having((eb) => eb.fn.countAll(), '>', 1)
    // Two instances could lock the same rows in different orders, so only one of them merges.
    .where(sql<boolean>`(select pg_try_advisory_xact_lock(hashtext('merge_term_totals')))`);
  await database
    .with('deleted', (query) =>
      query.deleteFrom('termTotals').where('termId', 'in', unmergedTermIds).returningAll(),
    )
    .insertInto('termTotals')
    .columns(['termId', ...TOTAL_COLUMNS])
    .expression((eb) =>
      eb.selectFrom('deleted').select('termId').select(TOTAL_SUMS).groupBy('termId'),
    )
    .execute();
}

export const mergeTermTotalsScan: Scan = {
  name: 'merge_term_totals',
  run: ({ database }) => mergeTermTotals(database),
};
