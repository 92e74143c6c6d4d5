import { sql, type Expression } from 'kysely';

/** True for the rows of `enrolments` whose child is on the roster on `date`. */
export function isOnRoster(date: string | Expression<string>) {
  return sql<boolean>`(
    enrolments.start_date <= ${date} and (enrolments.end_date is null or enrolments.end_date > ${date})
  )`;
}
