import { randomUUID } from 'node:crypto';
import { runInTransaction, type Context } from '../../context.ts';
import { insertCamp } from './camp-queries.ts';
import type { NewCamp } from './camp-schemas.ts';
import { updateCamp } from './update-camp.ts';
import { validateReferences } from './validate-references.ts';

/** A repeat of `id` edits the camp. */
export async function createCamp(context: Context, { id = randomUUID(), ...input }: NewCamp) {
  const newCamp = await runInTransaction(context, async ({ database }) => {
    await validateReferences(database, input);
    return insertCamp(database, { ...input, id });
  });
  return newCamp ?? updateCamp(context, id, input);
}
