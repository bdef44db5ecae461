import { MINUTE } from '@fitness/time';
import { JWT } from 'google-auth-library';
import { z } from 'zod';
import { secureAddress } from '../settings';
import { type PushSender, retryAfterMs, type SendResult, secondsToLive } from './push';
import { fcmData } from './push-payload';

const SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
/** FCM asks for this wait, and a random extra, after a 429 that names none. */
const QUOTA_WAIT_MS = MINUTE;
const JITTER_MS = 15_000;

/** The key file that Firebase issues. */
export const serviceAccount = z.object({
  project_id: z.string(),
  client_email: z.string(),
  private_key: z.string(),
  token_uri: secureAddress,
});

export interface FcmOptions {
  url: string;
  account: z.infer<typeof serviceAccount>;
  timeoutMs: number;
}

const errorResponse = z.object({
  error: z.object({
    status: z.string(),
    details: z.array(z.object({ errorCode: z.string().optional() })).default([]),
  }),
});

async function toSendResult(response: Response): Promise<SendResult> {
  // A proxy's error page is not JSON.
  const error = errorResponse.safeParse(await response.json().catch(() => {})).data?.error;
  if (response.ok) return { outcome: 'sent' };
  const code = error?.details.find(({ errorCode }) => errorCode)?.errorCode;
  const reason = code ?? error?.status ?? `HTTP ${response.status}`;
  // A bare 404 is a wrong project, and `INVALID_ARGUMENT` may be our payload.
  if (reason === 'UNREGISTERED') return { outcome: 'unregistered' };
  if (response.status === 400 || reason === 'SENDER_ID_MISMATCH') {
    return { outcome: 'rejected', reason };
  }
  return { outcome: 'retry', reason, afterMs: retryAfterMs(response) };
}

export function fcmSender({ url, account, timeoutMs }: FcmOptions): PushSender {
  const address = new URL(`/v1/projects/${account.project_id}/messages:send`, url);
  const createAuth = (): JWT =>
    new JWT({
      email: account.client_email,
      key: account.private_key,
      scopes: SCOPE,
      transporterOptions: {
        timeout: timeoutMs,
        // The outbox retries, with back-off.
        retryConfig: { shouldRetry: () => false },
        // The library ignores the key file's own address.
        fetchImplementation: (_address, request) => fetch(account.token_uri, request),
      },
    });
  let auth = createAuth();

  let throttledAt = Number.NEGATIVE_INFINITY;
  /** Set while every push must wait. A clock that steps back does not lengthen the wait. */
  function throttled(now: number): SendResult | undefined {
    if (Math.abs(now - throttledAt) >= QUOTA_WAIT_MS) return undefined;
    const afterMs = throttledAt + QUOTA_WAIT_MS - now + Math.random() * JITTER_MS;
    return { outcome: 'retry', reason: 'Waiting after a 429', afterMs };
  }

  return {
    async send(push, now) {
      const waiting = throttled(now);
      if (waiting) return waiting;
      const startedAt = performance.now();
      const used = auth;
      const { token } = await used.getAccessToken();
      const android = { priority: 'high', ttl: `${secondsToLive(push, now)}s` };
      const response = await fetch(address, {
        method: 'POST',
        headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
        body: JSON.stringify({ message: { token: push.token, data: fcmData(push), android } }),
        signal: AbortSignal.timeout(timeoutMs),
      });
      if (response.status === 401 && auth === used) auth = createAuth();
      const result = await toSendResult(response);
      if (response.status !== 429 || retryAfterMs(response)) return result;
      throttledAt = now + (performance.now() - startedAt);
      return throttled(throttledAt) ?? result;
    },
  };
}
