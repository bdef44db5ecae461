// A browser maker's push service on loopback, and the browsers behind it. It checks the VAPID
// signature against the key that was subscribed to, and decrypts each push as the browser would.
import { createECDH, createPublicKey, randomBytes, randomUUID } from 'node:crypto';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import ece from 'http_ece';
import { jwtVerify } from 'jose';
import { fakePushService } from './fake-push-service';

function toKey(serverKey) {
  const [x, y] = [1, 33].map((start) =>
    Buffer.from(serverKey, 'base64url').toString('base64url', start, start + 32),
  );
  return createPublicKey({ format: 'jwk', key: { kty: 'EC', crv: 'P-256', x, y } });
}

/** `subscribe(serverKey)` makes a browser's device token. `requests` counts whatever arrives. */
export async function fakeWebPush(options) {
  const server = createServer();
  const service = await fakePushService(server, options);
  const origin = `http://127.0.0.1:${service.port}`;
  const browsers = new Map();

  async function decide({ url, headers }, bytes) {
    const browser = browsers.get(url);
    if (!browser) return { status: 404 };
    const [, jwt, serverKey] = /^vapid t=(\S+), k=(\S+)$/.exec(headers.authorization) ?? [];
    if (serverKey !== browser.serverKey) return { status: 403 };
    const checks = { algorithms: ['ES256'], audience: origin, requiredClaims: ['exp'] };
    const signed = await jwtVerify(jwt, toKey(serverKey), checks).catch(() => {});
    if (!/^(https|mailto):/.test(signed?.payload.sub)) return { status: 403 };
    if (!/^\d+$/.test(headers.ttl) || !/^[\w-]{1,32}$/.test(headers.topic)) return { status: 400 };
    if (bytes.length > 4096) return { status: 413 };
    const version = headers['content-encoding'];
    const payload = JSON.parse(ece.decrypt(bytes, { version, ...browser.secrets }));
    return service.receive({ ...payload, token: browser.token, ttl: Number(headers.ttl) }, payload);
  }

  server.on('request', async (request, response) => {
    service.requests += 1;
    const bytes = await buffer(request).catch(() => {});
    if (!bytes) return;
    const failure = await decide(request, bytes);
    response.writeHead(failure?.status ?? 201, failure?.headers).end();
  });

  function subscribe(serverKey) {
    const path = `/push/${randomUUID()}`;
    const [privateKey, authSecret] = [createECDH('prime256v1'), randomBytes(16)];
    const keys = {
      p256dh: privateKey.generateKeys('base64url'),
      auth: authSecret.toString('base64url'),
    };
    const token = JSON.stringify({ endpoint: origin + path, expirationTime: null, keys });
    browsers.set(path, { serverKey, token, secrets: { privateKey, authSecret } });
    return token;
  }

  return Object.assign(service, { requests: 0, subscribe, env: { WEB_PUSH_URL: origin } });
}
