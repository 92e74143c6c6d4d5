import {
  infiniteQueryOptions,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { api } from './client';
import { getMatchQueryOptions } from './matchDay';
import { PAGED } from './queryClient';
import { getScoringQueryOptions } from './scoring';

const LIVE_REFETCH_INTERVAL_MS = 5000;

/** A prefetched match is fetched again after this long, or after any change made on this phone. */
const PREFETCH_STALE_TIME_MS = 5 * 60_000;

const teamsQueryOptions = infiniteQueryOptions({
  ...PAGED,
  queryKey: ['teams'],
  queryFn: ({ pageParam }) => api.get('/teams', { query: { cursor: pageParam } }),
});

/** The teams that the signed-in coach or administrator manages. */
export function useTeamsQuery({ isVisible }: { isVisible: boolean }) {
  return useInfiniteQuery({
    ...teamsQueryOptions,
    refetchInterval: ({ state }) => {
      const teams = state.data?.pages.flatMap((page) => page.items) ?? [];
      const isLive = teams.some((team) => team.nextMatch?.status === 'live');
      return isVisible && isLive && LIVE_REFETCH_INTERVAL_MS;
    },
  });
}

/** Caches each managed team's next match, for its roll and its scoring without reception. */
export function useNextMatchPrefetch(isEnabled: boolean): void {
  const queryClient = useQueryClient();
  const { data, dataUpdatedAt } = useInfiniteQuery({ ...teamsQueryOptions, enabled: isEnabled });

  useEffect(() => {
    if (!isEnabled || !data) return;
    const staleTime = PREFETCH_STALE_TIME_MS;
    for (const { nextMatch } of data.pages.flatMap((page) => page.items)) {
      if (!nextMatch) continue;
      void queryClient.prefetchQuery({ ...getMatchQueryOptions(nextMatch.id), staleTime });
      void queryClient.prefetchQuery({ ...getScoringQueryOptions(nextMatch.id), staleTime });
    }
  }, [queryClient, isEnabled, data, dataUpdatedAt]);
}

export function useTeamQuery(teamId: string, { isVisible }: { isVisible: boolean }) {
  return useQuery({
    queryKey: ['team', teamId],
    queryFn: () => api.get('/teams/{teamId}', { params: { teamId } }),
    refetchInterval: ({ state }) => {
      const isLive = state.data?.upcomingMatches.some((match) => match.status === 'live');
      return isVisible && isLive === true && LIVE_REFETCH_INTERVAL_MS;
    },
  });
}

export function useSeasonStatisticsQuery(teamId: string) {
  return useQuery({
    queryKey: ['seasonStatistics', teamId],
    queryFn: () => api.get('/teams/{teamId}/statistics', { params: { teamId } }),
  });
}
