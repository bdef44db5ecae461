// APNs on loopback: HTTP/2 over TLS, with the provider's token, headers and size checked.
// A new connection is allowed one stream, until a request on it has authenticated.
import { generateKeyPairSync } from 'node:crypto';
import { createSecureServer } from 'node:http2';
import { buffer } from 'node:stream/consumers';
import { jwtVerify } from 'jose';
import { generate } from 'selfsigned';
import { fakePushService, scratchFile } from './fake-push-service';

const [KEY_ID, TEAM_ID, BUNDLE_ID] = ['KEY1234567', 'TEAM123456', 'ie.example.sport'];

/** Lives as long as the test. `env` holds the settings that point a server at it. */
export async function fakeApns(options) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const { cert, private: key } = await generate([{ name: 'commonName', value: 'Fake APNs' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
  });
  const server = createSecureServer({ cert, key, settings: { maxConcurrentStreams: 1 } });
  const authenticated = new WeakSet();
  const service = await fakePushService(server, options);

  async function decide({ method, url, headers }, bytes) {
    const bearer = headers.authorization?.replace(/^bearer /, '');
    const checks = { algorithms: ['ES256'], issuer: TEAM_ID, requiredClaims: ['iat'] };
    const signed = await jwtVerify(bearer, publicKey, checks).catch(() => {});
    const token = /^\/3\/device\/([^/?]+)$/.exec(url)?.[1];
    const id = headers['apns-collapse-id'];
    if (method !== 'POST' || !token) return { status: 404, reason: 'BadPath' };
    if (signed?.protectedHeader.kid !== KEY_ID) {
      return { status: 403, reason: 'InvalidProviderToken' };
    }
    if (headers['apns-topic'] !== BUNDLE_ID) return { status: 400, reason: 'TopicDisallowed' };
    if (headers['apns-push-type'] !== 'alert') return { status: 400, reason: 'InvalidPushType' };
    if (id?.length > 64) return { status: 400, reason: 'BadCollapseId' };
    if (bytes.length > 4096) return { status: 413, reason: 'PayloadTooLarge' };
    const payload = JSON.parse(bytes);
    const { aps, body } = payload;
    const expiresAt = headers['apns-expiration'] * 1000;
    return service.receive({ token, id, ...aps.alert, path: body.path, expiresAt }, payload);
  }

  server.on('request', async (request, response) => {
    const bytes = await buffer(request).catch(() => {});
    if (!bytes) return;
    const { session } = request.stream;
    const failure = await decide(request, bytes);
    if (session && !session.destroyed && failure?.status !== 403 && !authenticated.has(session)) {
      authenticated.add(session);
      session.settings({ maxConcurrentStreams: 1000 });
    }
    response
      .writeHead(failure?.status ?? 200)
      .end(failure && JSON.stringify({ reason: failure.reason }));
  });

  return Object.assign(service, {
    env: {
      APNS_URL: `https://127.0.0.1:${service.port}`,
      APNS_CA_FILE: scratchFile(cert, options),
      APNS_KEY_FILE: scratchFile(privateKey.export({ type: 'pkcs8', format: 'pem' }), options),
      APNS_KEY_ID: KEY_ID,
      IOS_APP_ID: `${TEAM_ID}.${BUNDLE_ID}`,
    },
  });
}
