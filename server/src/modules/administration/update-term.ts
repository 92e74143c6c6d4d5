import { runInTransaction, type Context } from '../../context.ts';
import { requireFound } from '../../http/problem.ts';
import { offerFreeCapacity } from '../enrolments/offer-free-capacity.ts';
import { repriceClassInvoices } from '../enrolments/reprice-class-invoices.ts';
import { notifyTermDateChanges } from './change-notifications.ts';
import { findClassWithoutSessions } from './class-queries.ts';
import { assertUnusedTermName } from './create-term.ts';
import { assertEndNotMovedIntoPast } from './offering-guards.ts';
import { administrationProblems } from './problems.ts';
import { deleteUnmarkedSessions, insertSessions, type SessionKey } from './session-queries.ts';
import { listSessionDates, type TermCalendar } from './term-calendar.ts';
import { lockTerm, lockTermClasses, replaceClosureDates, updateTermRow } from './term-queries.ts';
import type { TermInput } from './term-schemas.ts';

/** The sessions that `calendar` gives the classes and `otherCalendar` does not. */
function listExtraSessions(
  classes: { id: string; weekday: number }[],
  calendar: TermCalendar,
  otherCalendar: TermCalendar,
): SessionKey[] {
  const weekdays = new Set(classes.map((classRow) => classRow.weekday));
  return [...weekdays].flatMap((weekday) => {
    const otherDates = listSessionDates(otherCalendar, weekday);
    const dates = listSessionDates(calendar, weekday).filter((date) => !otherDates.includes(date));
    return classes
      .filter((classRow) => classRow.weekday === weekday)
      .flatMap(({ id }) => dates.map((sessionDate) => ({ classId: id, sessionDate })));
  });
}

async function assertSessionInEveryClass({ database }: Context, termId: string) {
  const emptyClass = await findClassWithoutSessions(database, termId);
  if (!emptyClass) return;
  const detail = 'the dates leave a class of the term with no session';
  throw administrationProblems.createForField('endDate', 'class_without_sessions', detail, {
    className: emptyClass.name,
  });
}

/** Applies only the difference between the calendars, so other sessions keep their state. */
export function updateTerm(context: Context, termId: string, input: TermInput) {
  return runInTransaction(context, async (context) => {
    const { database } = context;
    const { closureDates, ...columns } = input;
    const savedTerm = requireFound(await lockTerm(database, termId), 'term');
    if (input.name !== savedTerm.name) await assertUnusedTermName(database, input.name, termId);
    const classes = await lockTermClasses(database, termId);
    if (classes.length > 0) {
      assertEndNotMovedIntoPast(context.today, savedTerm.endDate, input.endDate);
    }

    await updateTermRow(database, termId, columns);
    await replaceClosureDates(database, termId, closureDates);
    const addedSessions = await insertSessions(
      database,
      listExtraSessions(classes, input, savedTerm),
    );
    const { removedSessions, keptCount } = await deleteUnmarkedSessions(
      database,
      listExtraSessions(classes, savedTerm, input),
    );
    await assertSessionInEveryClass(context, termId);

    await repriceClassInvoices(
      context,
      classes.map(({ id }) => id),
    );
    // An added session reopens a class whose last session had passed.
    await offerFreeCapacity(context, addedSessions);
    const removedScheduledSessions = removedSessions.filter((session) => !session.cancelledAt);
    await notifyTermDateChanges(context, addedSessions, removedScheduledSessions);
    return {
      id: termId,
      addedSessionCount: addedSessions.length,
      removedSessionCount: removedSessions.length,
      keptSessionCount: keptCount,
    };
  });
}
