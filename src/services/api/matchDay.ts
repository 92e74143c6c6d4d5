import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useOutgoingQueue, useQueuedChanges } from '../offline/useOutgoingQueue';
import { api, createRequest } from './client';
import { getScoringQueryOptions, useQueuedScore } from './scoring';
import type { RequestBody, Schema } from './types';
import { useVenueClock } from './useVenueClock';

export interface MatchTeamParams {
  matchId: string;
  teamId: string;
}

type AvailabilityBody = RequestBody<'put', '/matches/{matchId}/availability/{childId}'>;
type RollBody = RequestBody<'put', '/matches/{matchId}/teams/{teamId}/roll'>;
type SheetBody = RequestBody<'put', '/matches/{matchId}/teams/{teamId}/sheet'>;

const POLL_INTERVAL_MS = 8000;

export function getMatchQueryOptions(matchId: string) {
  return queryOptions({
    queryKey: ['match', matchId],
    queryFn: () => api.get('/matches/{matchId}', { params: { matchId } }),
  });
}

/** The actions that the server will allow once it has the queued `status`. */
function getQueuedActions(
  { actions, squads }: Schema<'MatchDetail'>,
  status: Schema<'MatchStatus'>,
) {
  const isFinal = status === 'final';
  return {
    ...actions,
    canMarkRoll: squads.length > 0,
    canScore: actions.canScore && !isFinal,
    canEditSheet: actions.canEditSheet && !isFinal,
  };
}

/**
 * The query, with this phone's queued scoring applied to `data`. With `isPolling`, an unfinished
 * match is refetched, so that replies and its start appear.
 */
export function useMatchQuery(matchId: string, { isPolling = false } = {}) {
  const queryClient = useQueryClient();
  const { data, error, dataUpdatedAt, isFetching, isStale, refetch } = useQuery({
    ...getMatchQueryOptions(matchId),
    refetchInterval: ({ state }) => {
      const isUnfinished = state.data?.status === 'scheduled' || state.data?.status === 'live';
      return isPolling && isUnfinished && POLL_INTERVAL_MS;
    },
  });
  const { score, unsentCount } = useQueuedScore(matchId, dataUpdatedAt);

  /** A corrected result changes the score card too, which has its own query. */
  function refetchWithScoring(options?: { cancelRefetch: boolean }) {
    const { queryKey } = getScoringQueryOptions(matchId);
    return Promise.all([
      refetch(options),
      queryClient.refetchQueries({ queryKey, type: 'active' }, options),
    ]);
  }

  return {
    data:
      data && score ? { ...data, ...score, actions: getQueuedActions(data, score.status) } : data,
    error,
    dataUpdatedAt,
    isFetching,
    isStale,
    refetch: refetchWithScoring,
    unsentScoringCount: unsentCount,
  };
}

/** Stays pending until the open screens have refetched, so the previous reply never reappears. */
export function useReplyMutation(params: { matchId: string; childId: string }) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: AvailabilityBody) =>
      api.put('/matches/{matchId}/availability/{childId}', { params, body }),
    meta: { skipsInvalidation: true },
    onSuccess: () => queryClient.invalidateQueries(),
  });
}

export function useTeamSheetQuery(params: MatchTeamParams) {
  return useQuery({
    queryKey: ['teamSheet', params.matchId, params.teamId],
    queryFn: () => api.get('/matches/{matchId}/teams/{teamId}/sheet', { params }),
  });
}

export function useCheckTeamSheetMutation(params: MatchTeamParams) {
  return useMutation({
    mutationFn: (entries: Schema<'TeamSheetEntry'>[]) =>
      api.post('/matches/{matchId}/teams/{teamId}/sheet/check', { params, body: { entries } }),
    meta: { skipsInvalidation: true },
  });
}

export function useSaveTeamSheetMutation(params: MatchTeamParams) {
  return useMutation({
    mutationFn: (body: SheetBody) =>
      api.put('/matches/{matchId}/teams/{teamId}/sheet', { params, body }),
  });
}

/** The queued roll marks that a match fetched at `dataUpdatedAt` lacks, oldest first. */
export function useQueuedRollMarks(matchId: string, dataUpdatedAt: number) {
  const { queryKey } = getMatchQueryOptions(matchId);
  const { bodies, unsentBodies } = useQueuedChanges<RollBody>(queryKey, dataUpdatedAt);
  const unsentChildIds = unsentBodies.flatMap((body) => body.marks.map((mark) => mark.childId));
  return { marks: bodies.flatMap((body) => body.marks), unsentCount: new Set(unsentChildIds).size };
}

/** Returns the function that queues one mark for each of `childIds`. */
export function useMarkRoll(params: MatchTeamParams, label: string) {
  const queue = useOutgoingQueue();
  const clock = useVenueClock();
  return (childIds: string[], isPresent: boolean | null) => {
    const marks = childIds.map((childId) => ({ childId, isPresent, markedAt: clock.getNow() }));
    const request = createRequest('put', '/matches/{matchId}/teams/{teamId}/roll', {
      params,
      body: { marks },
    });
    const { queryKey } = getMatchQueryOptions(params.matchId);
    return queue.enqueue({ request, queryKey, label });
  };
}
