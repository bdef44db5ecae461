import type { SignInBrowser } from './sign-in-browser';

const KEY = 'sign-in-nonce';

/** The tab itself goes to Apple, as a pop-up may be blocked. The app starts afresh on its return. */
export const signInBrowser: SignInBrowser = {
  app: 'browser',
  saveNonce: async (nonce) => sessionStorage.setItem(KEY, nonce),
  readNonce: async () => sessionStorage.getItem(KEY),
  visit: ({ url }) => new Promise(() => location.replace(url)),
};
