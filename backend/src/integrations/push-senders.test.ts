import { once } from 'node:events';
import { createServer } from 'node:net';
import { DAY, HOUR } from '@fitness/time';
import fc from 'fast-check';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { MONDAY } from '../../test/centre';
import { fakeApns } from '../../test/fake-apns';
import { fakeFcm } from '../../test/fake-fcm';
import { scratchFile } from '../../test/fake-push-service';
import { readSettings } from '../settings';
import { apnsPayload, fcmData } from './push-payload';
import { connectPush } from './push-senders';

const words = { id: 'P1', title: 'You’re in: "Spin"', body: 'Siúl <b>\n👟', path: '/class/C1' };
const push = {
  ...words,
  id: 'other',
  collapseKey: words.id,
  token: 'ab12',
  topic: null,
  expiresAt: MONDAY + HOUR,
};
const never = () => new Promise(() => {});

/** `send` resolves to the outcome as the worker would see it. */
function connected(env, timeoutMs) {
  const [sender] = Object.values(connectPush(readSettings(env), [], timeoutMs));
  onTestFinished(() => sender.close?.());
  const send = (changes) =>
    sender.send({ ...push, ...changes }, MONDAY).then(
      ({ outcome }) => outcome,
      () => 'retry',
    );
  return { sender, send };
}

const eventually = (check) => vi.waitFor(check, { timeout: 30_000 });

describe.each([
  {
    name: 'APNs',
    open: fakeApns,
    extras: { expiresAt: MONDAY + HOUR },
    responses: [
      [410, 'Unregistered', 'unregistered'],
      [410, 'ExpiredToken', 'unregistered'],
      [400, 'BadDeviceToken', 'rejected'],
      [400, 'DeviceTokenNotForTopic', 'rejected'],
      [413, 'PayloadTooLarge', 'rejected'],
      [400, 'IdleTimeout', 'retry'],
      [403, 'ExpiredProviderToken', 'retry'],
      [403, 'InvalidProviderToken', 'retry'],
      [429, 'TooManyRequests', 'retry'],
      [500, 'InternalServerError', 'retry'],
      [503, 'ServiceUnavailable', 'retry'],
    ],
  },
  {
    name: 'FCM',
    open: fakeFcm,
    extras: { ttl: 3600, channelId: 'bookings' },
    responses: [
      [404, 'UNREGISTERED', 'unregistered'],
      [400, 'INVALID_ARGUMENT', 'rejected'],
      [403, 'SENDER_ID_MISMATCH', 'rejected'],
      [404, undefined, 'retry'],
      [403, undefined, 'retry'],
      [500, 'INTERNAL', 'retry'],
      [503, 'UNAVAILABLE', 'retry'],
      [429, 'QUOTA_EXCEEDED', 'retry'],
    ],
  },
])('$name', ({ open, extras, responses }) => {
  test('a push arrives with its words, screen, collapse key and expiry', async () => {
    const service = await open();
    expect(await connected(service.env).send()).toBe('sent');
    expect(service.accepted).toEqual([{ ...words, token: 'ab12', ...extras }]);
  });

  test('only a response that means unregistered drops a token, and each push is one request', async () => {
    const service = await open();
    const { send } = connected(service.env);
    const seen = [];
    for (const [status, reason] of responses) {
      service.respond = () => ({ status, reason });
      seen.push([status, reason, await send()]);
    }
    expect(seen).toEqual(responses);
    expect(service.attempts).toHaveLength(responses.length);
  });

  test('long text is cut between characters, and a distant expiry is accepted', async () => {
    const service = await open();
    const family = '👨‍👩‍👧';
    const long = { title: '"'.repeat(999), body: family.repeat(999), expiresAt: MONDAY + 90 * DAY };
    expect(await connected(service.env).send(long)).toBe('sent');
    expect(service.accepted[0].body.replaceAll(family, '')).toBe('…');
  });

  test('it recovers when the service comes back, even if it was down from the start', async () => {
    const service = await open();
    const { send } = connected(service.env);
    for (let outage = 0; outage < 2; outage += 1) {
      await service.stop();
      expect(await send()).toBe('retry');
      await service.start();
      await eventually(async () => expect(await send()).toBe('sent'));
    }
  });

  test('a push that is never answered is given up, to be retried', async () => {
    const service = await open();
    service.respond = never;
    expect(await connected(service.env, 300).send()).toBe('retry');
  });
});

test('APNs: a burst on a new connection waits for its first push, and none is refused', async () => {
  const apns = await fakeApns();
  const { send } = connected(apns.env);
  const burst = () => Promise.all(Array.from({ length: 50 }, () => send()));
  expect(new Set(await burst())).toEqual(new Set(['sent']));

  await apns.stop();
  await eventually(async () => expect(await send()).toBe('retry'));
  await apns.start();
  expect(new Set(await burst())).toEqual(new Set(['sent']));
});

