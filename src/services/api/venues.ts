import { useMutation, useQuery } from '@tanstack/react-query';
import { api } from './client';
import type { Schema } from './types';

export function useVenuesQuery() {
  return useQuery({ queryKey: ['venues'], queryFn: () => api.get('/admin/venues') });
}

export function useSaveVenueMutation(venueId: string | undefined) {
  return useMutation({
    mutationFn: async (body: Schema<'CompetitionVenueInput'>) => {
      await (venueId
        ? api.put('/admin/venues/{venueId}', { params: { venueId }, body })
        : api.post('/admin/venues', { body }));
    },
  });
}
