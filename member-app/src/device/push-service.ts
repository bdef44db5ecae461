import { type DevicePlatform, registerDevice, type Topic } from '@fitness/contract';
import { call } from '@/lib/api';
import type { PushEvent } from '@/lib/push-event';
import { useToken } from '@/stores/token';

const TOKEN_TIMEOUT_MS = 10_000;

export interface PushService {
  /** The system shows its permission prompt only straight after a tap. */
  promptNeedsTap?: boolean;
  /** Never prompts. */
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  getToken(): Promise<string>;
  /** Gives the server the token and topics, and links them to whoever is signed in. */
  setTopics(topics: Topic[]): Promise<void>;
  /** Stops a member's pushes on this device, with no connection, until the next `getToken`. */
  suspend(): Promise<void>;
  /** Also reports the tap that launched the app. Returns a function that unsubscribes. */
  onMessage(handler: (event: PushEvent) => void): () => void;
  onNewToken?(handler: () => void): () => void;
}

/** With no signal, asking for a token may neither resolve nor reject. */
export function withTokenTimeout<Token>(asking: Promise<Token>): Promise<Token> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('No push token')), TOKEN_TIMEOUT_MS);
    asking.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Rejects if the sign-in changes meanwhile, since `topics` may be those of a deleted account. */
export async function sendDeviceToken(
  service: PushService,
  platform: DevicePlatform,
  topics: Topic[],
): Promise<void> {
  const signIn = useToken.getState().token;
  const checkSignIn = (): void => {
    if (useToken.getState().token !== signIn) throw new Error('The sign-in changed');
  };
  const token = await service.getToken();
  checkSignIn();
  await call(registerDevice, { body: { token, platform, topics } });
  checkSignIn();
}

export const TOPIC_LABELS: Record<Topic, string> = {
  news: 'News',
  events: 'Events',
  offers: 'Offers',
  reminders: 'Booking reminders',
};
