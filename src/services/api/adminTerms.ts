import { useMutation, useQuery } from '@tanstack/react-query';
import { api } from './client';
import { UNCACHED } from './queryClient';
import type { Schema } from './types';

const termsQueryOptions = { queryKey: ['adminTerms'], queryFn: () => api.get('/admin/terms') };

export function useAdminTermsQuery() {
  return useQuery(termsQueryOptions);
}

export function useAdminTermQuery(termId: string) {
  return useQuery({
    ...termsQueryOptions,
    select: (terms) => terms.find((term) => term.id === termId),
  });
}

export function useEditableTermQuery(termId: string) {
  return useQuery({
    ...UNCACHED,
    queryKey: ['editableTerm', termId],
    queryFn: termsQueryOptions.queryFn,
    select: (terms) => terms.find((term) => term.id === termId),
  });
}

export function useSaveTermMutation(termId: string | undefined) {
  return useMutation({
    mutationFn: (body: Schema<'TermInput'>): Promise<{ id: string } | Schema<'AdminTermUpdate'>> =>
      termId
        ? api.put('/admin/terms/{termId}', { params: { termId }, body })
        : api.post('/admin/terms', { body }),
  });
}

export function useArchiveTermMutation(termId: string) {
  return useMutation({
    mutationFn: (isArchived: boolean) =>
      api.put('/admin/terms/{termId}/archived', { params: { termId }, body: { isArchived } }),
  });
}

export function useCopyClassesMutation(termId: string) {
  return useMutation({
    mutationFn: (body: { sourceTermId: string }) =>
      api.post('/admin/terms/{termId}/class-copies', { params: { termId }, body }),
  });
}
