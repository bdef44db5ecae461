import { HOUR, toInstant } from '@fitness/time';
import { expect, test } from 'vitest';
import { openCentre } from '../../../test/centre';
import { deviceToken, nameOf } from '../../../test/device-tokens';
import { chunks } from '../../lib/chunks';
import { MAX_PER_MEMBER, MAX_REJECTIONS, MAX_UNVERIFIED, UNUSED_FOR } from './device-limits';
import { pushJobs } from './jobs';
import { queuePushes } from './outbox';

async function openWithDevices() {
  const accepted = new Set(['real']);
  const send = async ({ token }) =>
    accepted.has(nameOf(token)) ? { outcome: 'sent' } : { outcome: 'rejected', reason: 'Bad' };
  const centre = await openCentre({ integrations: { push: { ios: { send } } } });
  const { context, db, visitor, clock } = centre;
  const runJobs = () => Promise.all(pushJobs.map((job) => job.run(context)));
  return {
    ...centre,
    accepted,
    runJobs,
    async register(name, as = visitor) {
      clock.now += 1000;
      await as.put('/me/device-token', { token: deviceToken(name), topics: ['news'] });
    },
    async broadcast() {
      const news = { topic: 'news', title: 'News', body: '', path: '/' };
      await context.writer.run((trx, at) =>
        queuePushes(trx, [{ ...news, expiresAt: toInstant(at + HOUR) }], at),
      );
      await runJobs();
    },
    names: async () =>
      (await db.selectFrom('devices').select('token').orderBy('updatedAt').execute()).map(
        ({ token }) => nameOf(token),
      ),
  };
}

test('a token that is always rejected is dropped, and one that has ever worked is kept', async () => {
  const { register, broadcast, names, accepted } = await openWithDevices();
  await register('real');
  await register('made up');
  for (let count = 1; count < MAX_REJECTIONS; count += 1) await broadcast();
  await register('made up');
  expect(await names()).toEqual(['real', 'made up']);

  // The centre's own settings go wrong.
  accepted.clear();
  await broadcast();
  expect(await names()).toEqual(['real']);
  for (let count = 0; count < MAX_REJECTIONS; count += 1) await broadcast();
  expect(await names()).toEqual(['real']);
});

test('a member keeps their newest devices', async () => {
  const { register, members, names } = await openWithDevices();
  const [hoarder, other] = await members(2);
  await register('other', other);
  const phones = Array.from({ length: MAX_PER_MEMBER + 2 }, (_, index) => `phone ${index}`);
  for (const name of phones) await register(name, hoarder);
  expect(await names()).toEqual(['other', ...phones.slice(2)]);
});

test('a flood of made-up tokens is capped, and pushes out no member or verified visitor', async () => {
  const { register, member, broadcast, runJobs, names, context } = await openWithDevices();
  await register('real');
  await register('member', await member());
  await broadcast();
  await context.writer.run(async (trx, at) => {
    const flood = Array.from({ length: MAX_UNVERIFIED + 300 }, (_, index) => ({
      token: deviceToken(`${index}`),
      platform: 'ios',
      ...{ news: 1, events: 0, offers: 0, reminders: 0, updatedAt: toInstant(at + 1 + index) },
    }));
    for (const some of chunks(flood)) await trx.insertInto('devices').values(some).execute();
  });

  await runJobs();
  const kept = await names();
  expect([kept.length, ...kept.slice(0, 3)]).toEqual([MAX_UNVERIFIED + 2, 'real', 'member', '300']);
});

test('a device whose app has not been opened for 180 days is dropped', async () => {
  const { register, member, runJobs, names, clock } = await openWithDevices();
  await register('unused', await member());
  await register('used');
  clock.now += UNUSED_FOR;
  await register('used');
  await runJobs();
  expect(await names()).toEqual(['used']);
});
