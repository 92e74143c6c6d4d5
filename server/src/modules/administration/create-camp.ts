import { runInTransaction, type Context } from '../../context.ts';
import { insertCamp } from './camp-queries.ts';
import type { CampInput } from './camp-schemas.ts';
import { validateReferences } from './validate-references.ts';

export function createCamp(context: Context, input: CampInput) {
  return runInTransaction(context, async ({ database }) => {
    await validateReferences(database, input);
    return insertCamp(database, input);
  });
}
