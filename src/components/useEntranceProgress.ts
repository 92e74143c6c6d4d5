import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';

/** Rises from 0 to 1 after mounting. Reanimated skips to 1 when the system reduces motion. */
export function useEntranceProgress(durationMs = 220) {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: durationMs, easing: Easing.out(Easing.cubic) }));
  }, [progress, durationMs]);
  return progress;
}
