import { queryOptions, useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { buildScoringLog, type ScoringChange } from '../../domain/scoringLog';
import { useOutgoingQueue, useQueuedChanges } from '../offline/useOutgoingQueue';
import { api, createRequest, type ApiRequest } from './client';
import type { RequestBody, Schema } from './types';

/** Keeps a spectator at most 10 s behind the scorer, with time for both requests. */
const LIVE_REFETCH_INTERVAL_MS = 5000;

export function getScoringQueryOptions(matchId: string) {
  return queryOptions({
    queryKey: ['scoring', matchId],
    queryFn: () => api.get('/matches/{matchId}/scoring', { params: { matchId } }),
  });
}

/** The log of the data of `query`, with this phone's queued changes applied. */
function useScoringLog(matchId: string, query: UseQueryResult<Schema<'MatchScoring'>>) {
  const { data, dataUpdatedAt } = query;
  const { queryKey } = getScoringQueryOptions(matchId);
  const { bodies, unsentBodies } = useQueuedChanges<ScoringChange>(queryKey, dataUpdatedAt);
  const log = useMemo(() => data && buildScoringLog(data, bodies), [data, bodies]);
  return { log, unsentCount: unsentBodies.length };
}

/** The query, with `data` replaced by the log that includes this phone's queued changes. */
export function useScoringQuery(matchId: string, { isPolling = false } = {}) {
  const query = useQuery({
    ...getScoringQueryOptions(matchId),
    refetchInterval: ({ state }) =>
      isPolling && state.data?.match.status === 'live' && LIVE_REFETCH_INTERVAL_MS,
  });
  const { log, unsentCount } = useScoringLog(matchId, query);
  const { error, dataUpdatedAt, isFetching, isStale, refetch } = query;
  return { data: log, error, dataUpdatedAt, isFetching, isStale, refetch, unsentCount };
}

/**
 * The status and score that this phone's scoring gives a match that was fetched at `dataUpdatedAt`.
 * `score` is undefined if that data already has every change. It reads the cache and never fetches.
 */
export function useQueuedScore(matchId: string, dataUpdatedAt: number) {
  const options = getScoringQueryOptions(matchId);
  const { log, unsentCount } = useScoringLog(matchId, useQuery({ ...options, enabled: false }));
  const { bodies } = useQueuedChanges(options.queryKey, dataUpdatedAt);
  if (!log || log.match.status === 'scheduled' || bodies.length === 0)
    return { score: undefined, unsentCount };
  const { status, shootoutWinnerId } = log.match;
  const { home: homeGoals, away: awayGoals } = log.score;
  return { score: { status, homeGoals, awayGoals, shootoutWinnerId }, unsentCount };
}

/** Caches what scoring needs, so that it can start later without a connection. */
export function useScoringPrefetch(matchId: string, isEnabled: boolean): void {
  useQuery({ ...getScoringQueryOptions(matchId), enabled: isEnabled, notifyOnChangeProps: [] });
}

/** The writes that work offline. Each rejects only if the phone cannot store it. */
export function useScoringQueue(matchId: string, label: string) {
  const queue = useOutgoingQueue();
  const params = { matchId };
  const enqueue = (request: ApiRequest) =>
    queue.enqueue({ request, queryKey: getScoringQueryOptions(matchId).queryKey, label });
  return {
    enqueueUpload: (body: RequestBody<'put', '/matches/{matchId}/events'>) =>
      enqueue(createRequest('put', '/matches/{matchId}/events', { params, body })),
    enqueueFinalisation: (body: RequestBody<'post', '/matches/{matchId}/finalise'>) =>
      enqueue(createRequest('post', '/matches/{matchId}/finalise', { params, body })),
  };
}

export function useTakeOverScoringMutation(matchId: string) {
  return useMutation({
    mutationFn: (deviceId: string) =>
      api.put('/matches/{matchId}/scorer', { params: { matchId }, body: { deviceId } }),
  });
}

export function useCancelScoringMutation(matchId: string) {
  return useMutation({
    mutationFn: () => api.delete('/matches/{matchId}/scorer', { params: { matchId } }),
  });
}

export function useEnterResultMutation(matchId: string) {
  return useMutation({
    mutationFn: (body: Schema<'MatchResultInput'>) =>
      api.put('/matches/{matchId}/result', { params: { matchId }, body }),
  });
}
