import { useMutation, useQuery } from '@tanstack/react-query';
import { api } from './client';
import type { RequestBody, Schema } from './types';

export function useAssessmentFormQuery(childId: string, discipline: Schema<'Discipline'>) {
  return useQuery({
    queryKey: ['assessmentForm', childId, discipline],
    queryFn: () =>
      api.get('/children/{childId}/assessment-form', {
        params: { childId },
        query: { discipline },
      }),
  });
}

export function useRecordAssessmentMutation(childId: string) {
  return useMutation({
    mutationFn: (body: RequestBody<'post', '/children/{childId}/assessments'>) =>
      api.post('/children/{childId}/assessments', { params: { childId }, body }),
  });
}
