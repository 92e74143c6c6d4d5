import { useEffect, useState } from 'react';

/** Counts whole seconds down to 0. It reads the clock, because timers pause in the background. */
export function useCountdown(durationSeconds: number, isInitiallyRunning: boolean) {
  const [remainingSeconds, setRemainingSeconds] = useState(
    isInitiallyRunning ? durationSeconds : 0,
  );
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const endsAt = Date.now() + durationSeconds * 1000;
    const timer = setInterval(
      () => setRemainingSeconds(Math.max(0, Math.round((endsAt - Date.now()) / 1000))),
      1000,
    );
    return () => clearInterval(timer);
  }, [isRunning, durationSeconds]);

  return { remainingSeconds, start: () => setRemainingSeconds(durationSeconds) };
}
