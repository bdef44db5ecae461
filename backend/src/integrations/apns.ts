import type { ClientHttp2Session } from 'node:http2';
import { isIP } from 'node:net';
import { connect, type TLSSocket } from 'node:tls';
import apn from '@parse/node-apn';
import type { DevicePush, PushSender, SendResult } from './push';
import { apnsPayload } from './push-payload';

interface ApnsOptions {
  url: string;
  token: apn.ProviderToken;
  bundleId: string;
  /** Trusted in place of the usual authorities. */
  ca?: string;
  timeoutMs: number;
}

function toSendResult({ status, response, error }: apn.ResponseFailure): SendResult {
  const reason = response?.reason ?? error?.message ?? `HTTP ${status}`;
  if (status === 410) return { outcome: 'unregistered' };
  // `BadDeviceToken` is also the response to a good token sent to the wrong environment.
  const isFinal = (status === 400 && reason !== 'IdleTimeout') || status === 413;
  return { outcome: isFinal ? 'rejected' : 'retry', reason };
}

export function apnsSender(options: ApnsOptions): PushSender {
  const { url, token, bundleId, ca, timeoutMs } = options;
  const { hostname: host, port } = new URL(url);

  // The library neither drops a connection that has gone silent nor closes one, so we hold it.
  let socket: TLSSocket | undefined;
  const createConnection = (): TLSSocket => {
    const servername = isIP(host) ? undefined : host;
    socket = connect({ host, port: Number(port || 443), servername, ca, ALPNProtocols: ['h2'] });
    return socket;
  };
  const provider = new apn.Provider({
    token,
    address: host,
    requestTimeout: timeoutMs,
    // The outbox retries, with back-off.
    connectionRetryLimit: 0,
    ...{ createConnection },
  });

  const { client } = provider as unknown as { client: { session?: ClientHttp2Session } };
  let authenticated: ClientHttp2Session | undefined;
  const isAuthenticated = (): boolean =>
    !!authenticated && !authenticated.closed && !authenticated.destroyed;

  async function post(push: DevicePush): Promise<SendResult> {
    const notification = new apn.Notification({
      topic: bundleId,
      pushType: 'alert',
      collapseId: push.collapseKey,
      expiry: Math.floor(push.expiresAt / 1000),
      rawPayload: apnsPayload(push),
    });
    const [used, bytesBefore] = [socket, socket?.bytesRead];
    const [failure] = (await provider.send(notification, encodeURIComponent(push.token))).failed;
    if (!failure || (failure.status && failure.status !== 403)) authenticated = client.session;
    if (!failure) return { outcome: 'sent' };
    if (used?.bytesRead === bytesBefore) used?.destroy();
    return toSendResult(failure);
  }

  // APNs allows one stream on a new connection, until a request on it has authenticated.
  let first: Promise<SendResult> | undefined;
  return {
    async send(push) {
      if (isAuthenticated()) return post(push);
      if (!first) {
        first = post(push).finally(() => {
          first = undefined;
        });
        return first;
      }
      await first;
      return isAuthenticated() ? post(push) : { outcome: 'retry', reason: 'Not connected' };
    },
    close() {
      void provider.shutdown();
      socket?.destroy();
    },
  };
}
