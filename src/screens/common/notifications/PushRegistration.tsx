import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDevice } from '../../../contexts/DeviceContext';
import { registerDevice } from '../../../services/api/notifications';
import { useIsOnline } from '../../../services/offline/connectivity';
import {
  usePushPermission,
  usePushPermissionRequest,
} from '../../../services/permissions/pushPermission';
import { CATEGORIES, CATEGORY_IDS } from './categories';

const CHANNELS = CATEGORY_IDS.map((id) => ({ id, name: CATEGORIES[id].name }));

function waitForRunningQueries(queryClient: QueryClient) {
  const queries = queryClient.getQueryCache().findAll({ fetchStatus: 'fetching' });
  return Promise.allSettled(queries.map((query) => query.promise));
}

/** Once the first screen has loaded, asks for permission and registers this phone's token. */
export function PushRegistration() {
  const { push } = useDevice();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const permission = usePushPermission();
  const { mutate: requestPermission } = usePushPermissionRequest();

  useEffect(() => {
    let isCurrent = true;

    async function register() {
      await push.createChannels(CHANNELS);
      await waitForRunningQueries(queryClient);
      if (!isCurrent) return;
      if (permission === 'undetermined') requestPermission();
      if (permission !== 'granted') return;
      const deviceToken = await push.getToken();
      if (deviceToken && isCurrent) await registerDevice(deviceToken);
    }

    // The inbox works without push, and the next launch or reconnection tries again.
    if (permission && isOnline) register().catch(() => undefined);
    return () => {
      isCurrent = false;
    };
  }, [push, queryClient, permission, isOnline, requestPermission]);

  return null;
}
