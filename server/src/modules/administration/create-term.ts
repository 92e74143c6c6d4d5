import { runInTransaction, type Context } from '../../context.ts';
import type { Database } from '../../database/connection.ts';
import { administrationProblems } from './problems.ts';
import { findTermByName, insertTerm, replaceClosureDates } from './term-queries.ts';
import type { TermInput } from './term-schemas.ts';

/** Invoices and pickers identify a term by its name alone. */
export async function assertUnusedTermName(database: Database, name: string, termId?: string) {
  const existingTerm = await findTermByName(database, name);
  if (existingTerm && existingTerm.id !== termId) {
    throw administrationProblems.createForField(
      'name',
      'term_name_taken',
      'another term has this name',
    );
  }
}

export function createTerm(context: Context, { closureDates, ...columns }: TermInput) {
  return runInTransaction(context, async ({ database }) => {
    await assertUnusedTermName(database, columns.name);
    const term = await insertTerm(database, columns);
    await replaceClosureDates(database, term.id, closureDates);
    return term;
  });
}
