import { useMutation, useQuery } from '@tanstack/react-query';
import { api } from './client';
import { UNCACHED } from './queryClient';
import type { RequestBody } from './types';

type MoveInput = RequestBody<'post', '/admin/enrolments/{enrolmentId}/move'>;

export function useAdminCancellationPreviewQuery(enrolmentId: string) {
  return useQuery({
    ...UNCACHED,
    queryKey: ['adminCancellationPreview', enrolmentId],
    queryFn: () =>
      api.get('/admin/enrolments/{enrolmentId}/cancellation', { params: { enrolmentId } }),
  });
}

export function useAdminCancelEnrolmentMutation(enrolmentId: string) {
  return useMutation({
    mutationFn: (body: { reason: string }) =>
      api.post('/admin/enrolments/{enrolmentId}/cancel', { params: { enrolmentId }, body }),
  });
}

export function useMoveEnrolmentMutation(enrolmentId: string) {
  return useMutation({
    mutationFn: (body: MoveInput) =>
      api.post('/admin/enrolments/{enrolmentId}/move', { params: { enrolmentId }, body }),
  });
}
