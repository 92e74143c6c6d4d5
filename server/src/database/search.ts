import { sql, type Expression } from 'kysely';

/** Escapes LIKE's wildcards. An apostrophe matches any character, since phones type a curly one. */
function toLikePattern(word: string): string {
  return `%${word.replace(/[\\%_]/g, '\\$&').replace(/['‘’]/g, '_')}%`;
}

export function splitWords(search: string): string[] {
  return [...new Set(search.split(/\s+/))];
}

/** True if `text` contains every word of `search`, in any order and case. */
export function containsWords(text: Expression<unknown>, search: string) {
  const conditions = splitWords(search).map((word) => sql`${text} ilike ${toLikePattern(word)}`);
  return sql<boolean>`(${sql.join(conditions, sql` and `)})`;
}
