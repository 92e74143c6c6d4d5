import type { QueryClient } from '@tanstack/react-query';
import { api, setApiCredentials } from './api/client';
import { profileQueryOptions } from './api/profile';
import { createQueryClient } from './api/queryClient';
import type { Schema } from './api/types';
import type { Device, StoredCredentials } from './device/Device';
import { OutgoingQueue } from './offline/OutgoingQueue';
import { openPersistedCache } from './offline/persistedCache';

/** Everything that belongs to one signed-in user. Nothing in it is shared with the next user. */
interface Session {
  userId: string;
  queryClient: QueryClient;
  queue: OutgoingQueue;
  eraseCache(): Promise<void>;
}

type SessionState =
  | { status: 'restoring' }
  | { status: 'signed_out'; hasExpired: boolean }
  | { status: 'signed_in'; session: Session };

export class SessionStore {
  private state: SessionState = { status: 'restoring' };
  private readonly listeners = new Set<() => void>();

  constructor(private readonly device: Device) {}

  getState = (): SessionState => this.state;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  async restore(): Promise<void> {
    // An unreadable keychain entry, such as one restored from another phone, means signed out.
    const credentials = await this.device.tokenStorage.load().catch(() => null);
    if (credentials) await this.openSession(credentials);
    else this.setState({ status: 'signed_out', hasExpired: false });
  }

  /** Stops the background work of the current session without ending it. */
  dispose(): void {
    if (this.state.status === 'signed_in') this.state.session.queue.close();
  }

  /** Starts the session of a `token` that the server has just issued. */
  signIn = async (token: string): Promise<void> => {
    setApiCredentials({ token, onRejected: () => undefined });
    const profile = await api.get('/me');
    const credentials = { token, userId: profile.id };
    await this.device.tokenStorage.save(credentials);
    await this.openSession(credentials, profile);
  };

  /** Erases the user's token, cache, queue and pushes from the phone, also when the server is unreachable. */
  signOut = async (): Promise<void> => {
    if (this.state.status !== 'signed_in') return;
    const { session } = this.state;
    const revocation = api.post('/auth/signout').catch(() => this.device.push.unregister());
    await this.closeSession(session, false);
    await session.queue.erase();
    await Promise.allSettled([revocation, this.device.push.dismissDelivered()]);
  };

  private async openSession({ token, userId }: StoredCredentials, profile?: Schema<'Profile'>) {
    const queryClient = createQueryClient();
    const eraseCache = await openPersistedCache(queryClient, userId);
    if (profile) queryClient.setQueryData(profileQueryOptions.queryKey, profile);
    const queue = await OutgoingQueue.open(userId, queryClient);
    const session = { userId, queryClient, queue, eraseCache };
    setApiCredentials({ token, onRejected: () => void this.closeSession(session, true) });
    this.setState({ status: 'signed_in', session });
    void queue.flush();
  }

  private async closeSession(session: Session, hasExpired: boolean): Promise<void> {
    session.queue.close();
    setApiCredentials(null);
    this.setState({ status: 'signed_out', hasExpired });
    await Promise.all([this.device.tokenStorage.clear(), session.eraseCache()]);
  }

  private setState(state: SessionState): void {
    this.state = state;
    this.listeners.forEach((listener) => listener());
  }
}
