import moment from 'moment';

// A `value` is a date (YYYY-MM-DD) or an instant with the venue's offset. Parsing keeps that
// offset, so the result is venue time whatever the phone's zone.

function parseValue(value: string): moment.Moment {
  return moment.parseZone(value, [moment.ISO_8601, 'HH:mm']);
}

const DATE_PATTERNS = {
  /** 5 Mar */
  short: 'D MMM',
  /** Fri 5 Mar */
  medium: 'ddd D MMM',
  /** Friday 5 March */
  long: 'dddd D MMMM',
  /** 5 Mar 2027 */
  withYear: 'D MMM YYYY',
  /** 5 March */
  dayMonth: 'D MMMM',
  /** March 2027 */
  month: 'MMMM YYYY',
  /** Mar 2027 */
  shortMonth: 'MMM YYYY',
  monthOnly: 'MMM',
  dayOnly: 'D',
  weekday: 'dddd',
  shortWeekday: 'ddd',
} as const;

export function formatDate(value: string, style: keyof typeof DATE_PATTERNS = 'short'): string {
  return parseValue(value).format(DATE_PATTERNS[style]);
}

/** `value` is an instant or HH:mm. Such as "4:15 pm". */
export function formatTime(value: string): string {
  return parseValue(value).format('h:mm a');
}

/** Such as "Fri 5 Mar, 4:15 pm". */
export function formatDateTime(instant: string): string {
  return `${formatDate(instant, 'medium')}, ${formatTime(instant)}`;
}

/** Such as "4:15–5:45 pm" or "11:30 am–12:30 pm". */
export function formatTimeRange(start: string, end: string): string {
  const isSameHalfOfDay = parseValue(start).format('a') === parseValue(end).format('a');
  return `${parseValue(start).format(isSameHalfOfDay ? 'h:mm' : 'h:mm a')}–${formatTime(end)}`;
}

/** Such as "2 Feb to 9 Apr". */
export function formatDateRange(startDate: string, endDate: string): string {
  if (startDate === endDate) return formatDate(startDate);
  return `${formatDate(startDate)} to ${formatDate(endDate)}`;
}

/** 1 is "Monday". */
export function formatWeekday(weekday: number): string {
  return moment.weekdays(weekday % 7);
}

/** YYYY-MM-DD of an instant at the venue. */
export function getDatePart(value: string): string {
  return value.slice(0, 10);
}

/** HH:mm of an instant at the venue. */
export function getTimePart(instant: string): string {
  return instant.slice(11, 16);
}

export function addDays(date: string, dayCount: number): string {
  return parseValue(date).add(dayCount, 'days').format('YYYY-MM-DD');
}

/** `time` and the result are HH:mm. */
export function addMinutes(time: string, minuteCount: number): string {
  return parseValue(time).add(minuteCount, 'minutes').format('HH:mm');
}

export function countDaysBetween(from: string, to: string): number {
  return parseValue(getDatePart(to)).diff(parseValue(getDatePart(from)), 'days');
}

/** "Today", "Tomorrow", "Yesterday", a weekday within the next six days, or the date. */
export function formatRelativeDay(
  value: string,
  today: string,
  weekdayStyle: 'weekday' | 'shortWeekday' = 'weekday',
): string {
  const dayCount = countDaysBetween(today, value);
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Tomorrow';
  if (dayCount === -1) return 'Yesterday';
  return formatDate(value, dayCount > 1 && dayCount < 7 ? weekdayStyle : 'short');
}

/** The time for an instant on the same day as `now`; otherwise the date and the time. */
export function formatRecentTime(instant: string, now: string): string {
  return getDatePart(instant) === getDatePart(now) ? formatTime(instant) : formatDateTime(instant);
}

/** `instant` moved by `durationMs`, in the same offset. */
export function shiftInstant(instant: string, durationMs: number): string {
  return parseValue(instant).add(durationMs, 'ms').format('YYYY-MM-DDTHH:mm:ss.SSSZ');
}
