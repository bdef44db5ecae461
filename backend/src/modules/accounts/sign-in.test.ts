import { DAY } from '@fitness/time';
import { generateKeyPair, UnsecuredJWT } from 'jose';
import { expect, onTestFinished, test, vi } from 'vitest';
import { errorOf } from '../../../test/bookings';
import { MONDAY, openCentre } from '../../../test/centre';
import { scratchDatabase } from '../../../test/databases';
import { deviceToken } from '../../../test/device-tokens';
import { BUNDLE_ID, fakeApple, PERSON, SERVICES_ID } from '../../../test/fake-apple';
import { startProgram } from '../../../test/program';
import { NONCE, openWithApple, tablesMentioning } from '../../../test/signing-in';
import { sha256 } from '../../lib/secrets';
import { purgeExpiredSignIns } from './sign-in';

test('the first sign-in makes the member, and later ones find them and keep their name', async () => {
  const { signIn, as } = await openWithApple();
  const first = (await signIn({ name: 'Aoife Byrne' })).body;
  expect(first.user).toMatchObject({
    appleSub: PERSON.sub,
    name: 'Aoife Byrne',
    email: PERSON.email,
  });

  const second = (await signIn({ claims: { aud: SERVICES_ID, email: undefined } })).body;
  expect(second.user).toEqual(first.user);
  expect(second.token).not.toBe(first.token);
  expect((await as(first.token).get('/me')).body).toEqual({
    user: first.user,
    membership: null,
    renewal: null,
  });
});

const stranger = await generateKeyPair('RS256');
const elliptic = await generateKeyPair('ES256');

test.each([
  ['another audience', { claims: { aud: 'com.example.other' } }],
  ['another issuer', { claims: { iss: 'https://example.com' } }],
  ['another nonce', { nonce: 'guessed' }],
  ['the nonce’s hash in place of the nonce', { nonce: sha256(NONCE) }],
  ['no nonce', { claims: { nonce: undefined } }],
  ['no subject', { claims: { sub: undefined } }],
  ['an expiry that has come', { claims: { exp: MONDAY / 1000 } }],
  ['no expiry', { claims: { exp: undefined } }],
  ['another’s signature', { header: { key: stranger.privateKey } }],
  ['an unknown key', { header: { kid: 'apple-2' } }],
  ['the algorithm ES256', { header: { alg: 'ES256', key: elliptic.privateKey } }],
  ['the algorithm HS256', { header: { alg: 'HS256', key: new Uint8Array(32) } }],
  [
    'the algorithm none',
    {
      identityToken: new UnsecuredJWT({ ...PERSON, nonce: sha256(NONCE) })
        .setIssuer('https://appleid.apple.com')
        .setAudience(BUNDLE_ID)
        .setExpirationTime(MONDAY / 1000 + 600)
        .encode(),
    },
  ],
  ['no structure', { identityToken: 'not.a.token' }],
])('an identity token with %s is refused', async (_, flaw) => {
  const { signIn, db } = await openWithApple();
  expect(errorOf(await signIn(flaw))).toBe('401 unauthorized');
  expect(await tablesMentioning(db, [PERSON.sub, PERSON.email])).toEqual([]);
});

test('sign-in is unavailable while Apple’s keys are, and comes back with no restart', async () => {
  const { signIn, apple } = await openWithApple();
  apple.service.fault = 'down';
  expect(errorOf(await signIn())).toBe('503 unavailable');
  apple.service.fault = undefined;
  expect((await signIn()).status).toBe(200);
});

test.each(['down', 'silent'])(
  'a token exchange that is %s does not stop sign-in',
  async (fault) => {
    const { signIn, apple } = await openWithApple();
    await signIn();
    apple.service.fault = fault;
    expect((await signIn({ authorizationCode: apple.authorizationCode() })).status).toBe(200);
    expect(apple.grants.size).toBe(0);
  },
);

