import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { api } from '../api/client';

const PROBE_INTERVAL_MS = 3000;

/** False from a request that could not reach the server until one does. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(
    (listener) => onlineManager.subscribe(listener),
    () => onlineManager.isOnline(),
  );
}

/** Probes the server while offline and refetches when the app resumes. Returns the stop function. */
export function startConnectivityMonitor(): () => void {
  const timer = setInterval(() => {
    // The client records the outcome of every request, so the result is not needed here.
    if (!onlineManager.isOnline()) api.get('/health').catch(() => undefined);
  }, PROBE_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}
