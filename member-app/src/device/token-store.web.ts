import AsyncStorage from '@react-native-async-storage/async-storage';
import type { tokenStore as native } from './token-store';

const KEY = 'sign-in-token';

/** A browser has no keychain, so the token goes in the site's own storage. */
export const tokenStore: typeof native = {
  read: () => AsyncStorage.getItem(KEY),
  write: (token) => AsyncStorage.setItem(KEY, token),
  erase: () => AsyncStorage.removeItem(KEY),
};
