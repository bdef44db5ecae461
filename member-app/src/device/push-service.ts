import { type DevicePlatform, registerDevice, type Topic } from '@fitness/contract';
import { call } from '@/lib/api';

export interface PushEvent {
  /** The screen that the push is about, not yet validated. */
  path: unknown;
  /** False when it has only arrived. */
  tapped: boolean;
}

export interface PushService {
  /** Never prompts. */
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  getToken(): Promise<string>;
  /** Gives the server the token and topics, and links them to whoever is signed in. */
  setTopics(topics: Topic[]): Promise<void>;
  /** Also reports the tap that launched the app. Returns a function that unsubscribes. */
  onMessage(handler: (event: PushEvent) => void): () => void;
  onNewToken?(handler: () => void): () => void;
}

export async function sendDeviceToken(
  service: PushService,
  platform: DevicePlatform,
  topics: Topic[],
): Promise<void> {
  await call(registerDevice, { body: { token: await service.getToken(), platform, topics } });
}

export const TOPIC_LABELS: Record<Topic, string> = {
  news: 'News',
  events: 'Events',
  offers: 'Offers',
  reminders: 'Booking reminders',
};
