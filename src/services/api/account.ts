import { useMutation, useQuery } from '@tanstack/react-query';
import { api, getServerUrl } from './client';
import { useProfileRefetch } from './profile';
import { UNCACHED } from './queryClient';
import type { Schema } from './types';

export function useEmergencyContactQuery() {
  return useQuery({
    queryKey: ['emergencyContact'],
    queryFn: () => api.get('/me/emergency-contact'),
    ...UNCACHED,
  });
}

export function useUpdateProfileMutation() {
  return useMutation({
    mutationFn: (body: Schema<'ProfileInput'>) => api.put('/me', { body }),
    onSuccess: useProfileRefetch(),
  });
}

/** The token ends with the account, so no query is refetched afterwards. */
export function useDeleteAccountMutation({ onSuccess }: { onSuccess(): void }) {
  return useMutation({
    mutationFn: () => api.delete('/me'),
    onSuccess,
    meta: { skipsInvalidation: true },
  });
}

export function getPageUrl(path: '/privacy' | '/account-deletion'): string {
  return getServerUrl(path);
}
