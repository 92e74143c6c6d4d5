import {
  keepPreviousData,
  skipToken,
  useInfiniteQuery,
  useMutation,
  useQuery,
} from '@tanstack/react-query';
import { api } from './client';
import { PAGED, UNCACHED } from './queryClient';
import type { RequestQuery, Schema } from './types';
import { useRequestId } from './useRequestId';

export function useAdminClassesQuery(filter: RequestQuery<'get', '/admin/classes'>) {
  return useInfiniteQuery({
    ...PAGED,
    queryKey: ['adminClasses', filter],
    queryFn: ({ pageParam }) =>
      api.get('/admin/classes', { query: { ...filter, cursor: pageParam } }),
    placeholderData: keepPreviousData,
  });
}

function fetchClass(classId: string) {
  return api.get('/admin/classes/{classId}', { params: { classId } });
}

export function useAdminClassQuery(classId: string) {
  return useQuery({ queryKey: ['adminClass', classId], queryFn: () => fetchClass(classId) });
}

export function useEditableClassQuery(classId: string) {
  return useQuery({
    ...UNCACHED,
    queryKey: ['editableClass', classId],
    queryFn: () => fetchClass(classId),
  });
}

export function useSessionPreviewQuery(
  termId: string | null,
  weekday: number | null,
  classId?: string,
) {
  return useQuery({
    ...UNCACHED,
    queryKey: ['sessionPreview', termId, weekday, classId],
    queryFn:
      termId && weekday
        ? () => api.get('/admin/session-preview', { query: { termId, weekday, classId } })
        : skipToken,
    placeholderData: keepPreviousData,
  });
}

export function useSaveClassMutation(classId: string | undefined) {
  const requestId = useRequestId();
  return useMutation({
    mutationFn: (
      body: Schema<'ClassInput'>,
    ): Promise<{ id: string } | Schema<'AdminOfferingUpdate'>> =>
      classId
        ? api.put('/admin/classes/{classId}', { params: { classId }, body })
        : api.post('/admin/classes', { body: { ...body, id: requestId } }),
  });
}

export function useClassMutations(classId: string) {
  const params = { classId };
  return {
    close: useMutation({
      mutationFn: (isClosed: boolean) =>
        api.put('/admin/classes/{classId}/closed', { params, body: { isClosed } }),
    }),
    archive: useMutation({
      mutationFn: (isArchived: boolean) =>
        api.put('/admin/classes/{classId}/archived', { params, body: { isArchived } }),
    }),
    cancel: useMutation({
      mutationFn: (body: { reason: string }) =>
        api.post('/admin/classes/{classId}/cancel', { params, body }),
    }),
  };
}

export function useCancelSessionMutation(sessionId: string) {
  return useMutation({
    mutationFn: (body: { reason: string }) =>
      api.post('/admin/sessions/{sessionId}/cancel', { params: { sessionId }, body }),
  });
}

export function useAssignSubstituteMutation(sessionId: string) {
  return useMutation({
    mutationFn: (body: { coachId: string | null }) =>
      api.put('/admin/sessions/{sessionId}/substitute', { params: { sessionId }, body }),
  });
}
