import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { api } from './client';
import { UNCACHED } from './queryClient';
import type { Schema } from './types';
import { useRequestId } from './useRequestId';

const programsQueryOptions = {
  queryKey: ['adminPrograms'],
  queryFn: () => api.get('/admin/programs'),
};

export function useAdminProgramsQuery() {
  return useQuery(programsQueryOptions);
}

export function useAdminProgramQuery(programId: string) {
  return useQuery({
    ...programsQueryOptions,
    select: (programs) => programs.find((program) => program.id === programId),
  });
}

export function useEditableProgramQuery(programId: string) {
  return useQuery({
    ...UNCACHED,
    queryKey: ['editableProgram', programId],
    queryFn: programsQueryOptions.queryFn,
    select: (programs) => programs.find((program) => program.id === programId),
  });
}

export function useSaveProgramMutation(programId: string | undefined) {
  const requestId = useRequestId();
  return useMutation({
    mutationFn: (body: Schema<'ProgramInput'>) =>
      programId
        ? api.put('/admin/programs/{programId}', { params: { programId }, body })
        : api.post('/admin/programs', { body: { ...body, id: requestId } }),
  });
}

export function useArchiveProgramMutation(programId: string) {
  return useMutation({
    mutationFn: (isArchived: boolean) =>
      api.put('/admin/programs/{programId}/archived', {
        params: { programId },
        body: { isArchived },
      }),
  });
}

export function useSaveLevelMutation(programId: string, levelId: string | undefined) {
  const requestId = useRequestId();
  return useMutation({
    mutationFn: (body: Schema<'LevelInput'>) =>
      levelId
        ? api.put('/admin/levels/{levelId}', { params: { levelId }, body })
        : api.post('/admin/programs/{programId}/levels', {
            params: { programId },
            body: { ...body, id: requestId },
          }),
  });
}

export function useArchiveLevelMutation(levelId: string) {
  return useMutation({
    mutationFn: (isArchived: boolean) =>
      api.put('/admin/levels/{levelId}/archived', { params: { levelId }, body: { isArchived } }),
  });
}

/** Stays pending until the programs are fetched again, so the next move starts from the new order. */
export function useReorderLevelsMutation(programId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (levelIds: string[]) =>
      api.put('/admin/programs/{programId}/level-order', {
        params: { programId },
        body: { levelIds },
      }),
    onSettled: () => queryClient.refetchQueries({ queryKey: programsQueryOptions.queryKey }),
  });
}
