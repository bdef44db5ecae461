import { jest } from '@jest/globals';
import { configure } from '@testing-library/react-native';

// Stand-ins for the native modules that every screen needs.

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('expo-secure-store', () => {
  const keychain = new Map<string, string>();
  return {
    getItemAsync: async (key: string) => keychain.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => void keychain.set(key, value),
    deleteItemAsync: async (key: string) => void keychain.delete(key),
  };
});

jest.mock('expo-crypto', () => {
  const crypto: typeof import('node:crypto') = require('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    randomUUID: () => crypto.randomUUID(),
    digestStringAsync: async (algorithm: string, text: string) =>
      crypto.createHash(algorithm).update(text).digest('hex'),
  };
});

jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));

jest.mock('expo-notifications', () => require('./notifications').expoNotifications);

jest.mock('@/lib/settings', () => ({
  ...jest.requireActual<object>('@/lib/settings'),
  apiUrl: `${process.env.FAKE_SERVER_URL}/api`,
}));

// Long enough for the app's own 10-second timeout, on a busy machine.
configure({ asyncUtilTimeout: 40_000 });
