import type { DevicePlatform, PushMessage, Topic } from '@fitness/contract';

/** The longest that a sender waits for any one answer. */
export const PUSH_TIMEOUT_MS = 10_000;

/** One push for one device. Its `id` is the same in every attempt, so that a repeat collapses. */
export interface Parcel extends PushMessage {
  token: string;
  topic: Topic | null;
  expiresAt: number;
}

export type Receipt =
  | { outcome: 'sent' }
  /** The app is gone from the device. */
  | { outcome: 'dead' }
  /** It will never be accepted, but the fault may be ours, so the token stays. */
  | { outcome: 'refused'; reason: string }
  | { outcome: 'retry'; reason: string; afterMs?: number };

export interface PushSender {
  /** A rejection counts as `retry`. */
  send(parcel: Parcel, now: number): Promise<Receipt>;
  close?(): void;
}

export type PushSenders = Partial<Record<DevicePlatform, PushSender>>;
