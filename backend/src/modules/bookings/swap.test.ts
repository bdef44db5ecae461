import { HOUR, MINUTE, toInstant } from '@fitness/time';
import { describe, expect, test } from 'vitest';
import {
  bookAll,
  chain,
  errorOf,
  noticesOf,
  places,
  reachLimit,
  swap,
} from '../../../test/bookings';
import { openCentre } from '../../../test/centre';
import { brokenInvariants } from '../../../test/invariants';

const own = async (member) => (await member.get('/me/bookings')).body.bookings;
const find = async (member, { id }) => (await own(member)).find((row) => row.id === id);
const cancel = (member, { id }) => member.delete(`/bookings/${id}`);

describe('into a class with a space', () => {
  test('works at the limit and across class types, and hands the old space on', async () => {
    const centre = await openCentre();
    const [member, next] = await centre.members(2);
    const from = await centre.addClass({ capacity: 1 });
    const [old] = await bookAll([member, next], from);
    await reachLimit(centre, member, 2);
    const to = await centre.addClass({ classTypeId: (await centre.addClassType('Yoga')).id });
    expect(errorOf(await member.book(to))).toBe('409 booking_limit');

    const key = { 'idempotency-key': 'once' };
    const { body } = await swap(member, to, old, key);

    expect(body).toMatchObject({
      booking: { sessionId: to.id, status: 'booked', replacing: null },
      related: [{ id: old.id, status: 'cancelled', late: false }],
      sessions: [
        { id: to.id, bookedCount: 1 },
        { id: from.id, bookedCount: 1, waitlistCount: 0 },
      ],
    });
    expect(await places(centre, from, [member, next])).toEqual(['cancelled', 'booked']);
    expect((await swap(member, to, old, key)).body).toEqual(body);
  });

  test('is a late cancellation inside the old class’s two hours', async () => {
    const centre = await openCentre();
    const member = await centre.member();
    const [old] = await bookAll([member], await centre.addClass({ inHours: 1.5 }));
    const { body } = await swap(member, await centre.addClass(), old);
    expect(body.related).toMatchObject([{ status: 'cancelled', late: true }]);
  });

  test('gives nothing up when it is refused, or the class is already booked', async () => {
    const centre = await openCentre();
    const [member, other] = await centre.members(2);
    const [open, full] = [await centre.addClass(), await centre.addClass({ capacity: 1 })];
    const [theirs, entry] = await bookAll([other, member], full);
    const [started] = await bookAll([member], await centre.addClass({ inHours: 1 }));
    centre.clock.now += HOUR;
    const [old, second, cancelled] = await reachLimit(centre, member);
    await cancel(member, cancelled);
    const before = await own(member);

    const refused = [
      await swap(member, await centre.addClass({ inHours: 200 }), old),
      await swap(member, open, cancelled),
      await swap(member, open, started),
      await swap(member, open, entry),
      await swap(member, full, entry),
      await swap(member, open, theirs),
    ];
    expect(refused.map(errorOf)).toEqual([
      '409 booking_not_open',
      ...Array(4).fill('409 booking_changed'),
      '404 not_found',
    ]);
    for (const named of [old, second, cancelled]) {
      const { body } = await swap(member, { id: second.sessionId }, named);
      expect(body).toMatchObject({ booking: { id: second.id }, related: [] });
    }
    expect(await own(member)).toEqual(before);
  });
});

/** `member` holds three bookings, and is first in line for a full class, naming the first of them. */
async function waitingToSwap({ inHours = 48, oldInHours = 24 } = {}) {
  const centre = await openCentre();
  const [holder, member, behind] = await centre.members(3);
  const wanted = await centre.addClass({ capacity: 1, inHours });
  const from = await centre.addClass({ inHours: oldInHours });
  const [old] = await bookAll([member], from);
  const others = await reachLimit(centre, member, 2);
  const [held] = await bookAll([holder, member, behind], wanted);
  const entry = (await swap(member, wanted, old)).body.booking;
  return {
    ...{ centre, member, wanted, from, old, others, entry },
    freeSpace: () => cancel(holder, held),
    state: async () => [
      ...(await places(centre, wanted, [member, behind])),
      (await find(member, old)).status,
    ],
  };
}

