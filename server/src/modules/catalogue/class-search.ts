import { sql, type Expression } from 'kysely';
import type { Database } from '../../database/connection.ts';
import { containsWords } from '../../database/search.ts';

/** Must equal the expression of the trigram index in migrations/0012_name_search.sql. */
const NAME_AND_DAY = sql`(classes.name || ' ' || (array[
  'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'
])[classes.weekday])`;

interface ClassSearch {
  /** Selects the terms that end on or after this date. */
  fromDate: string;
  /** On the columns of `classes`. */
  condition: Expression<boolean>;
  search: string;
  limit: number;
}

/** The first `limit` classes that are neither cancelled nor archived, by term and name. */
export function searchClasses(
  database: Database,
  { fromDate, condition, search, limit }: ClassSearch,
) {
  // The limit for each term lets the index on (term_id, name) end the scan early.
  const firstClasses = database
    .selectFrom('classes')
    .select(['id', 'name', 'weekday', 'startTime'])
    .where('termId', '=', sql.ref<string>('terms.id'))
    .where('cancelledAt', 'is', null)
    .where('archivedAt', 'is', null)
    .where(condition)
    .$if(search !== '', (query) => query.where(containsWords(NAME_AND_DAY, search)))
    .orderBy('name')
    .orderBy('weekday')
    .orderBy('startTime')
    .limit(limit);
  return database
    .selectFrom('terms')
    .crossJoinLateral(firstClasses.as('classes'))
    .selectAll('classes')
    .select('terms.name as termName')
    .where('endDate', '>=', fromDate)
    .orderBy('startDate')
    .orderBy('classes.name')
    .orderBy('weekday')
    .orderBy('startTime')
    .limit(limit);
}
