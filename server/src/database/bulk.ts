import { sql, type Selectable } from 'kysely';
import type { Database } from './connection.ts';
import type { DB } from './tables.generated.ts';

// Each of these binds one parameter, so it works for any number of rows, including none.

/** The right side of `where(column, '=', ...)` that matches each of `ids`. */
export function matchAnyId(ids: string[]) {
  return sql<string>`any(${ids}::uuid[])`;
}

function toSnakeCase(name: string): string {
  return name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

/** Writes `columns` of each of `rows` in one statement. The caller has locked the rows. */
export async function updateRows<
  Table extends keyof DB,
  Column extends keyof Selectable<DB[Table]> & string,
>(
  database: Database,
  table: Table,
  columns: readonly Column[],
  rows: ({ id: string } & Pick<Selectable<DB[Table]>, NoInfer<Column>>)[],
): Promise<void> {
  if (rows.length === 0) return;
  const records = rows.map((row) => ({
    id: row.id,
    ...Object.fromEntries(columns.map((column) => [toSnakeCase(column), row[column]])),
  }));
  const assignments = columns.map((column) => sql`${sql.ref(column)} = source.${sql.ref(column)}`);
  await sql`
    update ${sql.table(table)} as target set ${sql.join(assignments)}
    from json_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(records)}::json) as source
    where target.id = source.id`.execute(database);
}
