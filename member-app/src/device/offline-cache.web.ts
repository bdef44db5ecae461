import type * as native from './offline-cache';

/** Browsers offer this only over HTTPS or on localhost, and some refuse it in private windows. */
export const cacheAppForOffline: typeof native.cacheAppForOffline = () => {
  if (__DEV__) return;
  // Registering again retries a download that failed, and `update` looks for a new release.
  navigator.serviceWorker
    ?.register('/service-worker.js')
    .then((registration) => registration.update())
    .catch(() => {});
};

async function saveImage(cache: Cache, url: string): Promise<void> {
  if (await cache.match(url)) return;
  const response = await fetch(url);
  if (!response.headers.get('content-type')?.startsWith('image/')) {
    throw new Error(`${url} is not a picture`);
  }
  await cache.put(url, response);
}

/** Saves the map's pictures for the service worker, then drops the last map's. Rejects if one fails. */
export async function cacheMapForOffline(urls: string[]): Promise<void> {
  const cache = await globalThis.caches?.open('map');
  if (!cache) return;
  const wanted = urls.map((url) => new URL(url, location.href).href);
  await Promise.all(wanted.map((url) => saveImage(cache, url)));
  for (const saved of await cache.keys()) {
    if (!wanted.includes(saved.url)) await cache.delete(saved);
  }
}

/** The service worker responds from the saved copy. */
export const offlineMapUri: typeof native.offlineMapUri = (url) => url;
