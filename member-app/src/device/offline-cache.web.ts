import type * as native from './offline-cache';

/** Has the browser keep the app's page and a bundled picture, so that they are there offline. */
export const cacheForOffline: typeof native.cacheForOffline = (picture) => {
  // In a web build, a required picture is its address and size.
  new Image().src = (picture as unknown as { uri: string }).uri;
  // Browsers offer this only over HTTPS or on localhost, and some refuse it in private windows.
  navigator.serviceWorker?.register('/offline-page.js').catch(() => {});
};
