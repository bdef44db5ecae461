import type { beginWebSignIn, RequestInput, ResponseOf, WebSignInReturn } from '@fitness/contract';
import * as SecureStore from 'expo-secure-store';
import { openAuthSessionAsync } from 'expo-web-browser';

/** Where Apple's sign-in page is shown, and where the nonce is stored meanwhile. */
export interface SignInBrowser {
  app: RequestInput<typeof beginWebSignIn, 'body'>['app'];
  saveNonce: (nonce: string) => Promise<void>;
  readNonce: () => Promise<string | null>;
  visit: (page: ResponseOf<typeof beginWebSignIn>) => Promise<WebSignInReturn>;
}

const KEY = 'sign-in-nonce';

/** Android may end the app while the browser is in front, so the nonce is not left in memory. */
export const signInBrowser: SignInBrowser = {
  app: 'phone',
  saveNonce: (nonce) => SecureStore.setItemAsync(KEY, nonce),
  readNonce: () => SecureStore.getItemAsync(KEY),
  async visit({ url, returnUrl }) {
    const result = await openAuthSessionAsync(url, returnUrl);
    if (result.type !== 'success') return { error: 'cancelled' };
    return Object.fromEntries(new URL(result.url).searchParams);
  },
};
