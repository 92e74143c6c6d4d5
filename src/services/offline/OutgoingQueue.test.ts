import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { createProblem, mockApi, NETWORK_ERROR } from '../../../test/mockApi';
import { createQueryClient } from '../api/queryClient';
import { isUnsent, OutgoingQueue } from './OutgoingQueue';

const openQueues = [];
afterEach(() => openQueues.splice(0).forEach((queue) => queue.close()));

async function openQueue(userId = 'coach-1') {
  const queue = await OutgoingQueue.open(userId, createQueryClient());
  openQueues.push(queue);
  return queue;
}

const createEntry = (url) => ({
  request: { method: 'put', url, body: {} },
  queryKey: [url],
  label: url,
});
const storeEntries = (entries) =>
  AsyncStorage.setItem('queue:coach-1', JSON.stringify({ version: 1, entries }));
const listOperations = (requests) => requests.map((request) => request.operation);
const waitUntilSent = (queue) =>
  waitFor(() => expect(queue.getEntries().some(isUnsent)).toBe(false));

test('entries made offline are sent in order after a restart and a reconnection', async () => {
  const requests = mockApi({ 'PUT /first': null, 'PUT /second': null });
  onlineManager.setOnline(false);
  const queue = await openQueue();
  await queue.enqueue(createEntry('/first'));
  await queue.enqueue(createEntry('/second'));
  queue.close();

  const restartedQueue = await openQueue();
  onlineManager.setOnline(true);
  await waitUntilSent(restartedQueue);

  expect(listOperations(requests)).toEqual(['PUT /first', 'PUT /second']);
});

test('a rejected entry is reported and does not block the next', async () => {
  mockApi({ 'PUT /first': createProblem(404, 'not_found'), 'PUT /second': null });
  const queue = await openQueue();

  await queue.enqueue(createEntry('/first'));
  await queue.enqueue(createEntry('/second'));
  await waitUntilSent(queue);

  expect(queue.getEntries()).toMatchObject([
    { rejection: "This isn't available any more." },
    { sentAt: expect.any(Number) },
  ]);
});

test.each([
  ['a network error', NETWORK_ERROR],
  ['401', createProblem(401, 'unauthenticated')],
  ['503', createProblem(503, 'service_unavailable')],
  ["a proxy's 404", createProblem(404, undefined)],
])('an entry stays unsent after %s', async (_description, response) => {
  const requests = mockApi({ 'PUT /first': response });
  await storeEntries([createEntry('/first')]);

  await (await openQueue()).flush();

  expect(requests).toHaveLength(1);
  expect((await openQueue()).getEntries().filter(isUnsent)).toHaveLength(1);
});

test("an entry leaves the array of another query's entries identical", async () => {
  onlineManager.setOnline(false);
  const queue = await openQueue();
  await queue.enqueue(createEntry('/first'));
  const firstEntries = queue.getQueryEntries(['/first']);

  await queue.enqueue(createEntry('/second'));

  expect(firstEntries).toHaveLength(1);
  expect(queue.getQueryEntries(['/first'])).toBe(firstEntries);
});

test("another user's queue is empty", async () => {
  onlineManager.setOnline(false);
  await (await openQueue('coach-1')).enqueue(createEntry('/first'));

  expect((await openQueue('coach-2')).getEntries()).toEqual([]);
});

test('a queue stored in format version 1 opens whole', async () => {
  const entries = [createEntry('/first')];
  await storeEntries(entries);

  expect((await openQueue()).getEntries()).toEqual(entries);
});

test('entries that the storage failed to read at start-up are not overwritten', async () => {
  onlineManager.setOnline(false);
  await storeEntries([createEntry('/first')]);
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('database is locked'));
  const queue = await openQueue();

  await queue.enqueue(createEntry('/second'));

  const restartedQueue = await openQueue();
  expect(restartedQueue.getEntries().map(({ label }) => label)).toEqual(['/first', '/second']);
});

test('a stored queue that is not JSON opens empty', async () => {
  await AsyncStorage.setItem('queue:coach-1', '{"version":1,"entr');

  expect((await openQueue()).getEntries()).toEqual([]);
});
