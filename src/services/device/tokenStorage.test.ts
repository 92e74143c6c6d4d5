import AsyncStorage from '@react-native-async-storage/async-storage';
import { tokenStorage } from './tokenStorage';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => items.set(key, value),
    deleteItemAsync: async (key) => items.delete(key),
  };
});

const CREDENTIALS = { token: 'test-token', userId: 'user-1' };

beforeEach(() => AsyncStorage.setItem('cache:user-1', '{}'));

test('saved credentials load from the secure store', async () => {
  await tokenStorage.save(CREDENTIALS);

  expect(await tokenStorage.load()).toEqual(CREDENTIALS);
});

test('cleared credentials load as null', async () => {
  await tokenStorage.save(CREDENTIALS);

  await tokenStorage.clear();

  expect(await tokenStorage.load()).toBeNull();
});

test('credentials from before a reinstall load as null', async () => {
  await tokenStorage.save(CREDENTIALS);

  await AsyncStorage.clear();

  expect(await tokenStorage.load()).toBeNull();
});
