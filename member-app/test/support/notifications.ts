// A stand-in for expo-notifications, and `phone` for a test to act as its owner.
import { EventEmitter } from 'node:events';
import { Platform } from 'react-native';

const events = new EventEmitter();
let pushes = 0;

const FALLBACK_CHANNEL = 'expo_notifications_fallback_notification_channel';
const NONE = 2;

const notificationOf = (data: unknown) => ({
  request: { identifier: `push ${++pushes}`, content: { data } },
});

/** What APNs or FCM hands to the phone. */
export type Payload = Record<string, unknown> & { body: unknown; channelId?: string };

/** As the library's native code reads it: an object on iOS, and JSON in a string on Android. */
const dataOf = ({ body }: Payload) => (Platform.OS === 'ios' ? body : JSON.parse(String(body)));

const fresh = () => ({
  token: 'a'.repeat(64),
  granted: false,
  /** What the owner answers when prompted. */
  willAllow: true,
  prompts: 0,
  /** Android's, with the importance of each. */
  channels: new Map<string, number>(),
  /** Whether iOS is registered with APNs. */
  registered: false,
  lastTap: null as object | null,
});

function tap(data: unknown): void {
  phone.lastTap = { notification: notificationOf(data) };
  events.emit('tapped', phone.lastTap);
}

export const phone = {
  ...fresh(),
  reset: (): void => void Object.assign(phone, fresh()),
  isHeard: (): boolean => events.listenerCount('tapped') > 0,
  receive: (path: unknown) => events.emit('received', notificationOf({ path })),
  tap: (path: unknown) => tap({ path }),
  tapPayload: (payload: Payload) => tap(dataOf(payload)),
  /** Whether the system would show a push on this channel. */
  shows(channelId: string): boolean {
    if (Platform.OS === 'ios') return phone.registered;
    return (phone.channels.get(channelId) ?? phone.channels.get(FALLBACK_CHANNEL)) !== NONE;
  },
  renewToken(token: string): void {
    phone.token = token;
    events.emit('token', { data: token });
  },
};

const listening = (event: string) => (listener: (value: unknown) => void) => {
  events.on(event, listener);
  return { remove: () => events.off(event, listener) };
};

export const expoNotifications = {
  AndroidImportance: { NONE, DEFAULT: 5, HIGH: 6 },
  setNotificationHandler: () => {},
  setNotificationChannelAsync: async (id: string, { importance }: { importance: number }) =>
    phone.channels.set(id, importance),
  deleteNotificationChannelAsync: async (id: string) => phone.channels.delete(id),
  async unregisterForNotificationsAsync() {
    phone.registered = false;
  },
  getPermissionsAsync: async () => ({ granted: phone.granted }),
  async requestPermissionsAsync() {
    if (!phone.granted && (Platform.OS === 'ios' || phone.channels.size > 0)) {
      phone.prompts += 1;
      phone.granted = phone.willAllow;
    }
    return { granted: phone.granted };
  },
  async getDevicePushTokenAsync() {
    phone.registered = true;
    phone.renewToken(phone.token);
    return { type: Platform.OS, data: phone.token };
  },
  getLastNotificationResponse: () => phone.lastTap,
  clearLastNotificationResponse() {
    phone.lastTap = null;
  },
  addNotificationReceivedListener: listening('received'),
  addNotificationResponseReceivedListener: listening('tapped'),
  addPushTokenListener: listening('token'),
};
