// A stand-in for expo-notifications, and `phone` for a test to act as its owner.
import { EventEmitter } from 'node:events';
import { Platform } from 'react-native';

const events = new EventEmitter();
let pushes = 0;

const notificationFor = (path: unknown) => ({
  request: { identifier: `push ${++pushes}`, content: { data: { path } } },
});

const fresh = () => ({
  token: 'a'.repeat(64),
  granted: false,
  /** What the owner answers when prompted. */
  willAllow: true,
  prompts: 0,
  channels: new Set<string>(),
  lastTap: null as object | null,
});

export const phone = {
  ...fresh(),
  reset: (): void => void Object.assign(phone, fresh()),
  isHeard: (): boolean => events.listenerCount('tapped') > 0,
  receive: (path: unknown) => events.emit('received', notificationFor(path)),
  tap(path: unknown): void {
    phone.lastTap = { notification: notificationFor(path) };
    events.emit('tapped', phone.lastTap);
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
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  setNotificationHandler: () => {},
  setNotificationChannelAsync: async (id: string) => phone.channels.add(id),
  getPermissionsAsync: async () => ({ granted: phone.granted }),
  async requestPermissionsAsync() {
    if (!phone.granted && (Platform.OS === 'ios' || phone.channels.size > 0)) {
      phone.prompts += 1;
      phone.granted = phone.willAllow;
    }
    return { granted: phone.granted };
  },
  async getDevicePushTokenAsync() {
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
