import type { Clock } from '../src/time/clock.ts';

/** A running clock that can be moved. */
export class OffsetClock implements Clock {
  private offsetMs = 0;

  getNow(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  setNow(now: Date): void {
    this.offsetMs = now.getTime() - Date.now();
  }

  advance(durationMs: number): void {
    this.offsetMs += durationMs;
  }
}
