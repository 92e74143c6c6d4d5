import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { api } from './client';
import { PAGED, UNCACHED } from './queryClient';
import type { Schema } from './types';
import { useRequestId } from './useRequestId';

export type CalendarPeriod = 'upcoming' | 'past';

const MAX_PAGE_SIZE = 100;

function fetchEvent(eventId: string) {
  return api.get('/events/{eventId}', { params: { eventId } });
}

export function useCalendarQuery(period: CalendarPeriod) {
  return useInfiniteQuery({
    ...PAGED,
    queryKey: ['events', period],
    queryFn: ({ pageParam }) => api.get('/events', { query: { period, cursor: pageParam } }),
  });
}

/** The upcoming events that a news post can have attached. */
export function useAttachableEventsQuery() {
  return useQuery({
    queryKey: ['events', 'attachable'],
    queryFn: () => api.get('/events', { query: { limit: MAX_PAGE_SIZE } }),
    select: (page) => page.items.filter((entry) => entry.kind === 'event'),
  });
}

export function useEventQuery(eventId: string) {
  return useQuery({ queryKey: ['events', eventId], queryFn: () => fetchEvent(eventId) });
}

export function useEditableEventQuery(eventId: string) {
  return useQuery({
    ...UNCACHED,
    queryKey: ['events', eventId, 'editable'],
    queryFn: () => fetchEvent(eventId),
  });
}

/** Publishes a new event when `eventId` is undefined. */
export function useSaveEventMutation(eventId: string | undefined) {
  const requestId = useRequestId();
  return useMutation({
    mutationFn: (body: Schema<'SchoolEventInput'>) =>
      eventId
        ? api.put('/admin/events/{eventId}', { params: { eventId }, body })
        : api.post('/admin/events', { body: { ...body, id: requestId } }),
  });
}

export function useDeleteEventMutation() {
  return useMutation({
    mutationFn: (eventId: string) => api.delete('/admin/events/{eventId}', { params: { eventId } }),
  });
}
