import { useQuery } from '@tanstack/react-query';
import { api } from './client';
import { MEMORY_ONLY } from './queryClient';

export function useSafetyDetailsQuery(childId: string) {
  return useQuery({
    ...MEMORY_ONLY,
    queryKey: ['safetyDetails', childId],
    queryFn: () => api.get('/children/{childId}/safety-details', { params: { childId } }),
  });
}
