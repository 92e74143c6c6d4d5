import { queryOptions, useQuery } from '@tanstack/react-query';
import { api } from './client';

export const homeQueryOptions = queryOptions({
  queryKey: ['home'],
  queryFn: () => api.get('/home'),
});

export function useHomeQuery() {
  return useQuery(homeQueryOptions);
}
