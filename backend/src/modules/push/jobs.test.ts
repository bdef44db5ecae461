import { HOUR, MINUTE, toInstant } from '@fitness/time';
import { expect, test, vi } from 'vitest';
import { MONDAY, openCentre } from '../../../test/centre';
import { deviceToken, nameOf } from '../../../test/device-tokens';
import { fakeApns } from '../../../test/fake-apns';
import { fakeFcm } from '../../../test/fake-fcm';
import { connectIntegrations } from '../../integrations';
import { chunks } from '../../lib/chunks';
import { readSettings } from '../../settings';
import { PAGE } from './addressing';
import { BATCH, LEASE_MS } from './deliveries';
import { pushJobs } from './jobs';
import { queuePushes, recallPushes } from './outbox';

const eventually = (check) => vi.waitFor(check, { timeout: 50_000, interval: 10 });
const SENT = { outcome: 'sent' };
const DOWN = { outcome: 'retry', reason: 'down' };

/** A sender that records each attempt, and responds as `respond` says. */
function scripted() {
  const sender = {
    pushes: [],
    respond: () => SENT,
    tokens: () => sender.pushes.map(({ token }) => token).sort(),
    async send(push) {
      const named = { ...push, token: nameOf(push.token) };
      sender.pushes.push(named);
      return sender.respond(named);
    },
  };
  return sender;
}

async function openPushing(options) {
  const [ios, android] = [scripted(), scripted()];
  const centre = await openCentre({ integrations: { push: { ios, android } }, ...options });
  const { context, visitor, db } = centre;
  const news = { topic: 'news', title: 'News', body: '', path: '/' };
  return {
    ...centre,
    ios,
    android,
    register: (token, { as = visitor, platform = 'ios', topics = ['news'] } = {}) =>
      as.put('/me/device-token', { token: deviceToken(token), platform, topics }),
    queue: (push) =>
      context.writer.run((trx, at) =>
        queuePushes(trx, [{ ...news, expiresAt: toInstant(at + HOUR), ...push }], at),
      ),
    deliver: (stopping) => Promise.all(pushJobs.map((job) => job.run(context, stopping))),
    owed: async () => (await db.selectFrom('deliveries').select('id').execute()).length,
    /** Followers of News, half on each service. */
    crowd: (count) =>
      context.writer.run(async (trx, at) => {
        const devices = Array.from({ length: count }, (_, index) => ({
          token: deviceToken(`crowd${index}`),
          platform: index % 2 ? 'ios' : 'android',
          ...{ news: 1, events: 0, offers: 0, reminders: 0, updatedAt: toInstant(at) },
        }));
        for (const some of chunks(devices)) await trx.insertInto('devices').values(some).execute();
      }),
  };
}

/** A full class, whose waiting member is promoted when `release` is called. */
async function waitlist({ members, addClass }) {
  const [holder, waiter] = await members(2);
  const session = await addClass({ capacity: 1 });
  const { booking } = (await holder.book(session)).body;
  await waiter.book(session);
  return { holder, waiter, session, release: () => holder.delete(`/bookings/${booking.id}`) };
}

test('a promotion reaches each of the member’s phones over APNs and FCM, whatever their topics', async () => {
  const [apns, fcm] = [await fakeApns(), await fakeFcm()];
  const { integrations } = await connectIntegrations(readSettings({ ...apns.env, ...fcm.env }));
  const centre = await openPushing({ integrations });
  const { holder, waiter, session, release } = await waitlist(centre);
  await centre.register('iphone', { as: waiter, topics: [] });
  await centre.register('pixel', { as: waiter, topics: [], platform: 'android' });
  await centre.register('other', { as: holder, topics: [] });
  await release();
  await centre.deliver();

  // The stand-ins report the collapse key as `id`.
  const push = { id: session.id, title: 'You’re in: Spin', path: `/class/${session.id}` };
  expect(apns.accepted).toMatchObject([{ token: deviceToken('iphone'), ...push }]);
  expect(fcm.accepted).toMatchObject([{ token: deviceToken('pixel'), ...push }]);
  expect(await centre.queued()).toEqual([]);
});

test('a member’s push with a topic goes only to their devices that follow it', async () => {
  const { member, register, queue, deliver, ios } = await openPushing();
  const as = await member();
  await register('on', { as, topics: ['reminders'] });
  await register('off', { as });
  await register('visitor', { topics: ['reminders'] });
  await queue({ userId: as.id, topic: 'reminders' });
  await deliver();
  expect(ios.tokens()).toEqual(['on']);
});

