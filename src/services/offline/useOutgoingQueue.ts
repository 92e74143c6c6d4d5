import type { QueryKey } from '@tanstack/react-query';
import { createContext, useContext, useMemo, useSyncExternalStore } from 'react';
import { isUnsent, type OutgoingQueue, type QueueEntry } from './OutgoingQueue';

export const OutgoingQueueContext = createContext<OutgoingQueue | null>(null);

export function useOutgoingQueue(): OutgoingQueue {
  const queue = useContext(OutgoingQueueContext);
  if (!queue) throw new Error('useOutgoingQueue requires a signed-in user');
  return queue;
}

export function useQueueEntries(): QueueEntry[] {
  const queue = useOutgoingQueue();
  return useSyncExternalStore(queue.subscribe, queue.getEntries);
}

/**
 * The queued changes to `queryKey` that data fetched at `dataUpdatedAt` lacks, oldest first.
 * The caller applies `bodies` over that data.
 */
export function useQueuedChanges<Body>(queryKey: QueryKey, dataUpdatedAt: number) {
  const queue = useOutgoingQueue();
  const entries = useSyncExternalStore(queue.subscribe, () => queue.getQueryEntries(queryKey));
  return useMemo(() => {
    const changes = ((entries ?? []) as QueueEntry<Body>[]).filter(
      (entry) => entry.rejection === undefined && (entry.sentAt ?? Infinity) >= dataUpdatedAt,
    );
    return {
      bodies: changes.map((entry) => entry.request.body),
      unsentBodies: changes.filter(isUnsent).map((entry) => entry.request.body),
    };
  }, [entries, dataUpdatedAt]);
}
