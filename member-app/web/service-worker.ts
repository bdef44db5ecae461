// Keeps the app's files, and opens the app from them without waiting for the network.
import {
  addRoute,
  createHandlerBoundToURL,
  type PrecacheEntry,
  precache,
} from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { onNotificationClick, onPush } from './notifications';
import { appWindows, NOT_THE_APP } from './windows';

declare const self: ServiceWorkerGlobalScope;
/** Every exported file, filled in by `scripts/finish-web-export.ts`. */
declare const APP_FILES: PrecacheEntry[];

const TAKE_OVER = 'take-over';

precache(APP_FILES);
const savedPage = createHandlerBoundToURL('/index.html');

/**
 * A new release's worker deletes the old files, so it waits while a window still needs them. It
 * takes over when the app is opened or reloaded with no other window, and the page loads again.
 */
const openApp: typeof savedPage = async (options) => {
  const { waiting } = self.registration;
  if (!waiting) return savedPage(options);
  const windows = await appWindows();
  if (windows.length > 1 || windows.some(({ url }) => url !== options.request.url)) {
    return savedPage(options);
  }
  waiting.postMessage(TAKE_OVER);
  return new Response('', { headers: { 'content-type': 'text/html', refresh: '0' } });
};

registerRoute(new NavigationRoute(openApp, { denylist: [NOT_THE_APP] }));
addRoute();

// The app saves the map's pictures itself, with `cacheMapForOffline`.
registerRoute(
  ({ url }) => url.pathname.startsWith('/api/map/images/'),
  async ({ request }) => (await caches.match(request, { ignoreVary: true })) ?? fetch(request),
);

self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));
self.addEventListener('message', ({ data }) => data === TAKE_OVER && self.skipWaiting());
self.addEventListener('push', (event) => event.waitUntil(onPush(event)));
self.addEventListener('notificationclick', (event) => event.waitUntil(onNotificationClick(event)));
