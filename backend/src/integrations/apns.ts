import { isIP } from 'node:net';
import { connect, type TLSSocket } from 'node:tls';
import apn from '@parse/node-apn';
import type { PushSender, Receipt } from './push';
import { apnsPayload } from './push-payload';

interface ApnsOptions {
  url: string;
  token: apn.ProviderToken;
  bundleId: string;
  /** Trusted in place of the usual authorities. */
  ca?: string;
  timeoutMs: number;
}

function receiptFor({ status, response, error }: apn.ResponseFailure): Receipt {
  const reason = response?.reason ?? error?.message ?? `HTTP ${status}`;
  if (status === 410) return { outcome: 'dead' };
  // `BadDeviceToken` is also the answer to a good token sent to the wrong environment.
  const isFinal = (status === 400 && reason !== 'IdleTimeout') || status === 413;
  return { outcome: isFinal ? 'refused' : 'retry', reason };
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

  return {
    async send(parcel) {
      const notification = new apn.Notification({
        topic: bundleId,
        pushType: 'alert',
        collapseId: parcel.id,
        expiry: Math.floor(parcel.expiresAt / 1000),
        rawPayload: apnsPayload(parcel),
      });
      const [used, heard] = [socket, socket?.bytesRead];
      const { failed } = await provider.send(notification, encodeURIComponent(parcel.token));
      if (!failed[0]) return { outcome: 'sent' };
      if (used?.bytesRead === heard) used?.destroy();
      return receiptFor(failed[0]);
    },
    close() {
      void provider.shutdown();
      socket?.destroy();
    },
  };
}
