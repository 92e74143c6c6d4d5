import { useQuery } from '@tanstack/react-query';
import { getDatePart, shiftInstant } from '../../domain/dates';
import { profileQueryOptions } from './profile';

/** The server's clock in the venue's offset, extrapolated from the last profile response. */
export function useVenueClock() {
  const { data: profile, dataUpdatedAt } = useQuery(profileQueryOptions);

  /** `timestamp` is a reading of the phone's clock, in milliseconds. */
  function toVenueInstant(timestamp: number): string {
    if (!profile) return new Date(timestamp).toISOString();
    return shiftInstant(profile.serverTime, timestamp - dataUpdatedAt);
  }

  const getNow = () => toVenueInstant(Date.now());
  return { toVenueInstant, getNow, getToday: () => getDatePart(getNow()) };
}
