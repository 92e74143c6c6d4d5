import { useMutation } from '@tanstack/react-query';
import type { PickedFile } from '../device/Device';
import { api } from './client';

export function usePreviewDrawMutation(competitionId: string) {
  return useMutation({
    meta: { skipsInvalidation: true },
    mutationFn: (file: PickedFile) =>
      api.post('/admin/competitions/{competitionId}/draw/preview', {
        params: { competitionId },
        body: file.createFormData(),
      }),
  });
}

export function useImportDrawMutation(competitionId: string) {
  return useMutation({
    mutationFn: (file: PickedFile) =>
      api.post('/admin/competitions/{competitionId}/draw', {
        params: { competitionId },
        body: file.createFormData(),
      }),
  });
}
