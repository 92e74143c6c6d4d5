import { sql, type Expression } from 'kysely';
import type { Database } from '../../database/connection.ts';
import { containsWords, splitWords } from '../../database/search.ts';

type OfferingTable = 'classes' | 'camps';

const NAME_COLUMNS = { classes: 'classes.name', camps: 'camps.title' };

/** A record that `column` of an offering can refer to, and whose name contains `word`. */
interface Reference {
  word: string;
  column: 'programId' | 'levelId' | 'coachId';
  id: string;
}

function selectReferences(table: OfferingTable, word: string) {
  const hasWord = containsWords(sql`name`, word);
  return sql`
    select ${word} as word, 'programId' as "column", id from programs where ${hasWord}
    union all
    select ${word}, 'levelId', id from levels where ${table === 'classes'} and ${hasWord}
    union all
    select ${word}, 'coachId', id from user_profiles
    where role <> 'parent' and ${containsWords(sql`full_name`, word)}`;
}

/**
 * True if each word of `search` is in the name of the offering, its program, level or coach.
 * The IDs are looked up first, because a condition on joined names can use no index.
 */
export async function createSearchCondition(
  database: Database,
  table: OfferingTable,
  search: string,
): Promise<Expression<boolean>> {
  const words = splitWords(search);
  const selects = words.map((word) => selectReferences(table, word));
  const { rows } = await sql<Reference>`${sql.join(selects, sql` union all `)}`.execute(database);
  const conditions = words.map((word) => {
    const referenceConditions = rows
      .filter((row) => row.word === word)
      .map(({ column, id }) => sql`${sql.ref(`${table}.${column}`)} = ${id}`);
    const nameCondition = containsWords(sql.ref(NAME_COLUMNS[table]), word);
    return sql`(${sql.join([nameCondition, ...referenceConditions], sql` or `)})`;
  });
  return sql<boolean>`(${sql.join(conditions, sql` and `)})`;
}
