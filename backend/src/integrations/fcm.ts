import { DAY } from '@fitness/time';
import { JWT } from 'google-auth-library';
import { z } from 'zod';
import { secureAddress } from '../settings';
import type { PushSender, SendResult } from './push';
import { fcmData } from './push-payload';

const SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
const MAX_TTL_MS = 28 * DAY;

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
  const afterMs = Number(response.headers.get('retry-after')) * 1000 || undefined;
  return { outcome: 'retry', reason, afterMs };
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

  return {
    async send(push, now) {
      const used = auth;
      const { token } = await used.getAccessToken();
      const seconds = Math.floor(Math.min(push.expiresAt - now, MAX_TTL_MS) / 1000);
      const android = { priority: 'high', ttl: `${Math.max(seconds, 0)}s` };
      const response = await fetch(address, {
        method: 'POST',
        headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
        body: JSON.stringify({ message: { token: push.token, data: fcmData(push), android } }),
        signal: AbortSignal.timeout(timeoutMs),
      });
      if (response.status === 401 && auth === used) auth = createAuth();
      return toSendResult(response);
    },
  };
}
