import { queryOptions, useQuery } from '@tanstack/react-query';
import { api } from './client';

export const homeQueryOptions = queryOptions({
  queryKey: ['home'],
  queryFn: () => api.get('/home'),
});

const LIVE_REFETCH_INTERVAL_MS = 8000;

/** While `isVisible`, the score of a live match stays current. */
export function useHomeQuery({ isVisible }: { isVisible: boolean }) {
  return useQuery({
    ...homeQueryOptions,
    refetchInterval: ({ state }) => {
      const hasLiveMatch = state.data?.nextMatches.some((match) => match.liveScore) ?? false;
      return isVisible && hasLiveMatch && LIVE_REFETCH_INTERVAL_MS;
    },
  });
}
