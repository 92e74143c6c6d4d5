import { useQuery } from '@tanstack/react-query';
import { api } from './client';

export function useSettingsQuery() {
  return useQuery({ queryKey: ['settings'], queryFn: () => api.get('/settings') });
}