test('a push is held until its time, and an idle worker writes nothing', async () => {
  const { register, queue, deliver, ios, clock, context } = await openPushing();
  await register('a');
  await queue({ sendAt: toInstant(MONDAY + MINUTE) });
  const { commits } = context.writer;
  await deliver();
  expect([ios.tokens(), context.writer.commits]).toEqual([[], commits]);
  clock.now += MINUTE;
  await deliver();
  expect(ios.tokens()).toEqual(['a']);
});

test('a failing device is retried alone, at doubling gaps, with the same id, until expiry', async () => {
  const { register, queue, deliver, ios, clock, queued, owed } = await openPushing();
  await Promise.all([register('good'), register('bad')]);
  const tries = [];
  ios.respond = ({ token }) => {
    if (token === 'good') return SENT;
    tries.push((clock.now - MONDAY) / 1000);
    throw new Error('socket hang up');
  };
  await queue({ expiresAt: toInstant(MONDAY + 30_000) });
  for (; clock.now <= MONDAY + 31_000; clock.now += 1000) await deliver();

  expect(tries).toEqual([0, 2, 6, 14]);
  expect(ios.tokens().filter((token) => token === 'good')).toHaveLength(1);
  expect(new Set(ios.pushes.map(({ id }) => id)).size).toBe(1);
  expect([await queued(), await owed()]).toEqual([[], 0]);
});

test('a service’s Retry-After is obeyed', async () => {
  const { register, queue, deliver, ios, clock } = await openPushing();
  await register('a');
  ios.respond = () => ({ ...DOWN, afterMs: MINUTE });
  await queue();
  const counts = [];
  for (const step of [0, MINUTE - 1, 1]) {
    clock.now += step;
    await deliver();
    counts.push(ios.pushes.length);
  }
  expect(counts).toEqual([1, 1, 2]);
});

test('an unregistered token is dropped, a rejected one is kept, and neither is retried', async () => {
  const { register, queue, deliver, ios, db, queued } = await openPushing();
  await Promise.all([register('unregistered'), register('rejected')]);
  ios.respond = ({ token }) => ({ outcome: token, reason: 'no' });
  await queue();
  await deliver();
  expect(await db.selectFrom('devices').select('token').execute()).toEqual([
    { token: deviceToken('rejected') },
  ]);
  expect(await queued()).toEqual([]);
});

test('a retry is dropped once the device has changed hands or left the topic', async () => {
  const { members, register, queue, deliver, ios, clock, owed } = await openPushing();
  const [first, second] = await members(2);
  await register('shared', { as: first });
  ios.respond = () => DOWN;
  await queue({ userId: first.id, topic: undefined });
  await queue();
  await deliver();
  expect(await owed()).toBe(2);

  await register('shared', { as: second, topics: [] });
  clock.now += MINUTE;
  await deliver();
  expect([ios.pushes.length, await owed()]).toEqual([2, 0]);
});

test('pushes about one class keep their order through a retry; others do not wait', async () => {
  const { member, register, queue, deliver, ios, clock } = await openPushing();
  const as = await member();
  await register('a', { as });
  ios.respond = () => (ios.pushes.length === 1 ? DOWN : SENT);
  await queue({ userId: as.id, title: 'In', path: '/class/1' });
  await deliver();
  await queue({ userId: as.id, title: 'Cancelled', path: '/class/1' });
  await queue({ userId: as.id, title: 'Other', path: '/class/2' });
  await deliver();
  clock.now += MINUTE;
  await deliver();
  expect(ios.pushes.map(({ title }) => title)).toEqual(['In', 'Other', 'In', 'Cancelled']);
});

test('a recall stops a push, whether it is waiting or being retried', async () => {
  const { register, queue, deliver, ios, context, clock, owed } = await openPushing();
  await register('a');
  ios.respond = () => DOWN;
  await queue({ subject: 'begun' });
  await deliver();
  await queue({ subject: 'waiting' });
  await context.writer.run((trx) => recallPushes(trx, ['begun', 'waiting']));
  clock.now += MINUTE;
  await deliver();
  expect([ios.pushes.length, await owed()]).toEqual([1, 0]);
});

