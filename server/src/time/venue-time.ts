import moment from 'moment-timezone';
import { addMilliseconds, MINUTE_MS } from './clock.ts';

function getOffsetMinutes(instant: Date, timeZone: string): number {
  const zone = moment.tz.zone(timeZone);
  if (!zone) throw new Error(`timeZone "${timeZone}" is not an IANA time zone`);
  return -Math.round(zone.utcOffset(instant.getTime()));
}

/** ISO 8601 with the venue's offset, such as 2027-02-02T16:00:00+11:00. */
export function formatVenueInstant(instant: Date, timeZone: string): string {
  const offsetMinutes = getOffsetMinutes(instant, timeZone);
  const localDateTime = addMilliseconds(instant, offsetMinutes * MINUTE_MS).toISOString();
  const hours = String(Math.floor(Math.abs(offsetMinutes) / 60)).padStart(2, '0');
  const minutes = String(Math.abs(offsetMinutes) % 60).padStart(2, '0');
  return `${localDateTime.slice(0, 19)}${offsetMinutes < 0 ? '-' : '+'}${hours}:${minutes}`;
}

/** YYYY-MM-DD at the venue. */
export function getVenueDate(instant: Date, timeZone: string): string {
  return formatVenueInstant(instant, timeZone).slice(0, 10);
}

/** HH:mm at the venue. */
export function getVenueTime(instant: Date, timeZone: string): string {
  return formatVenueInstant(instant, timeZone).slice(11, 16);
}

/** The instant at which the venue's clocks show `date` (YYYY-MM-DD) and `time` (HH:mm). */
export function toVenueInstant(date: string, time: string, timeZone: string): Date {
  return moment.tz(`${date}T${time}`, timeZone).toDate();
}
