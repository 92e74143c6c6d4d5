import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { hashKey, type Query, type QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { profileQueryOptions } from '../api/profile';

const MAX_AGE_MS = 30 * 24 * 60 * 60 * 1000;

/** Android cannot read an AsyncStorage value above 2 MB. */
export const MAX_SERIALIZED_LENGTH = 900_000;

function shouldDehydrateQuery({ state, meta }: Query): boolean {
  const isRecent = Date.now() - state.dataUpdatedAt < MAX_AGE_MS;
  return state.data !== undefined && isRecent && !meta?.isMemoryOnly;
}

/** The profile is first, because no screen opens without it; then the most recently updated. */
function getRetentionPriority({ queryHash, state }: Pick<Query, 'queryHash' | 'state'>): number {
  return queryHash === hashKey(profileQueryOptions.queryKey) ? Infinity : state.dataUpdatedAt;
}

/** Keeps the queries of highest priority that fit, without the error of a failed refetch. */
function serializeClient({ clientState, ...client }: PersistedClient): string {
  let remainingLength = MAX_SERIALIZED_LENGTH;
  const queries = [...clientState.queries]
    .sort((a, b) => getRetentionPriority(b) - getRetentionPriority(a))
    .map((query) => ({
      ...query,
      state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
    }))
    .filter((query) => {
      const { length } = JSON.stringify(query);
      if (length > remainingLength) return false;
      remainingLength -= length;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

/** Restores the cache of `userId` and saves each change. Returns the function that erases it. */
export async function openPersistedCache(queryClient: QueryClient, userId: string) {
  let isErased = false;
  const persister = createAsyncStoragePersister({
    key: `cache:${userId}`,
    serialize: serializeClient,
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      // Writes are throttled, so one can be due after the cache was erased.
      setItem: async (key, value) => (isErased ? undefined : AsyncStorage.setItem(key, value)),
      removeItem: (key) => AsyncStorage.removeItem(key),
    },
  });
  // Response shapes can change between versions of the app.
  const options = { queryClient, persister, buster: Constants.expoConfig?.version };

  // An unreadable cache is removed by the library, and the app starts without it.
  await persistQueryClientRestore({ ...options, maxAge: MAX_AGE_MS }).catch(() => undefined);
  const unsubscribe = persistQueryClientSubscribe({
    ...options,
    dehydrateOptions: { shouldDehydrateQuery },
  });

  return async () => {
    isErased = true;
    unsubscribe();
    await persister.removeClient();
  };
}
