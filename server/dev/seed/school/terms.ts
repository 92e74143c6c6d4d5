import { randomUUID } from 'node:crypto';
import type { Context } from '../../../src/context.ts';
import { addDays, getWeekday } from '../../../src/time/dates.ts';
import { insertRows } from '../insert-rows.ts';

export const PAST_TERM_COUNT = 11;

const TERM_WEEK_COUNT = 10;
const HOLIDAY_WEEK_COUNT = 3;
const ELAPSED_WEEK_COUNT = 3;
/** MM-DD of the public holidays that have a fixed date. */
const PUBLIC_HOLIDAYS = ['01-01', '01-26', '04-25', '12-25', '12-26'];

export interface TermDates {
  startDate: string;
  endDate: string;
}

export interface SeedTerm extends TermDates {
  id: string;
  offset: number;
  name: string;
  closureDates: string[];
}

/** `termOffset` is 0 for the current term, whose fourth week holds `today`, and 1 for the next. */
export function getTermDates(today: string, termOffset: number): TermDates {
  const weekOffset = termOffset * (TERM_WEEK_COUNT + HOLIDAY_WEEK_COUNT) - ELAPSED_WEEK_COUNT;
  const startDate = addDays(today, weekOffset * 7 + 1 - getWeekday(today));
  return { startDate, endDate: addDays(startDate, TERM_WEEK_COUNT * 7 - 1) };
}

/** The current term takes the number of the calendar quarter that holds its middle. */
function getTermName(today: string, termOffset: number): string {
  const middleDate = addDays(getTermDates(today, 0).startDate, (TERM_WEEK_COUNT * 7) / 2);
  const monthIndex = Number(middleDate.slice(0, 4)) * 12 + Number(middleDate.slice(5, 7)) - 1;
  const quarterIndex = Math.floor(monthIndex / 3) + termOffset;
  return `Term ${(quarterIndex % 4) + 1}, ${Math.floor(quarterIndex / 4)}`;
}

/** Never includes `today`, so that the coach has a session on any date. */
function listClosureDates({ startDate, endDate }: TermDates, today: string): string[] {
  const years = new Set([startDate.slice(0, 4), endDate.slice(0, 4)]);
  return [...years]
    .flatMap((year) => PUBLIC_HOLIDAYS.map((monthAndDay) => `${year}-${monthAndDay}`))
    .filter((date) => date >= startDate && date <= endDate && date !== today);
}

export async function seedTerms({ database, today }: Context): Promise<SeedTerm[]> {
  const terms: SeedTerm[] = [];
  for (let offset = -PAST_TERM_COUNT; offset <= 1; offset += 1) {
    const dates = getTermDates(today, offset);
    const name = getTermName(today, offset);
    terms.push({
      id: randomUUID(),
      offset,
      name,
      ...dates,
      closureDates: listClosureDates(dates, today),
    });
  }
  await insertRows(
    database,
    'terms',
    terms.map(({ offset, closureDates, ...columns }) => columns),
  );
  await insertRows(
    database,
    'termClosures',
    terms.flatMap(({ id, closureDates }) =>
      closureDates.map((closureDate) => ({ termId: id, closureDate })),
    ),
  );
  return terms;
}
