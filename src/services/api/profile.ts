import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { api } from './client';

export const profileQueryOptions = queryOptions({
  queryKey: ['profile'],
  queryFn: () => api.get('/me'),
  // Most components read the profile; mounting one is no reason to request it again.
  refetchOnMount: false,
});

export function useProfileQuery() {
  return useQuery({ ...profileQueryOptions, refetchOnMount: true });
}

/** The signed-in user. The navigator renders no signed-in screen until it has loaded. */
export function useProfile() {
  const { data: profile } = useQuery(profileQueryOptions);
  if (!profile) throw new Error('useProfile was called before the profile query had data');
  return profile;
}

/** Returns an `onSuccess` that keeps a mutation pending until the profile reflects it. */
export function useProfileRefetch() {
  const queryClient = useQueryClient();
  const { queryKey } = profileQueryOptions;
  return () => queryClient.refetchQueries({ queryKey }, { cancelRefetch: false });
}