test('APNs: a connection that has gone silent is replaced', async () => {
  const { env } = await fakeApns();
  const sockets = [];
  const silent = createServer((socket) => sockets.push(socket.resume())).listen(0, '127.0.0.1');
  await once(silent, 'listening');
  onTestFinished(() => void silent.close());
  const { send } = connected(
    { ...env, APNS_URL: `https://127.0.0.1:${silent.address().port}` },
    100,
  );
  await eventually(async () => {
    await send();
    expect(sockets.length).toBeGreaterThan(1);
  });
});

test('APNs: closing ends the connection, even with a push in flight', async () => {
  const apns = await fakeApns();
  const { sender, send } = connected(apns.env, HOUR);
  apns.respond = never;
  const outcome = send();
  await eventually(() => expect(apns.attempts).toHaveLength(1));
  sender.close();
  expect(await outcome).toBe('retry');
  await eventually(() => expect(apns.sockets.size).toBe(0));
});

test('APNs: a token cannot change the path, and an unknown certificate is not trusted', async () => {
  const apns = await fakeApns();
  expect(await connected({ ...apns.env, APNS_CA_FILE: '' }).send()).toBe('retry');
  await connected(apns.env).send({ token: '../a?b' });
  expect(apns.attempts.map(({ token }) => token)).toEqual(['..%2Fa%3Fb']);
});

test('FCM: one access token serves many pushes, and a revoked one is replaced', async () => {
  const fcm = await fakeFcm();
  const { send } = connected(fcm.env);
  await Promise.all([send(), send(), send()]);
  expect([fcm.accepted.length, fcm.accessTokens.size]).toEqual([3, 1]);
  fcm.accessTokens.clear();
  expect([await send(), await send()]).toEqual(['retry', 'sent']);
});

test('FCM: Retry-After is passed on', async () => {
  const fcm = await fakeFcm();
  fcm.respond = () => ({ status: 429, reason: 'QUOTA_EXCEEDED', headers: { 'retry-after': '90' } });
  expect(await connected(fcm.env).sender.send(push, MONDAY)).toEqual({
    outcome: 'retry',
    reason: 'QUOTA_EXCEEDED',
    afterMs: 90_000,
  });
});

test('FCM: after a bare 429 nothing is sent for a minute, and the retries are spread', async () => {
  let now = MONDAY;
  const fcm = await fakeFcm({ clock: () => now });
  const { sender } = connected(fcm.env);
  fcm.respond = () => ({ status: 429, reason: 'QUOTA_EXCEEDED' });
  expect((await sender.send(push, now)).afterMs).toBeGreaterThanOrEqual(60_000);

  fcm.respond = () => {};
  now += 59_000;
  const waits = [(await sender.send(push, now)).afterMs, (await sender.send(push, now)).afterMs];
  expect(Math.min(...waits)).toBeGreaterThanOrEqual(1000);
  expect(waits[0]).not.toBe(waits[1]);

  now += waits[0];
  expect([await sender.send(push, now), fcm.earlyRequests]).toEqual([{ outcome: 'sent' }, 0]);
});

test('no text takes a payload past 4,096 bytes', () => {
  const text = fc
    .tuple(fc.string({ unit: 'binary', minLength: 1 }), fc.integer({ min: 1, max: 3000 }))
    .map(([piece, times]) => piece.repeat(times));
  const longest = { id: 'i'.repeat(64), path: `/class/${'i'.repeat(64)}`, topic: 'reminders' };
  fc.assert(
    fc.property(text, text, (title, body) => {
      for (const payload of [apnsPayload, fcmData]) {
        const json = JSON.stringify(payload({ ...push, ...longest, title, body }));
        expect(Buffer.byteLength(json)).toBeLessThanOrEqual(4096);
      }
    }),
  );
});

test('a service without its settings is off, and says which it wants', () => {
  const off = [];
  expect(connectPush(readSettings({ APNS_KEY_ID: 'KEY1234567' }), off)).toEqual({});
  expect(off).toEqual([
    'Push to iPhones is off: set APNS_KEY_FILE, IOS_APP_ID',
    'Push to Android phones is off: set FCM_KEY_FILE',
  ]);
});

test('a key file that cannot be used stops the start, naming its setting', async () => {
  const [apns, fcm] = [await fakeApns(), await fakeFcm()];
  const start = (env) => () => connectPush(readSettings(env), []);
  const wrongKind = scratchFile(fcm.account.private_key);
  const noKey = scratchFile(JSON.stringify({ ...fcm.account, private_key: 'lost' }));
  expect(start({ ...apns.env, APNS_KEY_FILE: wrongKind })).toThrow(/^APNS_KEY_FILE: cannot read/);
  expect(start({ ...fcm.env, FCM_KEY_FILE: noKey })).toThrow(/^FCM_KEY_FILE: cannot read/);
  expect(start({ ...fcm.env, FCM_KEY_FILE: `${noKey}.gone` })).toThrow(/^FCM_KEY_FILE/);
});
