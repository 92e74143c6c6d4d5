import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { createTestDevice } from '../../test/createTestDevice';
import { createProblem, mockApi, NETWORK_ERROR } from '../../test/mockApi';
import { api } from './api/client';
import { MEMORY_ONLY } from './api/queryClient';
import { MAX_SERIALIZED_LENGTH } from './offline/persistedCache';
import { SessionStore } from './session';

const CACHE_KEY = 'cache:user-1';
const QUEUE_KEY = 'queue:user-1';

const stores = [];

// A session's throttled cache write would otherwise arrive during the next test.
afterEach(() =>
  Promise.all(stores.splice(0).map((store) => store.getState().session?.eraseCache())),
);

async function restoreSession() {
  const device = createTestDevice({ token: 'test-token', userId: 'user-1' });
  const store = new SessionStore(device);
  stores.push(store);
  await store.restore();
  return { device, store, ...store.getState().session };
}

async function cacheQuery(queryClient, name, data, options = {}) {
  await queryClient.fetchQuery({ queryKey: [name], queryFn: () => data, ...options });
}

const waitUntilCached = (text) =>
  waitFor(async () => expect(await AsyncStorage.getItem(CACHE_KEY)).toContain(text));

async function enqueueOffline(queue) {
  onlineManager.setOnline(false);
  await queue.enqueue({ request: { method: 'put', url: '/mark' }, queryKey: [], label: 'Mark' });
}

test('a query is restored after a restart', async () => {
  await cacheQuery((await restoreSession()).queryClient, 'news', 'Pool closed');
  await waitUntilCached('Pool closed');

  const { queryClient } = await restoreSession();

  expect(queryClient.getQueryData(['news'])).toBe('Pool closed');
});

test('a memory-only query is never stored', async () => {
  const { queryClient } = await restoreSession();

  await cacheQuery(queryClient, 'medicalNotes', 'Asthma', MEMORY_ONLY);
  await cacheQuery(queryClient, 'news', 'Pool closed');
  await waitUntilCached('Pool closed');

  expect(await AsyncStorage.getItem(CACHE_KEY)).not.toContain('Asthma');
});

test('a query that does not fit is left out of the stored cache', async () => {
  const { queryClient } = await restoreSession();

  await cacheQuery(queryClient, 'oversized', 'x'.repeat(MAX_SERIALIZED_LENGTH));
  await cacheQuery(queryClient, 'news', 'Pool closed');
  await waitUntilCached('Pool closed');

  expect(await AsyncStorage.getItem(CACHE_KEY)).not.toContain('oversized');
});

test('the profile stays in a cache that newer queries would fill', async () => {
  const { queryClient } = await restoreSession();

  queryClient.setQueryData(['profile'], 'Priya '.repeat(1000), { updatedAt: Date.now() - 1000 });
  queryClient.setQueryData(['roster'], 'x'.repeat(MAX_SERIALIZED_LENGTH - 2000));
  queryClient.setQueryData(['news'], 'Pool closed');
  await waitUntilCached('Pool closed');

  expect(await AsyncStorage.getItem(CACHE_KEY)).toContain('Priya');
});

test("another user's sign-in after a 401 gets neither the cache nor the queue", async () => {
  const responses = [createProblem(401, 'unauthenticated'), { id: 'user-2' }];
  const requests = mockApi({ 'GET /me': () => responses.shift() });
  const { store, queue, queryClient } = await restoreSession();
  await cacheQuery(queryClient, 'news', 'Pool closed');
  await enqueueOffline(queue);
  await expect(api.get('/me')).rejects.toThrow();

  await store.signIn('second-token');

  const { session } = store.getState();
  expect(session.queryClient.getQueryData(['news'])).toBeUndefined();
  expect(session.queue.getEntries()).toEqual([]);
  expect(requests.map(({ operation }) => operation)).not.toContain('PUT /mark');
});

test('a 401 ends the session and keeps the queue', async () => {
  mockApi({ 'GET /me': createProblem(401, 'unauthenticated') });
  const { store, queue } = await restoreSession();
  await enqueueOffline(queue);

  await expect(api.get('/me')).rejects.toThrow();

  expect(store.getState()).toEqual({ status: 'signed_out', hasExpired: true });
  expect(await AsyncStorage.getItem(QUEUE_KEY)).toContain('/mark');
});

test('signing out erases the cache and the queue', async () => {
  mockApi({ 'POST /auth/signout': null });
  const { store, queue, queryClient } = await restoreSession();
  await cacheQuery(queryClient, 'news', 'Pool closed');
  await waitUntilCached('Pool closed');
  await enqueueOffline(queue);

  await store.signOut();

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('signing out without a connection invalidates the push token on the phone', async () => {
  mockApi({ 'POST /auth/signout': NETWORK_ERROR });
  const { store, device } = await restoreSession();

  await store.signOut();

  expect(device.push.unregister).toHaveBeenCalled();
});

test("signing out removes the user's pushes from the notification tray", async () => {
  mockApi({ 'POST /auth/signout': null });
  const { store, device } = await restoreSession();

  await store.signOut();

  expect(device.push.dismissDelivered).toHaveBeenCalled();
});
