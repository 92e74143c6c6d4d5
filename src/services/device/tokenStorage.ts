import * as SecureStore from 'expo-secure-store';
import type { TokenStorage } from './Device';

const STORAGE_KEY = 'credentials';

export const tokenStorage: TokenStorage = {
  async load() {
    const stored = await SecureStore.getItemAsync(STORAGE_KEY);
    return stored ? JSON.parse(stored) : null;
  },
  save: (credentials) =>
    SecureStore.setItemAsync(STORAGE_KEY, JSON.stringify(credentials), {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  clear: () => SecureStore.deleteItemAsync(STORAGE_KEY),
};
