import { useMutation, useQuery } from '@tanstack/react-query';
import { api } from './client';
import { UNCACHED } from './queryClient';
import type { Schema } from './types';

export function useSettingsQuery() {
  return useQuery({ queryKey: ['settings'], queryFn: () => api.get('/settings') });
}

export function useEditableSettingsQuery() {
  return useQuery({
    queryKey: ['settings', 'editable'],
    queryFn: () => api.get('/settings'),
    ...UNCACHED,
  });
}

export function useUpdateSettingsMutation() {
  return useMutation({
    mutationFn: (body: Schema<'SettingsInput'>) => api.put('/admin/settings', { body }),
  });
}
