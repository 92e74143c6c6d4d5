import { sql } from 'kysely';
import { addMilliseconds, MINUTE_MS } from '../time/clock.ts';

const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;

/**
 * For the ON CONFLICT of an attendance mark: true unless the new mark is older than the stored one.
 * A stored mark in the future came from a device with a wrong clock, so any credible mark replaces it.
 */
export function isLatestMark(table: 'attendance' | 'matchAttendance', now: Date) {
  const storedInstant = sql.ref(`${table}.markedAt`);
  const latestCredibleInstant = addMilliseconds(now, MAX_CLOCK_SKEW_MS);
  return sql<boolean>`excluded.marked_at >= ${storedInstant} or (
    ${storedInstant} > ${latestCredibleInstant} and excluded.marked_at <= ${latestCredibleInstant}
  )`;
}
