import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { api } from './client';
import { PAGED } from './queryClient';

const LIVE_REFETCH_INTERVAL_MS = 5000;

/** The teams that the signed-in coach or administrator manages. */
export function useTeamsQuery({ isVisible }: { isVisible: boolean }) {
  return useInfiniteQuery({
    ...PAGED,
    queryKey: ['teams'],
    queryFn: ({ pageParam }) => api.get('/teams', { query: { cursor: pageParam } }),
    refetchInterval: ({ state }) => {
      const teams = state.data?.pages.flatMap((page) => page.items) ?? [];
      const isLive = teams.some((team) => team.nextMatch?.status === 'live');
      return isVisible && isLive && LIVE_REFETCH_INTERVAL_MS;
    },
  });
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

/** A child's teams, each with the child's season statistics. */
export function useChildTeamsQuery(childId: string) {
  return useQuery({
    queryKey: ['childTeams', childId],
    queryFn: () => api.get('/children/{childId}/teams', { params: { childId } }),
  });
}
