import { useMutation, useQuery } from '@tanstack/react-query';
import { api } from './client';
import { MEMORY_ONLY } from './queryClient';
import type { Schema } from './types';
import { useRequestId } from './useRequestId';

export type NoticeGroupType = Exclude<Schema<'AudienceType'>, 'everyone'>;
export type NoticeInput = Omit<Schema<'NoticeInput'>, 'requestId'>;

export function useNoticeGroupsQuery(type: NoticeGroupType, search = '') {
  return useQuery({
    ...MEMORY_ONLY,
    queryKey: ['notices', 'groups', type, search],
    queryFn: () => api.get('/notices/groups', { query: { type, search } }),
  });
}

/** Idle until a program, class or team audience has its `audienceId`. */
export function useAudienceQuery(
  audienceType: Schema<'AudienceType'>,
  audienceId: string | undefined,
) {
  return useQuery({
    ...MEMORY_ONLY,
    queryKey: ['notices', 'audience', audienceType, audienceId],
    queryFn: () => api.get('/notices/audience', { query: { audienceType, audienceId } }),
    enabled: audienceType === 'everyone' || audienceId !== undefined,
  });
}

export function useSendNoticeMutation() {
  const requestId = useRequestId();
  return useMutation({
    mutationFn: (body: NoticeInput) => api.post('/notices', { body: { ...body, requestId } }),
    meta: { skipsInvalidation: true },
  });
}
