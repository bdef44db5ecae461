import type { PushMessage } from '@fitness/contract';
import { type PushEvent as AppPushEvent, isPushedScreen } from '../src/lib/push-event';
import { appWindows } from './windows';

declare const self: ServiceWorkerGlobalScope;

/** Every push is shown, even with the app open: Safari ends a subscription that hides one. */
export async function onPush({ data }: PushEvent): Promise<void> {
  if (!data) return;
  const { id, title, body, path }: PushMessage = data.json();
  await self.registration.showNotification(title, {
    body,
    tag: id,
    data: path,
    icon: '/icons/192.png',
    badge: '/icons/badge.png',
  });
  for (const window of await appWindows()) {
    window.postMessage({ path, tapped: false } satisfies AppPushEvent);
  }
}

export async function onNotificationClick({ notification }: NotificationEvent): Promise<void> {
  notification.close();
  const path: unknown = notification.data;
  const [window] = await appWindows();
  if (window) {
    window.postMessage({ path, tapped: true } satisfies AppPushEvent);
    await window.focus();
  } else {
    await self.clients.openWindow(isPushedScreen(path) ? path : '/');
  }
}
