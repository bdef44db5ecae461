import * as SecureStore from 'expo-secure-store';

export interface SecretStore {
  read(): Promise<string | null>;
  write(value: string): Promise<void>;
  erase(): Promise<void>;
}

const storeAt = (key: string): SecretStore => ({
  read: () => SecureStore.getItemAsync(key),
  write: (value) => SecureStore.setItemAsync(key, value),
  erase: () => SecureStore.deleteItemAsync(key),
});

export const tokenStore = storeAt('sign-in-token');
/** The tokens that were signed out of, until the server has revoked them. */
export const signedOutStore = storeAt('signed-out-tokens');
