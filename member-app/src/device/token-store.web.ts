import AsyncStorage from '@react-native-async-storage/async-storage';
import type { SecretStore } from './token-store';

/** A browser has no keychain, so tokens go in the site's own storage. */
const storeAt = (key: string): SecretStore => ({
  read: () => AsyncStorage.getItem(key),
  write: (value) => AsyncStorage.setItem(key, value),
  erase: () => AsyncStorage.removeItem(key),
});

export const tokenStore = storeAt('sign-in-token');
export const signedOutStore = storeAt('signed-out-tokens');
