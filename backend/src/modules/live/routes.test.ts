import { bookingStamp } from '@fitness/contract';
import { DAY, MINUTE } from '@fitness/time';
import { expect, test, vi } from 'vitest';
import { openCentre } from '../../../test/centre';
import { pruneChanges } from '../../db/changes';

const OWN = ['bookings', 'account', 'notices'];

/** A phone that follows its cursor. Each poll is a second later, and may go to another process. */
async function watch(centre, token) {
  let cursor = '';
  const poll = async (server = centre) => {
    server.clock.now += 1000;
    const { cursor: next, ...changes } = (await server.as(token).get(`/live?cursor=${cursor}`))
      .body;
    cursor = next;
    return changes;
  };
  await poll();
  return poll;
}

test.each(['', '?cursor=nonsense', '?cursor=0.another-database', '?cursor=999.ahead'])(
  'everything is stale for "%s"',
  async (query) => {
    const { body } = await (await openCentre()).visitor.get(`/live${query}`);
    expect(body.stale).toEqual(
      expect.arrayContaining(['timetable', 'swims', 'centre', 'news', 'offers', ...OWN]),
    );
  },
);

test('a booking sends counts to everyone, its stamp to its member, and no timetable', async () => {
  const centre = await openCentre();
  const [session] = [await centre.addClass(), await centre.addClass()];
  const [booker, other] = await centre.members(2);
  const phones = [
    await watch(centre, booker.token),
    await watch(centre, other.token),
    await watch(centre),
  ];

  const { booking } = (await booker.book(session)).body;
  const counts = { [session.id]: [1, 0] };
  expect(await phones[0]()).toEqual({ counts, bookings: [bookingStamp(booking)] });
  expect([await phones[1](), await phones[2]()]).toEqual([{ counts }, { counts }]);
  expect(await phones[0]()).toEqual({});
});

test('a promotion reaches the member through any process, and across a restart', async () => {
  const centre = await openCentre();
  const second = await openCentre({ url: centre.url });
  const session = await centre.addClass({ capacity: 1 });
  const [holder, waiter] = await centre.members(2);
  const poll = await watch(centre, waiter.token);
  await poll(second);
  const { booking } = (await holder.book(session)).body;
  await waiter.book(session);
  await poll();
  // The second process has not read that far yet.
  second.clock.now -= 1000;
  expect(await poll(second)).toEqual({});

  await holder.delete(`/bookings/${booking.id}`);
  expect(await poll(await openCentre({ url: centre.url }))).toEqual({
    counts: { [session.id]: [1, 0] },
    bookings: [expect.stringContaining(' booked ')],
    stale: ['notices'],
  });
  expect(await poll(second)).toEqual({});
});

test('what staff or time change names its resource alone', async () => {
  const centre = await openCentre();
  const session = await centre.addClass({ inHours: 72 });
  const poll = await watch(centre);

  await centre.staff.patch(`/admin/classes/${session.id}`, { room: 'Hall' });
  expect((await poll()).stale).toEqual(['timetable']);
  const dates = { validFrom: '2027-01-12', validTo: '2027-01-12' };
  await centre.staff.post('/admin/offers', { title: 'Free towel', body: 'For a day', ...dates });
  expect(await poll()).toEqual({});
  centre.clock.now += DAY;
  expect(await poll()).toEqual({ stale: ['offers'] });
});

test('a cursor outlives a quiet spell, but not the pruning of what it missed', async () => {
  const centre = await openCentre();
  const session = await centre.addClass();
  const members = await centre.members(3);
  await members[0].book(session);
  const [awake, asleep] = [await watch(centre), await watch(centre)];
  const bookLater = async (member) => {
    centre.clock.now += 10 * MINUTE;
    await member.book(session);
    await centre.context.writer.run(pruneChanges);
  };

  await bookLater(members[1]);
  expect(await awake()).toEqual({ counts: { [session.id]: [2, 0] } });
  await bookLater(members[2]);
  expect(await awake()).toEqual({ counts: { [session.id]: [3, 0] } });
  expect(await asleep()).toEqual({ stale: ['timetable', ...OWN] });
});

test('a quiet poll does no database work, and a signed-out token is told nothing personal', async () => {
  const centre = await openCentre();
  const session = await centre.addClass();
  const member = await centre.member();
  const { cursor } = (await member.get('/live')).body;
  const select = vi.spyOn(centre.db, 'selectFrom');
  expect((await member.get(`/live?cursor=${cursor}`)).body).toEqual({ cursor });
  expect(select).not.toHaveBeenCalled();

  await member.book(session);
  await centre.db.deleteFrom('signIns').execute();
  expect((await member.get(`/live?cursor=${cursor}`)).status).toBe(401);
  expect(select).toHaveBeenCalled();
});
