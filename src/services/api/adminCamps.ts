import { keepPreviousData, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { api } from './client';
import { PAGED, UNCACHED } from './queryClient';
import type { RequestQuery, Schema } from './types';
import { useRequestId } from './useRequestId';

export function useAdminCampsQuery(filter: RequestQuery<'get', '/admin/camps'>) {
  return useInfiniteQuery({
    ...PAGED,
    queryKey: ['adminCamps', filter],
    queryFn: ({ pageParam }) =>
      api.get('/admin/camps', { query: { ...filter, cursor: pageParam } }),
    placeholderData: keepPreviousData,
  });
}

function fetchCamp(campId: string) {
  return api.get('/admin/camps/{campId}', { params: { campId } });
}

export function useAdminCampQuery(campId: string) {
  return useQuery({ queryKey: ['adminCamp', campId], queryFn: () => fetchCamp(campId) });
}

export function useEditableCampQuery(campId: string) {
  return useQuery({
    ...UNCACHED,
    queryKey: ['editableCamp', campId],
    queryFn: () => fetchCamp(campId),
  });
}

export function useSaveCampMutation(campId: string | undefined) {
  const requestId = useRequestId();
  return useMutation({
    mutationFn: (
      body: Schema<'CampInput'>,
    ): Promise<{ id: string } | Schema<'AdminOfferingUpdate'>> =>
      campId
        ? api.put('/admin/camps/{campId}', { params: { campId }, body })
        : api.post('/admin/camps', { body: { ...body, id: requestId } }),
  });
}

export function useCampMutations(campId: string) {
  const params = { campId };
  return {
    close: useMutation({
      mutationFn: (isClosed: boolean) =>
        api.put('/admin/camps/{campId}/closed', { params, body: { isClosed } }),
    }),
    archive: useMutation({
      mutationFn: (isArchived: boolean) =>
        api.put('/admin/camps/{campId}/archived', { params, body: { isArchived } }),
    }),
    cancel: useMutation({
      mutationFn: (body: { reason: string }) =>
        api.post('/admin/camps/{campId}/cancel', { params, body }),
    }),
  };
}
