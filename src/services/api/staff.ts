import {
  keepPreviousData,
  skipToken,
  useInfiniteQuery,
  useMutation,
  useQuery,
} from '@tanstack/react-query';
import { api } from './client';
import { PAGED } from './queryClient';
import type { RequestBody } from './types';

export type StaffInvitation = RequestBody<'post', '/admin/staff'>;
export type RoleChange = RequestBody<'put', '/admin/staff/{userId}/role'>;

export function useStaffQuery(search = '') {
  return useInfiniteQuery({
    ...PAGED,
    queryKey: ['staff', 'list', search],
    queryFn: ({ pageParam }) => api.get('/admin/staff', { query: { search, cursor: pageParam } }),
    placeholderData: keepPreviousData,
  });
}

/** Idle while `userId` is null. */
export function useStaffMemberQuery(userId: string | null) {
  return useQuery({
    queryKey: ['staff', userId],
    queryFn: userId ? () => api.get('/admin/staff/{userId}', { params: { userId } }) : skipToken,
  });
}

export function useInviteStaffMemberMutation() {
  return useMutation({ mutationFn: (body: StaffInvitation) => api.post('/admin/staff', { body }) });
}

export function useResendInvitationMutation(userId: string) {
  return useMutation({
    mutationFn: () => api.post('/admin/staff/{userId}/invitation', { params: { userId } }),
    meta: { skipsInvalidation: true },
  });
}

export function useCancelInvitationMutation(userId: string) {
  return useMutation({
    mutationFn: () => api.delete('/admin/staff/{userId}/invitation', { params: { userId } }),
  });
}

export function useChangeRoleMutation(userId: string) {
  return useMutation({
    mutationFn: (body: RoleChange) =>
      api.put('/admin/staff/{userId}/role', { params: { userId }, body }),
  });
}

export function useChangeStaffStatusMutation(userId: string, action: 'deactivate' | 'reactivate') {
  return useMutation({
    mutationFn: (body: { reason: string }) =>
      api.post(`/admin/staff/{userId}/${action}`, { params: { userId }, body }),
  });
}
