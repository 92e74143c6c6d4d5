import AsyncStorage from '@react-native-async-storage/async-storage';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useDevice } from '../../contexts/DeviceContext';
import type { PermissionState } from '../device/Device';
import { DEVICE_QUERY } from './deviceQuery';

const PERMISSION_QUERY_KEY = ['device', 'push-permission'];
const CARD_QUERY_KEY = ['device', 'push-permission-card'];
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
  const queryClient = useQueryClient();
  const permission = usePushPermission();
  const { data: isDismissed = true } = useQuery({
    ...DEVICE_QUERY,
    queryKey: CARD_QUERY_KEY,
    queryFn: async () => (await AsyncStorage.getItem(CARD_STORAGE_KEY)) !== null,
  });
  const dismissal = useMutation({
    mutationFn: () => AsyncStorage.setItem(CARD_STORAGE_KEY, 'true'),
    onSettled: () => queryClient.setQueryData(CARD_QUERY_KEY, true),
    meta: { skipsInvalidation: true },
  });
  return { isVisible: permission === 'denied' && !isDismissed, dismiss: () => dismissal.mutate() };
}
