import { queryOptions, useQuery } from '@tanstack/react-query';
import { applyMarks } from '../../domain/attendance';
import { formatDate } from '../../domain/dates';
import { getFullName } from '../../domain/text';
import { useOutgoingQueue, useQueuedChanges } from '../offline/useOutgoingQueue';
import { api, createRequest } from './client';
import type { Schema } from './types';
import { useVenueClock } from './useVenueClock';

export function getRosterQueryOptions(sessionId: string) {
  return queryOptions({
    queryKey: ['roster', sessionId],
    queryFn: () => api.get('/sessions/{sessionId}/roster', { params: { sessionId } }),
  });
}

/** `children` includes the marks that are still in the outgoing queue. */
export function useRoster(sessionId: string) {
  const options = getRosterQueryOptions(sessionId);
  const query = useQuery(options);
  const { bodies, unsentBodies } = useQueuedChanges<Schema<'AttendanceMark'>>(
    options.queryKey,
    query.dataUpdatedAt,
  );
  return {
    query,
    children: applyMarks(query.data?.children ?? [], bodies),
    unsentMarkCount: new Set(unsentBodies.map(({ childId }) => childId)).size,
  };
}

/** Returns the function that queues a mark. It rejects if the phone could not store the mark. */
export function useMarkAttendance() {
  const queue = useOutgoingQueue();
  const clock = useVenueClock();
  return (
    roster: Schema<'SessionRoster'>,
    child: Schema<'SessionRosterChild'>,
    present: boolean | null,
  ) =>
    queue.enqueue({
      request: createRequest('post', '/sessions/{sessionId}/attendance', {
        params: { sessionId: roster.id },
        body: { childId: child.id, present, markedAt: clock.getNow() },
      }),
      queryKey: getRosterQueryOptions(roster.id).queryKey,
      label: `${getFullName(child)}, ${roster.className} on ${formatDate(roster.sessionDate)}`,
    });
}

export function useCampRosterQuery(campId: string) {
  return useQuery({
    queryKey: ['campRoster', campId],
    queryFn: () => api.get('/camps/{campId}/roster', { params: { campId } }),
  });
}
