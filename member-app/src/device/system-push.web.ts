import type { PushEvent } from '@/lib/push-event';
import { type PushService, sendDeviceToken, withTokenTimeout } from './push-service';
import type * as native from './system-push';

async function unsubscribe(): Promise<void> {
  const registration = await navigator.serviceWorker.getRegistration();
  await (await registration?.pushManager.getSubscription())?.unsubscribe();
}

/** Subscribing again returns the same subscription, unless the server's key has changed. */
async function subscribe(applicationServerKey: string): Promise<PushSubscription> {
  const { pushManager } = await navigator.serviceWorker.ready;
  const options = { userVisibleOnly: true, applicationServerKey };
  return pushManager.subscribe(options).catch(async (error: Error) => {
    if (error.name !== 'InvalidStateError') throw error;
    await unsubscribe();
    return pushManager.subscribe(options);
  });
}

/** Web Push. An iPhone has it only once the app is on the Home Screen. */
export const systemPush: typeof native.systemPush = (webPushKey) => {
  if (!webPushKey || !navigator.serviceWorker || !('PushManager' in window)) return undefined;
  const webPush: PushService = {
    promptNeedsTap: true,
    hasPermission: async () => Notification.permission === 'granted',
    requestPermission: async () => (await Notification.requestPermission()) === 'granted',
    getToken: async () => JSON.stringify(await withTokenTimeout(subscribe(webPushKey))),
    setTopics: (topics) => sendDeviceToken(webPush, 'web', topics),
    suspend: unsubscribe,
    onMessage(handler) {
      const listener = ({ data }: MessageEvent<PushEvent>): void => handler(data);
      navigator.serviceWorker.addEventListener('message', listener);
      return () => navigator.serviceWorker.removeEventListener('message', listener);
    },
  };
  return webPush;
};
