import { sql } from 'kysely';

/**
 * For an UPDATE: `now` if any column of `newValues` changes in more than letter case, or else the
 * stored `timeColumn`.
 */
export function getChangeTime(timeColumn: string, newValues: Record<string, string>, now: Date) {
  const changes = Object.entries(newValues).map(
    ([column, value]) => sql`lower(${sql.ref(column)}) <> lower(${value})`,
  );
  return sql<Date | null>`
    case when ${sql.join(changes, sql` or `)} then ${now} else ${sql.ref(timeColumn)} end`;
}