test('with no client IDs, sign-in is off and says so', async () => {
  const { signIn, visitor, featuresOff } = await openWithApple({ APPLE_CLIENT_IDS: '' });
  expect((await signIn()).body.message).toBe('This centre has not set up sign-in yet');
  expect((await visitor.get('/config')).body.signIn).toEqual({ native: false, web: false });
  expect(featuresOff).toContain(
    'Sign in with Apple is off, so members use codes from staff: set APPLE_CLIENT_IDS',
  );
});

test('a key file that is not a key stops the server, naming the setting', async () => {
  await expect(openWithApple({ APPLE_KEY_FILE: 'package.json' })).rejects.toThrow(
    /^APPLE_KEY_FILE/,
  );
});

test('signing out revokes that token alone, and unlinks only its device', async () => {
  const { signIn, as, db } = await openWithApple();
  const [phone, laptop] = [(await signIn()).body, (await signIn()).body];
  await as(phone.token).put('/me/device-token', { token: deviceToken('phone'), topics: ['news'] });
  await as(laptop.token).put('/me/device-token', {
    token: deviceToken('tablet'),
    topics: ['news'],
  });

  expect((await as(phone.token).post('/auth/sign-out')).status).toBe(204);
  expect((await as(phone.token).get('/me')).status).toBe(401);
  expect((await as(laptop.token).get('/me')).status).toBe(200);
  expect(
    await db.selectFrom('devices').select(['token', 'userId']).orderBy('token').execute(),
  ).toEqual([
    { token: deviceToken('phone'), userId: null },
    { token: deviceToken('tablet'), userId: laptop.user.id },
  ]);
});

test('a token is stored only as its hash, and lapses after a year unused', async () => {
  const { member, clock, db, context } = await openCentre();
  const aoife = await member();
  expect(await tablesMentioning(db, [aoife.token])).toEqual([]);

  clock.now += 365 * DAY - 1;
  await purgeExpiredSignIns.run(context);
  expect(await tablesMentioning(db, [sha256(aoife.token)])).toEqual(['signIns']);

  clock.now += 1;
  expect((await aoife.get('/me')).status).toBe(401);
  await purgeExpiredSignIns.run(context);
  expect(await tablesMentioning(db, [sha256(aoife.token)])).toEqual([]);
});

test('a token in use does not expire, and using it seldom writes', async () => {
  const { member, clock, context } = await openCentre();
  const aoife = await member();
  const writes = vi.spyOn(context.writer, 'submit');
  for (const days of [29, 335, 1, 360]) {
    clock.now += days * DAY;
    expect((await aoife.get('/me')).status).toBe(200);
    await context.writer.idle();
  }
  expect(writes).toHaveBeenCalledTimes(2);
});

test('`serve` logs no token and nothing about the person, even at its most talkative', async () => {
  const [apple, scratch] = [await fakeApple(Date.now), await scratchDatabase()];
  onTestFinished(apple.close);
  onTestFinished(scratch.drop);
  const server = await startProgram(['serve'], {
    env: { ...apple.env, DATABASE_URL: scratch.url, LOG_LEVEL: 'debug' },
  });
  const credential = {
    identityToken: await apple.identityToken({ nonce: sha256(NONCE) }),
    nonce: NONCE,
    authorizationCode: 'a-code-that-apple-refuses',
    name: 'Aoife Byrne',
  };
  await server.send(null, 'POST', '/auth/apple', { ...credential, nonce: 'wrong' });
  const { token } = (await server.send(null, 'POST', '/auth/apple', credential)).body;
  await server.send(token, 'GET', '/me');
  await server.send(token, 'POST', '/auth/sign-out');
  await server.send(token, 'GET', '/me');

  const { stdout, stderr } = await server.signal('SIGTERM');
  expect(stdout).toContain('POST /api/auth/sign-out');
  expect(stdout).toContain('Apple answered 400: invalid_grant');
  const secrets = [token, ...Object.values(credential), ...Object.values(PERSON)];
  expect(secrets.filter((secret) => (stdout + stderr).includes(secret))).toEqual([]);
});
