import { keepPreviousData, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { api } from './client';
import { PAGED, UNCACHED } from './queryClient';
import type { RequestBody } from './types';

export interface MemberParams {
  teamId: string;
  childId: string;
}

export type CandidateScope = 'linked_classes' | 'all_classes';
export type StandDownBody = RequestBody<'put', '/teams/{teamId}/members/{childId}/stand-down'>;

export function useTeamMembersQuery(teamId: string) {
  return useQuery({
    queryKey: ['teamMembers', teamId],
    queryFn: () => api.get('/teams/{teamId}/members', { params: { teamId } }),
  });
}

export function useTeamCandidatesQuery(
  teamId: string,
  filter: { search: string; scope: CandidateScope },
) {
  return useInfiniteQuery({
    ...PAGED,
    ...UNCACHED,
    queryKey: ['teamCandidates', teamId, filter],
    queryFn: ({ pageParam }) =>
      api.get('/teams/{teamId}/candidates', {
        params: { teamId },
        query: { ...filter, cursor: pageParam },
      }),
    placeholderData: keepPreviousData,
  });
}

export function useAddTeamMembersMutation(teamId: string) {
  return useMutation({
    mutationFn: (body: { childIds: string[] }) =>
      api.post('/teams/{teamId}/members', { params: { teamId }, body }),
  });
}

export function useRemoveTeamMemberMutation(params: MemberParams) {
  return useMutation({
    mutationFn: () => api.delete('/teams/{teamId}/members/{childId}', { params }),
  });
}

/** The reason is health information, so it is held only while its form is open. */
export function useStandDownQuery(params: MemberParams) {
  return useQuery({
    ...UNCACHED,
    queryKey: ['standDown', params.teamId, params.childId],
    queryFn: () => api.get('/teams/{teamId}/members/{childId}/stand-down', { params }),
  });
}

export function useSaveStandDownMutation(params: MemberParams) {
  return useMutation({
    mutationFn: (body: StandDownBody) =>
      api.put('/teams/{teamId}/members/{childId}/stand-down', { params, body }),
  });
}

export function useEndStandDownMutation(params: MemberParams) {
  return useMutation({
    mutationFn: () => api.delete('/teams/{teamId}/members/{childId}/stand-down', { params }),
  });
}
