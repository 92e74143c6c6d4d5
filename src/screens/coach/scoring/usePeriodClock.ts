import type { ScoringLog } from '../../../domain/scoringLog';
import { useStoredValue } from '../../../services/offline/useStoredValue';

interface StoredClock {
  matchId: string;
  period: number;
  /** When the clock was last started or stopped. */
  remainingMs: number;
  /** The phone's time of the last start; null while stopped. */
  startedAt: number | null;
}

/** The optional countdown of the current period. It keeps running while the app is closed. */
export function usePeriodClock({ match, currentPeriod, rules }: ScoringLog) {
  const [storedClock, storeClock] = useStoredValue<StoredClock | null>('period-clock', () => null);
  const isInUse = storedClock?.matchId === match.id && storedClock.period === currentPeriod;
  const clock: StoredClock = isInUse
    ? storedClock
    : {
        matchId: match.id,
        period: currentPeriod,
        remainingMs: rules.periodDurationMin * 60_000,
        startedAt: null,
      };
  const isRunning = clock.startedAt !== null;

  const getRemainingMs = (now: number) =>
    Math.max(0, clock.remainingMs - (now - (clock.startedAt ?? now)));
  const getRemainingSeconds = (now: number) => Math.ceil(getRemainingMs(now) / 1000);

  return {
    /** False until the scorer starts the clock in this period. */
    isInUse,
    isRunning,
    getRemainingSeconds,
    /** The time to record with an event; null if the scorer is not using the clock. */
    getEventSeconds: () => (isInUse ? getRemainingSeconds(Date.now()) : null),
    toggle() {
      const now = Date.now();
      storeClock({ ...clock, remainingMs: getRemainingMs(now), startedAt: isRunning ? null : now });
    },
    reset: () => storeClock(null),
  };
}

export type PeriodClock = ReturnType<typeof usePeriodClock>;
