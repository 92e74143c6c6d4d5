import moment from 'moment-timezone';
import { listWeeklyDates } from '../../time/dates.ts';

export interface TermCalendar {
  startDate: string;
  endDate: string;
  closureDates: string[];
}

export function listSessionDates(term: TermCalendar, weekday: number): string[] {
  const dates = listWeeklyDates(term.startDate, term.endDate, weekday);
  return dates.filter((date) => !term.closureDates.includes(date));
}

/** Weeks run from Monday to Sunday, as schools count them. Week 1 contains `startDate`. */
export function getWeekNumber(startDate: string, date: string): number {
  return moment.utc(date).diff(moment.utc(startDate).startOf('isoWeek'), 'weeks') + 1;
}