describe('waiting for a full class', () => {
  test('keeps the position and the old booking, which goes when the turn comes', async () => {
    const { member, old, entry, freeSpace, state } = await waitingToSwap();
    expect(entry).toMatchObject({ waitlistPosition: 1, replacing: old.id });
    expect(await state()).toEqual(['#1', '#2', 'booked']);

    await freeSpace();

    expect(await state()).toEqual(['booked', '#1', 'cancelled']);
    expect(await noticesOf(member)).toMatchObject([
      {
        kind: 'swapped',
        body: 'A space came free, and you’re booked for Wed 13 Jan 09:00. As you asked, your Spin on Tue 12 Jan 09:00 is cancelled.',
      },
    ]);
  });

  test('leaving `replacing` out keeps the link, and null ends it', async () => {
    const { member, wanted, old, freeSpace, state } = await waitingToSwap();
    expect((await member.book(wanted)).body.booking.replacing).toBe(old.id);
    expect((await swap(member, wanted, null)).body.booking.replacing).toBeNull();
    await freeSpace();
    expect(await state()).toEqual(['#1', 'booked', 'booked']);
  });

  test.each([0, 65])('only the latest entry names a booking, %i minutes on', async (minutes) => {
    const { centre, member, old, entry } = await waitingToSwap({ inHours: 1 });
    centre.clock.now += minutes * MINUTE;
    const another = await centre.addClass({ capacity: 1 });
    await (await centre.member()).book(another);
    expect((await swap(member, another, old)).body).toMatchObject({
      booking: { status: 'waitlisted', replacing: old.id },
      related: [{ id: entry.id, replacing: null }],
    });
  });

  test.each(['change', 'swap'])('the link follows the booking through a %s', async (how) => {
    const { centre, member, old, entry, freeSpace } = await waitingToSwap();
    const to = await centre.addClass({ inHours: 30 });
    const { body } = await (how === 'swap'
      ? swap(member, to, old)
      : member.patch(`/bookings/${old.id}`, { sessionId: to.id }));
    expect((await find(member, entry)).replacing).toBe(body.booking.id);
    await freeSpace();
    expect((await find(member, body.booking)).status).toBe('cancelled');
  });

  test('Take the space gives the old booking up too', async () => {
    const { member, wanted, freeSpace, state } = await waitingToSwap({ inHours: 1.5 });
    await freeSpace();
    expect(await state()).toEqual(['#1', '#2', 'booked']);
    await member.book(wanted);
    expect(await state()).toEqual(['booked', '#1', 'cancelled']);
  });

  test('so does changing the entry to a class with a space', async () => {
    const { centre, member, entry, state } = await waitingToSwap();
    await member.patch(`/bookings/${entry.id}`, { sessionId: (await centre.addClass()).id });
    expect(await state()).toEqual(['cancelled', '#1', 'cancelled']);
  });

  test.each([
    [2 * HOUR, ['booked', '#1', 'cancelled']],
    [2 * HOUR - 1, ['#1', 'booked', 'booked']],
  ])('with the old class %i ms off, nothing is cancelled late', async (left, expected) => {
    const { centre, from, freeSpace, state } = await waitingToSwap();
    centre.clock.now = Date.parse(from.startsAt) - left;
    await freeSpace();
    expect(await state()).toEqual(expected);
  });

  test('a lapsed link holds again when staff move the old class later', async () => {
    const { centre, member, wanted, from, old } = await waitingToSwap();
    centre.clock.now = Date.parse(from.startsAt) - 90 * MINUTE;
    await centre.staff.patch(`/admin/classes/${wanted.id}`, { capacity: 3 });
    expect(await places(centre, wanted, [member])).toEqual(['#1']);

    const startsAt = toInstant(centre.clock.now + 5 * HOUR);
    await centre.staff.patch(`/admin/classes/${from.id}`, { startsAt });
    expect(await places(centre, wanted, [member])).toEqual(['booked']);
    expect((await find(member, old)).status).toBe('cancelled');
  });

  test('once the old booking is cancelled, the entry waits as any other', async () => {
    const { member, old, others, freeSpace, state } = await waitingToSwap();
    await cancel(member, old);
    await freeSpace();
    expect(await state()).toEqual(['booked', '#1', 'cancelled']);
    for (const kept of others) expect((await find(member, kept)).status).toBe('booked');
  });
});

describe('chains', () => {
  const holders = (centre, { sessions, members }) =>
    Promise.all(
      sessions.map(async (session) => (await places(centre, session, members)).indexOf('booked')),
    );

  test.each([
    ['a cancellation', (_, { members, bookings }) => cancel(members[0], bookings[0])],
    ['a deleted account', (_, { members }) => members[0].delete('/me')],
    [
      'a change',
      async (centre, { members, bookings }) =>
        members[0].patch(`/bookings/${bookings[0].id}`, {
          sessionId: (await centre.addClass()).id,
        }),
    ],
  ])('%s moves every member of a long chain', async (_, freeFirst) => {
    const centre = await openCentre();
    const links = await chain(centre, 8);
    await freeFirst(centre, links);
    expect(await holders(centre, links)).toEqual([1, 2, 3, 4, 5, 6, 7, -1]);
    expect(await brokenInvariants(centre.db, centre.clock.now)).toEqual([]);
  });

  test('a cycle stays as it is, until one more space lets all of it turn', async () => {
    const centre = await openCentre();
    const links = await chain(centre, 3);
    const { members, sessions, bookings } = links;
    await swap(members[0], sessions[2], bookings[0]);
    expect(await holders(centre, links)).toEqual([0, 1, 2]);

    await centre.staff.patch(`/admin/classes/${sessions[0].id}`, { capacity: 2 });
    expect(await holders(centre, links)).toEqual([1, 2, 0]);
    expect(await brokenInvariants(centre.db, centre.clock.now)).toEqual([]);
  });
});
