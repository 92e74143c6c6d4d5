import { MutationCache, QueryClient } from '@tanstack/react-query';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { isMemoryOnly?: boolean };
    mutationMeta: { skipsInvalidation?: boolean };
  }
}

const STALE_TIME_MS = 5000;

/** Query options for data that must never reach AsyncStorage, such as medical notes. */
export const MEMORY_ONLY = { meta: { isMemoryOnly: true }, staleTime: 0, gcTime: 600_000 } as const;

/** Query options for the values that a form starts from: never taken from a cache. */
export const UNCACHED = { ...MEMORY_ONLY, gcTime: 0 } as const;

/** Query options for a paged operation. Its `queryFn` sends `pageParam` as `cursor`. */
export const PAGED = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: { nextCursor: string | null }) => page.nextCursor ?? undefined,
};

/**
 * A successful mutation invalidates every query, because most writes change several screens: an
 * enrolment changes Home, Programs, Children and Payments. Only mounted queries refetch.
 */
export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      queries: { staleTime: STALE_TIME_MS, gcTime: Infinity, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    mutationCache: new MutationCache({
      onSuccess: (_data, _variables, _result, mutation) => {
        if (!mutation.meta?.skipsInvalidation) void queryClient.invalidateQueries();
      },
    }),
  });
  return queryClient;
}
