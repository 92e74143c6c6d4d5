import { addMilliseconds, type Clock } from '../../src/time/clock.ts';
import { toVenueInstant } from '../../src/time/venue-time.ts';

export const TEST_TIME_ZONE = 'Australia/Sydney';

/** A clock that moves only on command. It starts eight days before the default term. */
export class TestClock implements Clock {
  private now = toVenueInstant('2027-01-25', '09:00', TEST_TIME_ZONE);

  getNow(): Date {
    return this.now;
  }

  /** `date` (YYYY-MM-DD) and `time` (HH:mm) are at the venue. */
  setVenueTime(date: string, time = '09:00'): void {
    this.now = toVenueInstant(date, time, TEST_TIME_ZONE);
  }

  advance(durationMs: number): void {
    this.now = addMilliseconds(this.now, durationMs);
  }
}
