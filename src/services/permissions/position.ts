import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useDevice } from '../../contexts/DeviceContext';
import { DEVICE_QUERY } from './deviceQuery';

const PERMISSION_QUERY_KEY = ['device', 'location-permission'];
const POSITION_STALE_TIME_MS = 60_000;

/** The phone's position once the user has opted in. It is kept in memory only. */
export function usePosition() {
  const { location } = useDevice();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    ...DEVICE_QUERY,
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => location.getPermission(),
  });
  const positionQuery = useQuery({
    ...DEVICE_QUERY,
    queryKey: ['device', 'position'],
    queryFn: () => location.getPosition(),
    enabled: permission === 'granted',
    staleTime: POSITION_STALE_TIME_MS,
  });
  const request = useMutation({
    mutationFn: () => location.requestPermission(),
    onSuccess: (result) => queryClient.setQueryData(PERMISSION_QUERY_KEY, result),
    meta: { skipsInvalidation: true },
  });
  return {
    position: permission === 'granted' ? positionQuery.data : undefined,
    isUnavailable: positionQuery.isError || request.isError,
    canOptIn: permission === 'undetermined',
    optIn: () => request.mutate(),
  };
}
