import type { PushMessage } from '@fitness/contract';
import type { DevicePush } from './push';

/** Every service refuses more than 4,096 bytes. These leave 500 for the rest, encryption included. */
const TITLE_BYTES = 600;
const BODY_BYTES = 2996;
const ELLIPSIS = '…';

const graphemes = new Intl.Segmenter();
const bytesInJson = (text: string): number => Buffer.byteLength(JSON.stringify(text)) - 2;

function truncate(text: string, limit: number): string {
  if (bytesInJson(text) <= limit) return text;
  let used = bytesInJson(ELLIPSIS);
  for (const { segment, index } of graphemes.segment(text)) {
    used += bytesInJson(segment);
    if (used > limit) return text.slice(0, index) + ELLIPSIS;
  }
  return text;
}

export function webPushPayload({ collapseKey, title, body, path }: DevicePush): PushMessage {
  return {
    id: collapseKey,
    title: truncate(title, TITLE_BYTES),
    body: truncate(body, BODY_BYTES),
    path,
  };
}

// These two shapes are the ones that expo-notifications reads.

export function apnsPayload({ title, body, path }: DevicePush): object {
  const alert = { title: truncate(title, TITLE_BYTES), body: truncate(body, BODY_BYTES) };
  return { aps: { alert, sound: 'default' }, body: { path } };
}

export function fcmData({
  collapseKey,
  title,
  body,
  path,
  topic,
}: DevicePush): Record<string, string> {
  return {
    title: truncate(title, TITLE_BYTES),
    message: truncate(body, BODY_BYTES),
    body: JSON.stringify({ path }),
    channelId: topic ?? 'bookings',
    // The tag replaces an earlier push. `collapse_key` would not do: FCM keeps only four for a phone.
    tag: collapseKey,
  };
}
