import { keepPreviousData, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { api } from './client';
import { PAGED, UNCACHED } from './queryClient';
import type { Schema } from './types';

function getCompetition(competitionId: string) {
  return api.get('/admin/competitions/{competitionId}', { params: { competitionId } });
}

export function useCompetitionsQuery() {
  return useInfiniteQuery({
    ...PAGED,
    queryKey: ['competitions'],
    queryFn: ({ pageParam }) => api.get('/admin/competitions', { query: { cursor: pageParam } }),
  });
}

export function useCompetitionQuery(competitionId: string) {
  return useQuery({
    queryKey: ['competition', competitionId],
    queryFn: () => getCompetition(competitionId),
  });
}

/** `competition` is null for a new one. */
export function useCompetitionEditorQuery(competitionId: string | undefined) {
  return useQuery({
    ...UNCACHED,
    queryKey: ['competitionEditor', competitionId],
    queryFn: async () => {
      const [presets, competition] = await Promise.all([
        api.get('/admin/rule-presets'),
        competitionId ? getCompetition(competitionId) : null,
      ]);
      return { presets, competition };
    },
  });
}

/** Resolves to the ID of the saved competition. */
export function useSaveCompetitionMutation(competitionId: string | undefined) {
  return useMutation({
    mutationFn: async (body: Schema<'CompetitionInput'>) => {
      if (!competitionId) return (await api.post('/admin/competitions', { body })).id;
      await api.put('/admin/competitions/{competitionId}', { params: { competitionId }, body });
      return competitionId;
    },
  });
}

export function useTeamEditorQuery(competitionId: string) {
  return useQuery({
    ...UNCACHED,
    queryKey: ['teamEditor', competitionId],
    queryFn: () => getCompetition(competitionId),
  });
}

export function useTrainingClassesQuery(competitionId: string, search: string) {
  return useQuery({
    queryKey: ['trainingClasses', competitionId, search],
    queryFn: () =>
      api.get('/admin/competitions/{competitionId}/team-options', {
        params: { competitionId },
        query: { search },
      }),
    placeholderData: keepPreviousData,
  });
}

export function useSaveTeamMutation(competitionId: string, teamId: string | undefined) {
  return useMutation({
    mutationFn: async (body: Schema<'TeamInput'>) => {
      await (teamId
        ? api.put('/admin/teams/{teamId}', { params: { teamId }, body })
        : api.post('/admin/competitions/{competitionId}/teams', {
            params: { competitionId },
            body,
          }));
    },
  });
}

export function useDeleteTeamMutation() {
  return useMutation({
    mutationFn: (teamId: string) => api.delete('/admin/teams/{teamId}', { params: { teamId } }),
  });
}

export function useAdjustPointsMutation(competitionId: string) {
  return useMutation({
    mutationFn: (body: Schema<'PointsAdjustmentInput'>) =>
      api.post('/admin/competitions/{competitionId}/adjustments', {
        params: { competitionId },
        body,
      }),
  });
}

export function useMatchEditorQuery(competitionId: string) {
  return useQuery({
    ...UNCACHED,
    queryKey: ['matchEditor', competitionId],
    queryFn: async () => {
      const [competition, venues] = await Promise.all([
        getCompetition(competitionId),
        api.get('/admin/venues'),
      ]);
      return { competition, venues };
    },
  });
}

export function useSaveMatchMutation(competitionId: string, matchId: string | undefined) {
  return useMutation({
    mutationFn: async (body: Schema<'MatchInput'>) => {
      await (matchId
        ? api.put('/admin/matches/{matchId}', { params: { matchId }, body })
        : api.post('/admin/competitions/{competitionId}/matches', {
            params: { competitionId },
            body,
          }));
    },
  });
}

export function useDeleteMatchMutation() {
  return useMutation({
    mutationFn: (matchId: string) =>
      api.delete('/admin/matches/{matchId}', { params: { matchId } }),
  });
}
