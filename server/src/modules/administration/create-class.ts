import { runInTransaction, type Context } from '../../context.ts';
import { insertClass } from './class-queries.ts';
import type { ClassInput } from './class-schemas.ts';
import { administrationProblems } from './problems.ts';
import { insertSessions } from './session-queries.ts';
import { listSessionDates } from './term-calendar.ts';
import { findTerm } from './term-queries.ts';
import { requireReference, validateReferences } from './validate-references.ts';

export function assertHasSessionDates(dates: string[], className: string): void {
  if (dates.length > 0) return;
  const detail = 'the term has no open date on weekday';
  throw administrationProblems.createForField('weekday', 'class_without_sessions', detail, {
    className,
  });
}

export function createClass(context: Context, input: ClassInput) {
  return runInTransaction(context, async ({ database }) => {
    await validateReferences(database, input);
    const term = requireReference(await findTerm(database, input.termId), 'termId');
    const dates = listSessionDates(term, input.weekday);
    assertHasSessionDates(dates, input.name);

    const { id } = await insertClass(database, input);
    const sessions = dates.map((sessionDate) => ({ classId: id, sessionDate }));
    await insertSessions(database, sessions);
    return { id };
  });
}
