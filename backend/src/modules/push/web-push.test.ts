// Browser makers' real addresses appear only in the test of `readSubscription`, which sends nothing.
import { HOUR, toInstant } from '@fitness/time';
import { expect, onTestFinished, test } from 'vitest';
import { openCentre } from '../../../test/centre';
import { scratchDatabase } from '../../../test/databases';
import { fakeWebPush } from '../../../test/fake-web-push';
import { connectWebPush } from '../../integrations/web-push';
import { readSubscription } from '../../integrations/web-push-subscription';
import { readSettings } from '../../settings';
import { pushJobs } from './jobs';
import { queuePushes } from './outbox';

/** A centre that may send to `allowed`. `other` is a second push service, which it may not. */
async function openWithWebPush(url?: string) {
  const [allowed, other] = [await fakeWebPush(), await fakeWebPush()];
  const push = {};
  const centre = await openCentre({ url, integrations: { push } });
  const { context, db, visitor } = centre;
  const connect = async (env) =>
    Object.assign(push, await connectWebPush(readSettings(env), db, []));
  await connect(allowed.env);
  const deliver = () => Promise.all(pushJobs.map((job) => job.run(context)));
  return {
    ...centre,
    allowed,
    other,
    connect,
    deliver,
    key: (await visitor.get('/config')).body.webPushKey,
    register: (token) => visitor.put('/me/device-token', { token, topics: ['news'] }),
    async broadcast(words) {
      const news = { topic: 'news', title: 'News', body: '', path: '/', ...words };
      await context.writer.run((trx, at) =>
        queuePushes(trx, [{ ...news, expiresAt: toInstant(at + HOUR) }], at),
      );
      await deliver();
    },
    count: async (table) => (await db.selectFrom(table).selectAll().execute()).length,
  };
}

test('a promotion reaches a member’s browser, signed and encrypted', async () => {
  const { allowed, key, deliver, members, addClass } = await openWithWebPush();
  const [holder, waiter] = await members(2);
  const session = await addClass({ capacity: 1 });
  const { booking } = (await holder.book(session)).body;
  await waiter.book(session);
  await waiter.put('/me/device-token', { token: allowed.subscribe(key), topics: [] });

  await holder.delete(`/bookings/${booking.id}`);
  await deliver();
  expect(allowed.accepted).toMatchObject([
    { id: session.id, title: 'You’re in: Spin', path: `/class/${session.id}` },
  ]);
});

test('the longest text still fits once it is encrypted', async () => {
  const { allowed, key, register, broadcast } = await openWithWebPush();
  await register(allowed.subscribe(key));
  await broadcast({
    title: '"'.repeat(999),
    body: '👟'.repeat(9999),
    path: `/news/${'i'.repeat(64)}`,
  });
  expect(allowed.accepted).toMatchObject([{ ttl: 3600 }]);
});

test('any other host receives nothing: not by registering, a redirect or a stored token', async () => {
  const { allowed, other, key, register, broadcast, connect, count } = await openWithWebPush();
  const refused = await register(other.subscribe(key));
  expect([refused.status, await count('devices')]).toEqual([400, 0]);

  await register(allowed.subscribe(key));
  const location = JSON.parse(other.subscribe(key)).endpoint;
  allowed.respond = () => ({ status: 307, headers: { location } });
  await broadcast();
  expect([allowed.requests, other.requests]).toEqual([1, 0]);

  await connect(other.env);
  await broadcast();
  expect([allowed.requests, other.requests, await count('deliveries')]).toEqual([1, 0, 0]);
});

test.each([
  [410, { devices: 0, deliveries: 0 }],
  [404, { devices: 0, deliveries: 0 }],
  [403, { devices: 1, deliveries: 0 }],
  [429, { devices: 1, deliveries: 1 }],
  [503, { devices: 1, deliveries: 1 }],
])('a %i leaves %o', async (status, left) => {
  const { allowed, key, register, broadcast, count } = await openWithWebPush();
  await register(allowed.subscribe(key));
  allowed.respond = () => ({ status });
  await broadcast();
  expect({ devices: await count('devices'), deliveries: await count('deliveries') }).toEqual(left);
});

test('each database has its own key, which every process shares', async () => {
  const { url, drop } = await scratchDatabase();
  onTestFinished(drop);
  const [one, another] = [await openWithWebPush(), await openWithWebPush(url)];
  expect((await one.connect(one.allowed.env)).web.publicKey).toBe(one.key);
  expect(another.key).not.toBe(one.key);
});

test('with no https address it is off, and says so', async () => {
  const { db, visitor } = await openCentre();
  const off = [];
  expect(await connectWebPush(readSettings({}), db, off)).toEqual({});
  expect(off).toEqual([expect.stringContaining('set PUBLIC_URL')]);
  expect((await visitor.get('/config')).body.webPushKey).toBeNull();
});

test('only the browser makers’ own addresses are read as subscriptions', async () => {
  const { keys } = JSON.parse((await fakeWebPush()).subscribe(''));
  const isRead = (endpoint, changes) =>
    !!readSubscription(JSON.stringify({ endpoint, keys: { ...keys, ...changes } }));
  const makers = [
    'https://fcm.googleapis.com/fcm/send/a',
    'https://updates.push.services.mozilla.com/wpush/v2/a',
    'https://web.push.apple.com/a',
    'https://wns2-db5p.notify.windows.com/w/?token=a',
  ];
  const lookalikes = [
    'http://fcm.googleapis.com/a',
    'https://fcm.googleapis.com:8443/a',
    'https://fcm.googleapis.com.example.com/a',
    'https://fcm.googleapis.com@example.com/a',
    'https://user@fcm.googleapis.com/a',
    'blob:https://fcm.googleapis.com/a',
    'https://storage.googleapis.com/a',
    'https://notpush.apple.com/a',
    'https://example.com/web.push.apple.com',
  ];
  expect([...makers, ...lookalikes].filter((endpoint) => isRead(endpoint))).toEqual(makers);
  expect(isRead(makers[0], { p256dh: `B${'A'.repeat(86)}` })).toBe(false);
});
