import { useQuery } from '@tanstack/react-query';
import { api } from './client';

/** The signed-in user's children, with their current levels. */
export function useChildrenQuery() {
  return useQuery({ queryKey: ['children'], queryFn: () => api.get('/children') });
}

export function useProgressQuery(childId: string) {
  return useQuery({
    queryKey: ['progress', childId],
    queryFn: () => api.get('/children/{childId}/progress', { params: { childId } }),
  });
}
