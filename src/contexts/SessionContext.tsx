import { QueryClientProvider } from '@tanstack/react-query';
import {
  createContext,
  useContext,
  useEffect,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
} from 'react';
import { setApiUrl } from '../services/api/client';
import { createQueryClient } from '../services/api/queryClient';
import { startConnectivityMonitor } from '../services/offline/connectivity';
import { OutgoingQueueContext } from '../services/offline/useOutgoingQueue';
import { SessionStore } from '../services/session';
import { useDevice } from './DeviceContext';

const SessionContext = createContext<SessionStore | null>(null);

export function useSession() {
  const store = useContext(SessionContext);
  if (!store) throw new Error('useSession requires SessionProvider');
  const state = useSyncExternalStore(store.subscribe, store.getState);
  return { state, signIn: store.signIn, signOut: store.signOut };
}

/** The key remounts `children` for each user, so no component state passes between users. */
function UserScope({ children }: PropsWithChildren) {
  const { state } = useSession();
  const [anonymousQueryClient] = useState(createQueryClient);
  if (state.status === 'restoring') return null;

  const session = state.status === 'signed_in' ? state.session : null;
  return (
    <QueryClientProvider
      key={session?.userId}
      client={session?.queryClient ?? anonymousQueryClient}
    >
      <OutgoingQueueContext value={session?.queue ?? null}>{children}</OutgoingQueueContext>
    </QueryClientProvider>
  );
}

export function SessionProvider({ children }: PropsWithChildren) {
  const device = useDevice();
  const [store] = useState(() => new SessionStore(device));

  useEffect(() => {
    setApiUrl(device.apiUrl);
    void store.restore();
    const stopConnectivityMonitor = startConnectivityMonitor();
    return () => {
      stopConnectivityMonitor();
      store.dispose();
    };
  }, [device, store]);

  return (
    <SessionContext value={store}>
      <UserScope>{children}</UserScope>
    </SessionContext>
  );
}
