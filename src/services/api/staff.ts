import { useMutation, useQuery } from '@tanstack/react-query';
import { api } from './client';
import type { RequestBody } from './types';

export type StaffInvitation = RequestBody<'post', '/admin/staff'>;
export type RoleChange = RequestBody<'put', '/admin/staff/{userId}/role'>;

export function useStaffQuery() {
  return useQuery({ queryKey: ['staff'], queryFn: () => api.get('/admin/staff') });
}

export function useStaffMemberQuery(userId: string) {
  return useQuery({
    queryKey: ['staff', userId],
    queryFn: () => api.get('/admin/staff/{userId}', { params: { userId } }),
  });
}

export function useInviteStaffMember() {
  return useMutation({ mutationFn: (body: StaffInvitation) => api.post('/admin/staff', { body }) });
}

export function useResendInvitation(userId: string) {
  return useMutation({
    mutationFn: () => api.post('/admin/staff/{userId}/invitation', { params: { userId } }),
    meta: { skipsInvalidation: true },
  });
}

export function useCancelInvitation(userId: string) {
  return useMutation({
    mutationFn: () => api.delete('/admin/staff/{userId}/invitation', { params: { userId } }),
  });
}

export function useChangeRole(userId: string) {
  return useMutation({
    mutationFn: (body: RoleChange) =>
      api.put('/admin/staff/{userId}/role', { params: { userId }, body }),
  });
}

export function useChangeStaffStatus(userId: string, action: 'deactivate' | 'reactivate') {
  return useMutation({
    mutationFn: (body: { reason: string }) =>
      api.post(`/admin/staff/{userId}/${action}`, { params: { userId }, body }),
  });
}
