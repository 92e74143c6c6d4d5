import { randomUUID } from 'node:crypto';
import { runInTransaction, type Context } from '../../context.ts';
import { insertClass } from './class-queries.ts';
import type { NewClass } from './class-schemas.ts';
import { assertHasSessionDates } from './plan-sessions.ts';
import { insertSessions } from './session-queries.ts';
import { listSessionDates } from './term-calendar.ts';
import { findTerm } from './term-queries.ts';
import { updateClass } from './update-class.ts';
import { requireReference, validateReferences } from './validate-references.ts';

/** A repeat of `id` edits the class. */
export async function createClass(context: Context, { id = randomUUID(), ...input }: NewClass) {
  const newClass = await runInTransaction(context, async ({ database }) => {
    await validateReferences(database, input);
    const term = requireReference(await findTerm(database, input.termId), 'termId');
    const dates = listSessionDates(term, input.weekday);
    assertHasSessionDates(dates, input.name);

    if (!(await insertClass(database, { ...input, id }))) return undefined;
    const sessions = dates.map((sessionDate) => ({ classId: id, sessionDate }));
    await insertSessions(database, sessions);
    return { id };
  });
  return newClass ?? updateClass(context, id, input);
}
