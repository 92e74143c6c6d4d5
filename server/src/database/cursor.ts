import { sql, type RawBuilder } from 'kysely';

interface SortOrder {
  /** The table whose row `cursor` names. */
  table: string;
  /** The comma-separated expressions of the ORDER BY. Together they are unique. */
  key: RawBuilder<unknown>;
  direction: 'asc' | 'desc';
}

/** True for the rows that follow the row with the ID `cursor`, and for every row without a cursor. */
export function isAfterCursor(cursor: string | undefined, { table, key, direction }: SortOrder) {
  if (cursor === undefined) return sql<boolean>`true`;
  const operator = direction === 'asc' ? sql`>` : sql`<`;
  return sql<boolean>`(${key}) ${operator} (select ${key} from ${sql.table(table)} where id = ${cursor})`;
}
