import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { api } from './client';
import { profileQueryOptions } from './profile';
import { PAGED } from './queryClient';
import type { Schema } from './types';

export function useInboxQuery() {
  return useInfiniteQuery({
    ...PAGED,
    queryKey: ['notifications'],
    queryFn: ({ pageParam }) => api.get('/notifications', { query: { cursor: pageParam } }),
  });
}

export function useUnreadCountQuery() {
  return useQuery({
    queryKey: ['notifications', 'unread-count'],
    queryFn: () => api.get('/notifications/unread-count'),
  });
}

export function useMarkNotificationReadMutation() {
  return useMutation({
    mutationFn: (notificationId: string) =>
      api.post('/notifications/{notificationId}/read', { params: { notificationId } }),
  });
}

export function useMarkInboxReadMutation() {
  return useMutation({ mutationFn: () => api.post('/notifications/read') });
}

/** Stays pending until the profile shows the new value. */
export function usePushToggleMutation(category: Schema<'NotificationCategory'>) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (isEnabled: boolean) =>
      api.put('/me/notify-prefs', { body: { [category]: isEnabled } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: profileQueryOptions.queryKey }),
    scope: { id: `push-toggle:${category}` },
    meta: { skipsInvalidation: true },
  });
}

export function registerDevice(deviceToken: string): Promise<void> {
  return api.put('/me/device', { body: { deviceToken } });
}
