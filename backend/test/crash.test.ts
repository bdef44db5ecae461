import { expect, test, vi } from 'vitest';
import { bookAll } from './bookings';
import { openCentre } from './centre';
import { fakeApns } from './fake-apns';
import { startProgram } from './program';
import { crowd, expectKept, rush } from './rush';

const KILLS = 4;

test('kill -9 in mid-rush, again and again, loses no booking and no push', {
  timeout: 300_000,
}, async () => {
  const centre = await openCentre({ now: Date.now() });
  const requests = await crowd(centre);
  const apns = await fakeApns();
  const start = () => startProgram(['serve'], { env: { DATABASE_URL: centre.url, ...apns.env } });
  // APNs is down until the end, so each promotion's push has to outlive a process.
  await apns.stop();

  const answers = [];
  const promoted = [];
  for (let kill = 1; kill <= KILLS; kill += 1) {
    const session = await centre.addClass({ capacity: 1 });
    const [holder, waiter] = await centre.members(2);
    const [booking] = await bookAll([holder, waiter], session);
    const token = `${kill}`.repeat(64);
    await waiter.put('/me/device-token', { token, platform: 'ios', topics: [] });
    promoted.push({ token, title: 'You’re in: Spin', path: `/class/${session.id}` });

    const server = await start();
    expect((await server.send(holder.token, 'DELETE', `/bookings/${booking.id}`)).status).toBe(200);
    // Each rush repeats the earlier requests with their keys, and is cut further on.
    const cut = await rush(
      server,
      requests,
      (count) => count === 55 * kill && server.signal('SIGKILL'),
    );
    expect(cut.at(-1).status).toBe(0);
    answers.push(...cut);
    await expectKept(centre.db, answers);
  }

  await apns.start();
  const retried = await rush(await start(), requests);
  expect(new Set(retried.map(({ body }) => body.booking.id)).size).toBe(requests.length);
  await expectKept(centre.db, [...answers, ...retried]);
  await vi.waitFor(
    () =>
      expect(apns.accepted).toEqual(
        expect.arrayContaining(promoted.map((push) => expect.objectContaining(push))),
      ),
    {
      timeout: 200_000,
      interval: 200,
    },
  );
});
