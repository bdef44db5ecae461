import type { DevicePlatform, PushMessage, Topic } from '@fitness/contract';
import { DAY } from '@fitness/time';

/** The longest that a sender waits for any one response. */
export const PUSH_TIMEOUT_MS = 10_000;

/** One push for one device. */
export interface DevicePush extends PushMessage {
  token: string;
  topic: Topic | null;
  expiresAt: number;
  /** It replaces an earlier push with this key: a repeat of itself, or one about the same class. */
  collapseKey: string;
}

export type SendResult =
  | { outcome: 'sent' }
  /** The app is gone from the device. */
  | { outcome: 'unregistered' }
  /** It will never be accepted, but the fault may be ours, so the token may be good. */
  | { outcome: 'rejected'; reason: string }
  | { outcome: 'retry'; reason: string; afterMs?: number };

export interface PushSender {
  /** A rejection counts as `retry`. */
  send(push: DevicePush, now: number): Promise<SendResult>;
  close?(): void;
}

export interface WebPushSender extends PushSender {
  /** The VAPID key that browsers subscribe to. */
  publicKey: string;
  accepts(token: string): boolean;
}

export type PushSenders = Partial<Record<DevicePlatform, PushSender>> & { web?: WebPushSender };

/** FCM, which is also Chrome's push service, keeps a push for at most four weeks. */
export function secondsToLive({ expiresAt }: DevicePush, now: number): number {
  return Math.max(0, Math.floor(Math.min(expiresAt - now, 28 * DAY) / 1000));
}

export function retryAfterMs({ headers }: Response): number | undefined {
  return Number(headers.get('retry-after')) * 1000 || undefined;
}
