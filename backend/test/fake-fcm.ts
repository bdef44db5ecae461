// FCM v1 and Google's token exchange on loopback, with the signature, scope, shape and size checked.
import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { jwtVerify } from 'jose';
import { fakePushService, scratchFile } from './fake-push-service';

const [PROJECT, EMAIL] = ['sample-centre', 'push@sample-centre.example'];
const RESERVED = /^(from$|message_type$|gcm|google)/;
const STATUSES = {
  400: 'INVALID_ARGUMENT',
  401: 'UNAUTHENTICATED',
  403: 'PERMISSION_DENIED',
  404: 'NOT_FOUND',
  429: 'RESOURCE_EXHAUSTED',
  500: 'INTERNAL',
  503: 'UNAVAILABLE',
};

const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

/**
 * Lives as long as the test. `env` holds the settings that point a server at it, and `accessTokens`
 * those that it still honours. A scripted failure may add `headers`. After a 429 with none, it
 * refuses everything until a minute of `clock` has passed with no request.
 */
export async function fakeFcm({ clock = Date.now, ...options } = {}) {
  const server = createServer();
  const service = await fakePushService(server, options);
  const url = `http://127.0.0.1:${service.port}`;
  const accessTokens = new Set();
  let blockedUntil = 0;

  async function exchange(form) {
    const checks = { algorithms: ['RS256'], issuer: EMAIL, requiredClaims: ['aud', 'exp'] };
    const signed = await jwtVerify(form.get('assertion'), publicKey, checks).catch(() => {});
    const isGranted =
      form.get('grant_type') === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
      signed?.payload.scope === 'https://www.googleapis.com/auth/firebase.messaging';
    if (!isGranted) return [400, { error: 'invalid_grant', error_description: 'Bad assertion' }];
    const token = randomUUID();
    accessTokens.add(token);
    return [200, { access_token: token, expires_in: 3599, token_type: 'Bearer' }];
  }

  function decide({ url: path, headers }, sent) {
    if (path !== `/v1/projects/${PROJECT}/messages:send`) return { status: 404 };
    if (!accessTokens.has(headers.authorization?.replace(/^Bearer /, ''))) return { status: 401 };
    const { token, data, android } = JSON.parse(sent).message;
    const ttl = Number(/^(\d+)s$/.exec(android.ttl)?.[1]);
    const isValid =
      ttl <= 2_419_200 &&
      Buffer.byteLength(JSON.stringify(data)) <= 4096 &&
      Object.entries(data).every(([key, value]) => !RESERVED.test(key) && value === `${value}`);
    if (!isValid) return { status: 400, reason: 'INVALID_ARGUMENT' };
    const { tag: id, title, message: body, channelId } = data;
    return service.receive(
      { token, id, title, body, ...JSON.parse(data.body), channelId, ttl },
      data,
    );
  }

  async function send(request, sent) {
    const isEarly = clock() < blockedUntil;
    if (isEarly) service.earlyRequests += 1;
    const failure = isEarly ? { status: 429 } : await decide(request, sent);
    if (failure?.status === 429 && !failure.headers) blockedUntil = clock() + 60_000;
    if (!failure) return [200, { name: `projects/${PROJECT}/messages/${randomUUID()}` }];
    const { status: code, reason: errorCode, headers } = failure;
    const details = errorCode && [
      { '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode },
    ];
    return [
      code,
      { error: { code, message: 'Refused', status: STATUSES[code], details } },
      headers,
    ];
  }

  server.on('request', async (request, response) => {
    const sent = await text(request).catch(() => {});
    if (!sent) return;
    const [status, body, headers] = await (request.url === '/token'
      ? exchange(new URLSearchParams(sent))
      : send(request, sent));
    response
      .writeHead(status, { 'content-type': 'application/json', ...headers })
      .end(JSON.stringify(body));
  });

  const account = {
    type: 'service_account',
    project_id: PROJECT,
    client_email: EMAIL,
    private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    token_uri: `${url}/token`,
  };
  return Object.assign(service, {
    earlyRequests: 0,
    accessTokens,
    account,
    env: { FCM_URL: url, FCM_KEY_FILE: scratchFile(JSON.stringify(account), options) },
  });
}
