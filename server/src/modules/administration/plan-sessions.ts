import type { Context } from '../../context.ts';
import { requireFound } from '../../http/problem.ts';
import { listWeeklyDates } from '../../time/dates.ts';
import { hasSessionStarted } from '../enrolments/offering.ts';
import { findClass } from './class-queries.ts';
import type { SessionPreviewQuery } from './class-schemas.ts';
import { hasAnyEnrolment } from './offering-queries.ts';
import { administrationProblems } from './problems.ts';
import { listClassSessions } from './session-queries.ts';
import { listSessionDates, type TermCalendar } from './term-calendar.ts';
import { findTerm } from './term-queries.ts';

export function assertHasSessionDates(dates: string[], className: string): void {
  if (dates.length > 0) return;
  const detail = 'the term has no open date on weekday';
  throw administrationProblems.createForField('weekday', 'class_without_sessions', detail, {
    className,
  });
}

/**
 * The session dates that a class has once it is saved in `term` on `weekday`. When the weekday of
 * a class with enrolments changes, its started and marked sessions stay as they are.
 */
export async function planSessionDates(
  context: Context,
  term: TermCalendar & { id: string },
  weekday: number,
  savedClass?: { id: string; termId: string; weekday: number; startTime: string },
): Promise<string[]> {
  const { database } = context;
  const termDates = listSessionDates(term, weekday);
  if (savedClass?.termId !== term.id) return termDates;

  const sessions = await listClassSessions(database, savedClass.id);
  if (savedClass.weekday === weekday) return sessions.map((session) => session.sessionDate);
  if (!(await hasAnyEnrolment(database, { classId: savedClass.id }))) return termDates;

  const keptDates = sessions
    .filter(
      (session) => hasSessionStarted(context, savedClass, session.sessionDate) || session.isMarked,
    )
    .map((session) => session.sessionDate);
  const comingDates = termDates.filter((date) => !hasSessionStarted(context, savedClass, date));
  return [...new Set([...keptDates, ...comingDates])].sort();
}

/** The planned dates, with the closures and cancelled sessions among them shown as skipped. */
export async function previewSessions(context: Context, query: SessionPreviewQuery) {
  const { database } = context;
  const { termId, weekday, classId } = query;
  const term = requireFound(await findTerm(database, termId), 'term');
  const savedClass = classId
    ? requireFound(await findClass(database, classId), 'class')
    : undefined;
  const savedSessions = classId ? await listClassSessions(database, classId) : [];

  const plannedDates = await planSessionDates(context, term, weekday, savedClass);
  const cancelledDates = savedSessions
    .filter((session) => session.cancelledAt)
    .map((session) => session.sessionDate);
  const closureDates = listWeeklyDates(term.startDate, term.endDate, weekday).filter((date) =>
    term.closureDates.includes(date),
  );
  const dates = [...new Set([...plannedDates, ...closureDates])].sort().map((date) => ({
    date,
    isSkipped: !plannedDates.includes(date) || cancelledDates.includes(date),
  }));
  return { dates, sessionCount: dates.filter(({ isSkipped }) => !isSkipped).length };
}
