import { setImmediate } from 'node:timers/promises';
import { HOUR } from '@fitness/time';
import { encrypt, getVapidHeaders, type VapidKeys } from 'web-push';
import type { Reader } from '../db/tables';
import { sha256 } from '../lib/secrets';
import type { Settings } from '../settings';
import {
  PUSH_TIMEOUT_MS,
  type PushSenders,
  retryAfterMs,
  type SendResult,
  secondsToLive,
  type WebPushSender,
} from './push';
import { webPushPayload } from './push-payload';
import { readSubscription } from './web-push-subscription';

const ENCODING = 'aes128gcm';

interface WebPushOptions {
  keys: VapidKeys;
  /** An https address, by which a push service can find out who is sending. */
  subject: string;
  standIn: string | undefined;
  timeoutMs: number;
}

function toSendResult(response: Response): SendResult {
  const { ok, status } = response;
  if (ok) return { outcome: 'sent' };
  if (status === 404 || status === 410) return { outcome: 'unregistered' };
  const reason = `HTTP ${status}`;
  if (status === 408 || status === 429 || status >= 500) {
    return { outcome: 'retry', reason, afterMs: retryAfterMs(response) };
  }
  return { outcome: 'rejected', reason };
}

function webPushSender({ keys, subject, standIn, timeoutMs }: WebPushOptions): WebPushSender {
  // Apple asks for a new signature at most once an hour. Each lasts twelve.
  const signatures = new Map<string, string>();
  let signedAt = 0;
  function authorizationFor(origin: string): string {
    if (Math.abs(Date.now() - signedAt) > HOUR) {
      signatures.clear();
      signedAt = Date.now();
    }
    const signature =
      signatures.get(origin) ??
      getVapidHeaders(origin, subject, keys.publicKey, keys.privateKey, ENCODING).Authorization;
    signatures.set(origin, signature);
    return signature;
  }

  // Encrypting a whole batch at once would hold up every request, so each push takes its own turn.
  let turn: Promise<void> = Promise.resolve();

  return {
    publicKey: keys.publicKey,
    accepts: (token) => readSubscription(token, standIn) !== undefined,
    async send(push, now) {
      turn = turn.then(() => setImmediate());
      await turn;
      // Checked again, since it may have been stored under other settings.
      const to = readSubscription(push.token, standIn);
      if (!to) return { outcome: 'rejected', reason: 'Not a browser maker’s push service' };
      const payload = JSON.stringify(webPushPayload(push));
      const response = await fetch(to.endpoint, {
        method: 'POST',
        headers: {
          authorization: authorizationFor(new URL(to.endpoint).origin),
          'content-encoding': ENCODING,
          'content-type': 'application/octet-stream',
          ttl: String(secondsToLive(push, now)),
          urgency: 'high',
          topic: sha256(push.collapseKey).slice(0, 32),
        },
        body: new Uint8Array(encrypt(to.keys.p256dh, to.keys.auth, payload, ENCODING).cipherText),
        // A redirect could lead to any host.
        redirect: 'manual',
        signal: AbortSignal.timeout(timeoutMs),
      });
      await response.arrayBuffer();
      return toSendResult(response);
    },
  };
}

/** The keys are in the database, so that every process, and a restored backup, signs alike. */
export async function connectWebPush(
  { PUBLIC_URL, WEB_PUSH_URL: standIn }: Settings,
  db: Reader,
  featuresOff: string[],
  timeoutMs: number = PUSH_TIMEOUT_MS,
): Promise<PushSenders> {
  const subject = PUBLIC_URL?.startsWith('https:')
    ? PUBLIC_URL
    : standIn?.replace('http:', 'https:');
  if (!subject) {
    featuresOff.push('Push to browsers is off: set PUBLIC_URL to the centre’s https address');
    return {};
  }
  const { value } = await db
    .selectFrom('meta')
    .select('value')
    .where('key', '=', 'vapidKeys')
    .executeTakeFirstOrThrow();
  return { web: webPushSender({ keys: JSON.parse(value), subject, standIn, timeoutMs }) };
}
