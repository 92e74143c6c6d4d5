import moment from 'moment-timezone';

// Every date parameter and result in this file is a YYYY-MM-DD string.

export function addDays(date: string, dayCount: number): string {
  return moment.utc(date).add(dayCount, 'days').format('YYYY-MM-DD');
}

/** 1 is Monday and 7 is Sunday. */
export function getWeekday(date: string): number {
  return moment.utc(date).isoWeekday();
}

/** The dates from `startDate` to `endDate`, both inclusive, that fall on `weekday`. */
export function listWeeklyDates(startDate: string, endDate: string, weekday: number): string[] {
  const firstDate = addDays(startDate, (weekday - getWeekday(startDate) + 7) % 7);
  const dates = [];
  for (let date = firstDate; date <= endDate; date = addDays(date, 7)) dates.push(date);
  return dates;
}

/** Whole years on `date`. Comparing MM-DD puts a 29 February birthday on 1 March in other years. */
export function getAge(dob: string, date: string): number {
  const yearDifference = Number(date.slice(0, 4)) - Number(dob.slice(0, 4));
  return date.slice(5) < dob.slice(5) ? yearDifference - 1 : yearDifference;
}
