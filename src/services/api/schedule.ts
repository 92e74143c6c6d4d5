import {
  infiniteQueryOptions,
  useInfiniteQuery,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { api } from './client';
import { PAGED } from './queryClient';
import { getRosterQueryOptions } from './rosters';
import type { Schema } from './types';

export type ScheduleScope = 'own' | 'all';

const PAGE_SIZE = 50;

function getScheduleQueryOptions(date: string, scope: ScheduleScope) {
  return infiniteQueryOptions({
    ...PAGED,
    queryKey: ['schedule', date, scope],
    queryFn: ({ pageParam }) =>
      api.get('/coaching/schedule', {
        query: { date, scope, limit: PAGE_SIZE, cursor: pageParam },
      }),
  });
}

export function useScheduleQuery(date: string, scope: ScheduleScope) {
  return useInfiniteQuery(getScheduleQueryOptions(date, scope));
}

function prefetchOwnRosters(queryClient: QueryClient, schedule: Schema<'CoachSchedule'>): void {
  for (const session of schedule.items.filter(({ isTakenByUser }) => isTakenByUser)) {
    void queryClient.prefetchQuery(getRosterQueryOptions(session.id));
  }
}

async function prefetchOwnDay(queryClient: QueryClient, date: string): Promise<void> {
  const options = getScheduleQueryOptions(date, 'own');
  await queryClient.prefetchInfiniteQuery(options);
  queryClient
    .getQueryData(options.queryKey)
    ?.pages.forEach((page) => prefetchOwnRosters(queryClient, page));
}

/** Caches the coach's rosters of `schedule` and of their next day, for use without reception. */
export function useRosterPrefetch(schedule: Schema<'CoachSchedule'> | undefined): void {
  const queryClient = useQueryClient();
  useEffect(() => {
    if (!schedule) return;
    prefetchOwnRosters(queryClient, schedule);
    if (schedule.nextSessionDate) void prefetchOwnDay(queryClient, schedule.nextSessionDate);
  }, [queryClient, schedule]);
}
