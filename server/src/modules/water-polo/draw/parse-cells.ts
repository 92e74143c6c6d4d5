import moment from 'moment-timezone';
import type { MatchStage } from '../../../database/tables.generated.ts';
import { MAX_ROUND } from '../match-schemas.ts';
import { toNameKey } from './name-key.ts';
import { ReadError } from './read-error.ts';
import type { DrawColumn } from './schemas.ts';

export interface SeasonDates {
  startDate: string;
  endDate: string;
}

/** For text whose separators are single spaces. A numeric date is never month first. */
const DATE_FORMATS = ['D M YYYY', 'D M YY', 'D MMM YYYY', 'D MMM YY', 'MMM D YYYY', 'YYYY M D'];
const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]* /;
const TIME_PATTERN = /^(\d{1,2}?)(?:[:.h]?(\d\d)(?::00)?)?(am|pm|noon)?$/;
/** An earlier hour without am, pm or a leading zero is probably in the afternoon. */
const EARLIEST_PLAIN_HOUR = 7;

/** `round` is null for a final, which takes its number from the last regular round. */
export function parseRound(cell: string): { stage: MatchStage; round: number | null } {
  const key = toNameKey(cell);
  if (/^(sf|semis?|semifinals?)\d?$/.test(key)) return { stage: 'semi_final', round: null };
  if (/^(gf|final|grandfinal)$/.test(key)) return { stage: 'final', round: null };
  const round = Number(/^(?:round|rnd|rd|r|week|wk)?\.? ?(\d+)(?:[.,]0+)?$/i.exec(cell)?.[1]);
  if (!(round >= 1 && round <= MAX_ROUND)) throw new ReadError('unreadable_round', 'round', cell);
  return { stage: 'regular', round };
}

/** "Sat. 06th-March, 2027 0:00" becomes "sat 6 mar 2027". */
function normaliseDate(cell: string): string {
  return cell
    .toLowerCase()
    .replace(/[ t](00?:00(:00)?|12:00(:00)? am)$/, '')
    .replaceAll(/[ ,./-]+/g, ' ')
    .replace(/(?<=\d)(st|nd|rd|th)( of)?\b/, '')
    .replaceAll(/\b0(?=\d)/g, '')
    .replace(/\b(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*/, '$1')
    .trim();
}

/** A date without a year has one reading for each year of the season. */
function listDateReadings(text: string, { startDate, endDate }: SeasonDates): string[] {
  const years = new Set([startDate.slice(0, 4), endDate.slice(0, 4)]);
  const hasYear = text.split(' ').length > 2;
  return (hasYear ? [text] : [...years].map((year) => `${text} ${year}`))
    .map((reading) => moment.utc(reading, DATE_FORMATS, true))
    .filter((date) => date.isValid())
    .map((date) => date.format('YYYY-MM-DD'));
}

/** Returns YYYY-MM-DD. The season and any weekday in the cell expose a month-first date. */
export function parseDate(cell: string, season: SeasonDates): string {
  const text = normaliseDate(cell);
  const readings = listDateReadings(text.replace(WEEKDAY_PATTERN, ''), season);
  if (readings.length === 0) throw new ReadError('unreadable_date', 'date', cell);

  const [date, otherDate] = readings.filter(
    (reading) => reading >= season.startDate && reading <= season.endDate,
  );
  if (!date) throw new ReadError('outside_season', 'date', cell);
  if (otherDate) throw new ReadError('ambiguous_year', 'date', cell);

  const weekday = WEEKDAY_PATTERN.exec(text)?.[1];
  if (weekday && weekday !== moment.utc(date).format('ddd').toLowerCase()) {
    throw new ReadError('wrong_weekday', 'date', cell);
  }
  return date;
}

/** Returns HH:mm for 9am, 9.00 a.m., 09:00, 9:00:00 AM, 0900 and 12 noon. */
export function parseTime(cell: string, column: DrawColumn): string {
  const text = cell.toLowerCase().replaceAll(/ |(?<=[apm])\./g, '');
  const [, hourText = '', minuteText, suffix] = TIME_PATTERN.exec(text) ?? [];
  const hour = Number(hourText);
  const minute = Number(minuteText ?? 0);
  const isHourValid = suffix ? hour >= 1 && hour <= 12 : hour <= 23 && minuteText !== undefined;
  if (!isHourValid || minute > 59) throw new ReadError('unreadable_time', column, cell);
  if (!suffix && hourText.length === 1 && hour < EARLIEST_PLAIN_HOUR) {
    throw new ReadError('ambiguous_time', column, cell);
  }
  const hourOfDay = suffix ? (hour % 12) + (suffix === 'am' ? 0 : 12) : hour;
  return moment.utc({ hour: hourOfDay, minute }).format('HH:mm');
}