test('two processes send each device one push between them', async () => {
  const first = await openPushing();
  const second = await openPushing({ url: first.url });
  await first.crowd(4 * PAGE);
  await first.queue();
  await Promise.all([first.deliver(), second.deliver()]);
  const tokens = [first, second].flatMap(({ ios, android }) => [
    ...ios.tokens(),
    ...android.tokens(),
  ]);
  expect([tokens.length, new Set(tokens).size]).toEqual([4 * PAGE, 4 * PAGE]);
  expect(await first.queued()).toEqual([]);
});

test('a push held by a process that stopped dead is sent by another when its lease ends', async () => {
  const stuck = await openPushing();
  const other = await openPushing({ url: stuck.url });
  await stuck.register('a');
  await stuck.queue();
  stuck.ios.respond = () => new Promise(() => {});
  void stuck.deliver();
  await eventually(() => expect(stuck.ios.pushes).toHaveLength(1));

  other.clock.now += LEASE_MS - 1;
  await other.deliver();
  expect(other.ios.pushes).toEqual([]);
  other.clock.now += 1;
  await other.deliver();
  expect(other.ios.pushes).toEqual(stuck.ios.pushes);
});

test('a service that is down is offered one batch a run, and gets the rest when it is back', async () => {
  const { crowd, queue, deliver, ios, android, clock, owed } = await openPushing();
  await crowd(2 * BATCH + 2);
  await queue();
  ios.respond = android.respond = () => DOWN;
  await deliver();
  expect(ios.pushes).toHaveLength(BATCH);
  ios.respond = android.respond = () => SENT;
  clock.now += MINUTE;
  await deliver();
  expect([new Set(ios.tokens()).size, await owed()]).toEqual([BATCH + 1, 0]);
});

test('a shutdown ends a broadcast after its batch, and the next start finishes it', async () => {
  const { crowd, queue, deliver, ios } = await openPushing();
  await crowd(4 * PAGE);
  await queue();
  const stopping = new AbortController();
  ios.respond = () => stopping.abort() ?? SENT;
  await deliver(stopping.signal);
  expect(ios.pushes.length).toBeLessThanOrEqual(BATCH);
  await deliver();
  expect(ios.pushes).toHaveLength(2 * PAGE);
});

test('a broadcast to 20,000 devices holds up neither a booking nor a promotion’s push', async () => {
  const centre = await openPushing();
  const { crowd, register, queue, deliver, ios, android, context, db } = centre;
  const { waiter, release } = await waitlist(centre);
  await register('waiter', { as: waiter, topics: [] });
  await deliver();
  await crowd(20_000);
  await queue();

  // APNs responds to none of the broadcast until the end of the test.
  let resume;
  const stalled = new Promise((resolve) => {
    resume = () => resolve(SENT);
  });
  const cancelled = new Promise((resolve) => {
    ios.respond = ({ token }) => {
      if (token === 'waiter') return SENT;
      if (ios.pushes.length === 1) {
        const unpaged = db.selectFrom('outbox').select('addressed').where('userId', 'is', null);
        resolve(release().then(async ({ status }) => [status, await unpaged.execute()]));
      }
      return stalled;
    };
  });
  const broadcast = deliver();
  expect(await cancelled).toEqual([200, [{ addressed: 0 }]]);

  await pushJobs.find(({ name }) => name === 'send personal pushes to ios devices').run(context);
  expect(ios.pushes.slice(BATCH)).toMatchObject([{ token: 'waiter', title: 'You’re in: Spin' }]);

  await eventually(() => expect(android.pushes.length).toBe(10_000));
  expect(ios.pushes.length).toBe(BATCH + 1);
  resume();
  await broadcast;
  expect([ios.pushes.length, new Set(ios.tokens()).size]).toEqual([10_001, 10_001]);
}, 180_000);

test('a staff message goes ahead of broadcasts that are queued or under way', async () => {
  const { staff, ios, crowd, queue, deliver } = await openPushing();
  await crowd(3 * PAGE);
  await queue({ title: 'First' });
  await queue({ title: 'Second' });
  let sentBefore;
  ios.respond = async () => {
    ios.respond = () => SENT;
    await staff.post('/admin/pushes', { topic: 'news', title: 'Urgent', body: 'Pool closed' });
    sentBefore = ios.pushes.length;
    return SENT;
  };
  await deliver();
  const later = ios.pushes.slice(sentBefore).map(({ title }) => title);
  expect(later[0]).toBe('Urgent');
  expect(later.lastIndexOf('Urgent')).toBeLessThan(later.indexOf('Second'));
});
