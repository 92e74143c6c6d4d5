import { useQuery } from '@tanstack/react-query';
import { api } from './client';

export function useConsoleQuery() {
  return useQuery({ queryKey: ['console'], queryFn: () => api.get('/admin/console') });
}
