import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import type { TokenStorage } from './Device';

const STORAGE_KEY = 'credentials';

/** A signed-in user has a cache in AsyncStorage. Deleting the app erases it, but not iOS's keychain. */
async function checkIsFreshInstall(): Promise<boolean> {
  return (await AsyncStorage.getAllKeys()).length === 0;
}

export const tokenStorage: TokenStorage = {
  async load() {
    if (await checkIsFreshInstall()) await SecureStore.deleteItemAsync(STORAGE_KEY);
    const stored = await SecureStore.getItemAsync(STORAGE_KEY);
    return stored ? JSON.parse(stored) : null;
  },
  save: (credentials) =>
    SecureStore.setItemAsync(STORAGE_KEY, JSON.stringify(credentials), {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  clear: () => SecureStore.deleteItemAsync(STORAGE_KEY),
};
