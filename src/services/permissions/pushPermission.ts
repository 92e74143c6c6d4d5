import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useDevice } from '../../contexts/DeviceContext';
import type { PermissionState } from '../device/Device';
import { useStoredValue } from '../offline/useStoredValue';
import { DEVICE_QUERY } from './deviceQuery';

const PERMISSION_QUERY_KEY = ['device', 'push-permission'];
const CARD_STORAGE_KEY = 'push-permission-card-dismissed';

/** Undefined until the system has answered. */
export function usePushPermission(): PermissionState | undefined {
  const { push } = useDevice();
  const queryClient = useQueryClient();
  return useQuery({
    ...DEVICE_QUERY,
    queryKey: PERMISSION_QUERY_KEY,
    async queryFn() {
      const permission = await push.getPermission();
      // After a first refusal, Android still reports "undetermined".
      const wasDenied = queryClient.getQueryData(PERMISSION_QUERY_KEY) === 'denied';
      return permission === 'undetermined' && wasDenied ? 'denied' : permission;
    },
  }).data;
}

export function usePushPermissionRequest() {
  const { push } = useDevice();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => push.requestPermission(),
    onSuccess: (permission) => queryClient.setQueryData(PERMISSION_QUERY_KEY, permission),
    meta: { skipsInvalidation: true },
  });
}

/** Home's card about a denied permission, which stays dismissed on this phone. */
export function usePushPermissionCard() {
  const permission = usePushPermission();
  const [isDismissed = true, setIsDismissed] = useStoredValue<boolean>(
    CARD_STORAGE_KEY,
    () => false,
  );
  return {
    isVisible: permission === 'denied' && !isDismissed,
    dismiss: () => setIsDismissed(true),
  };
}
