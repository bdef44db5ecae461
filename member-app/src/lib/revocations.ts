// Signing out works offline, so its token is kept, unused, until the server can be told.
import { createHttpClient } from '@fitness/client';
import { HttpError, signOut } from '@fitness/contract';
import { signedOutStore } from '@/device/token-store';
import { createSerialQueue } from './serial-queue';
import { apiUrl } from './settings';

const enqueue = createSerialQueue();

const readTokens = async (): Promise<string[]> => (await signedOutStore.read())?.split(' ') ?? [];

function updateTokens(update: (tokens: string[]) => string[]): Promise<void> {
  return enqueue(async () => {
    const tokens = update(await readTokens());
    await (tokens.length > 0 ? signedOutStore.write(tokens.join(' ')) : signedOutStore.erase());
  });
}

export function queueRevocation(token: string): Promise<void> {
  return updateTokens((tokens) => [...tokens, token]);
}

/** Rejects unless every queued token has stopped working. */
export async function sendRevocations(): Promise<void> {
  for (const token of await readTokens()) {
    const callAs = createHttpClient({ baseUrl: apiUrl, token: () => token, onTokenRejected() {} });
    await callAs(signOut).catch((error: unknown) => {
      if (!(error instanceof HttpError && error.code === 'unauthorized')) throw error;
    });
    await updateTokens((tokens) => tokens.filter((each) => each !== token));
  }
}
