import type { Insertable } from 'kysely';
import type { Database } from '../../src/database/connection.ts';
import type { DB } from '../../src/database/tables.generated.ts';

export type NewRow<Table extends keyof DB> = Insertable<DB[Table]>;

/** Keeps an insert below PostgreSQL's limit of 65,535 parameters. */
const BATCH_SIZE = 2000;

export async function insertRows<Table extends keyof DB>(
  database: Database,
  table: Table,
  rows: NewRow<Table>[],
): Promise<void> {
  for (let offset = 0; offset < rows.length; offset += BATCH_SIZE) {
    const batch = rows.slice(offset, offset + BATCH_SIZE);
    await database
      .insertInto(table)
      .values(batch as never)
      .execute();
  }
}
