import { useMutation, useQuery } from '@tanstack/react-query';
import { api } from './client';
import { useProfileRefetch } from './profile';
import { UNCACHED } from './queryClient';
import type { Schema } from './types';

/** A child with the medical notes, as the starting values of the form. */
export function useChildDetailsQuery(childId: string) {
  return useQuery({
    queryKey: ['childDetails', childId],
    async queryFn() {
      const [child, { medicalNotes }] = await Promise.all([
        api.get('/children/{childId}', { params: { childId } }),
        api.get('/children/{childId}/medical-notes', { params: { childId } }),
      ]);
      return { ...child, medicalNotes };
    },
    ...UNCACHED,
  });
}

export function useAddChildMutation() {
  return useMutation({
    mutationFn: (body: Schema<'ChildInput'>) => api.post('/children', { body }),
    onSuccess: useProfileRefetch(),
  });
}

export function useUpdateChildMutation(childId: string) {
  return useMutation({
    mutationFn: (body: Schema<'ChildInput'>) =>
      api.put('/children/{childId}', { params: { childId }, body }),
  });
}

export function useDeleteChildMutation(childId: string) {
  return useMutation({
    mutationFn: () => api.delete('/children/{childId}', { params: { childId } }),
  });
}
