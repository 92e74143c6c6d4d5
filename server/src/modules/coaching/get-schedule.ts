import type { UserContext } from '../../context.ts';
import { createPage } from '../../http/pagination.ts';
import { addDays, getWeekday } from '../../time/dates.ts';
import { findNextSessionDate, listCamps, listDays, listSessions } from './schedule-queries.ts';
import type { ScheduleQuery } from './schemas.ts';

/** Monday to Sunday. */
function listWeekDates(date: string): string[] {
  const monday = addDays(date, 1 - getWeekday(date));
  return Array.from({ length: 7 }, (_, dayIndex) => addDays(monday, dayIndex));
}

export async function getSchedule({ database, user, today }: UserContext, query: ScheduleQuery) {
  const date = query.date ?? today;
  const coachId = query.scope === 'all' && user.role === 'admin' ? null : user.id;
  const [rows, week, nextSessionDate, camps] = await Promise.all([
    listSessions(database, coachId, date, query),
    listDays(database, coachId, listWeekDates(date)),
    findNextSessionDate(database, coachId, date),
    listCamps(database, coachId, date),
  ]);
  const sessions = rows.map((row) => ({
    ...row,
    hasSubstitute: row.substituteCoachId !== null,
    isTakenByUser: (row.substituteCoachId ?? row.coachId) === user.id,
    isCancelled: row.cancelledAt !== null,
  }));
  return { ...createPage(sessions, query.limit), date, week, nextSessionDate, camps };
}
