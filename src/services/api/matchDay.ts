import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useOutgoingQueue, useQueuedChanges } from '../offline/useOutgoingQueue';
import { api, createRequest } from './client';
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

const getMatchKey = (matchId: string) => ['match', matchId];

/** With `isPolling`, an unfinished match is refetched, so that replies and its start appear. */
export function useMatchQuery(matchId: string, { isPolling = false } = {}) {
  return useQuery({
    queryKey: getMatchKey(matchId),
    queryFn: () => api.get('/matches/{matchId}', { params: { matchId } }),
    refetchInterval: ({ state }) => {
      const isUnfinished = state.data?.status === 'scheduled' || state.data?.status === 'live';
      return isPolling && isUnfinished && POLL_INTERVAL_MS;
    },
  });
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
  const { bodies, unsentBodies } = useQueuedChanges<RollBody>(getMatchKey(matchId), dataUpdatedAt);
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
    return queue.enqueue({ request, queryKey: getMatchKey(params.matchId), label });
  };
}
