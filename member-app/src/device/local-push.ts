import { collectSamplePushes, type PushMessage, type Topic } from '@fitness/contract';
import { toast } from '@fitness/ui';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { call } from '@/lib/api';
import type { PushEvent } from '@/lib/push-event';
import { type PushService, sendDeviceToken } from './push-service';

const TOKEN_KEY = 'local-push-token';
const POLL_MS = 2000;

interface LocalPush extends PushService {
  topics: Topic[];
  /** Shows a push, with a toast in place of the system's banner. */
  fire(message: PushMessage): void;
}

const handlers = new Set<(event: PushEvent) => void>();

const newToken = (): string => `local-${randomUUID()}`;

async function collect(): Promise<PushMessage[]> {
  const token = await AsyncStorage.getItem(TOKEN_KEY);
  return token ? (await call(collectSamplePushes, { body: { token } })).messages : [];
}

/** The demo's service. Its token lasts until a sign-out, and holding one is its permission. */
export const localPush: LocalPush = {
  topics: [],

  hasPermission: async () => (await AsyncStorage.getItem(TOKEN_KEY)) !== null,

  requestPermission: async () => !!(await localPush.getToken()),

  async getToken() {
    const token = (await AsyncStorage.getItem(TOKEN_KEY)) ?? newToken();
    await AsyncStorage.setItem(TOKEN_KEY, token);
    return token;
  },

  async setTopics(topics) {
    await sendDeviceToken(localPush, 'local', topics);
    localPush.topics = topics;
  },

  async suspend() {
    if (await localPush.hasPermission()) await AsyncStorage.setItem(TOKEN_KEY, newToken());
  },

  fire({ title, body, path }) {
    const emit = (tapped: boolean): void => {
      for (const handler of handlers) handler({ path, tapped });
    };
    emit(false);
    toast.info(title, body, () => emit(true));
  },

  onMessage(handler) {
    handlers.add(handler);
    const queue: PushMessage[] = [];
    const poll = setInterval(async () => {
      if (!focusManager.isFocused()) return;
      queue.push(...(await collect().catch(() => [])));
      // One toast replaces another, so they are shown one at a time.
      const next = queue.shift();
      if (next && handlers.has(handler)) localPush.fire(next);
    }, POLL_MS);
    return () => {
      handlers.delete(handler);
      clearInterval(poll);
    };
  },
};
