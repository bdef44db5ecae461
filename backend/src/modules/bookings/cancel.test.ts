import { DAY, HOUR, MINUTE } from '@fitness/time';
import { expect, test } from 'vitest';
import { bookAll, errorOf, places, reachLimit, told } from '../../../test/bookings';
import { openCentre } from '../../../test/centre';
import { promoteWaiters } from './jobs';

/** A class with one space, its holder, and two who wait. */
async function fullClass(details = {}, firstInLine = {}) {
  const centre = await openCentre();
  const session = await centre.addClass({ capacity: 1, ...details });
  const members = [await centre.member(), await centre.member(firstInLine), await centre.member()];
  const bookings = await bookAll(members, session);
  const cancel = (index, query = '') =>
    members[index].delete(`/bookings/${bookings[index].id}${query}`);
  return {
    centre,
    session,
    members,
    bookings,
    cancel,
    statuses: () => places(centre, session, members),
  };
}

test('cancelling at exactly two hours is on time, and promotes the first in line once', async () => {
  const { centre, session, members, cancel, statuses } = await fullClass();
  centre.clock.now = Date.parse(session.lateFrom);
  const responses = await Promise.all([cancel(0), cancel(0)]);

  expect(responses.map(({ status }) => status)).toEqual([200, 200]);
  expect(responses[0].body.sessions).toMatchObject([{ bookedCount: 1, waitlistCount: 1 }]);
  expect(await statuses()).toEqual(['cancelled', 'booked', '#1']);
  expect(await told(centre, members)).toEqual([[], ['You’re in: Spin'], []]);
});

test('inside two hours it is late, nobody is promoted, and whoever books first gets the space', async () => {
  const { centre, session, members, bookings, cancel, statuses } = await fullClass();
  centre.clock.now = Date.parse(session.lateFrom) + 1;
  await cancel(0);
  await promoteWaiters.run(centre.context);
  expect(await statuses()).toEqual(['late', '#1', '#2']);
  expect(await told(centre, members)).toEqual([
    [],
    ['A space is free: Spin'],
    ['A space is free: Spin'],
  ]);

  expect((await members[2].book(session)).body.booking).toMatchObject({
    id: bookings[2].id,
    status: 'booked',
  });
  expect((await members[1].book(session)).body.booking).toMatchObject({ waitlistPosition: 1 });
});

test('once booking has closed, nobody is told of a space that they cannot take', async () => {
  const { centre, session, members, cancel, statuses } = await fullClass();
  centre.clock.now = Date.parse(session.closesAt);
  await cancel(0);
  expect(await statuses()).toEqual(['late', '#1', '#2']);
  expect(await told(centre, members)).toEqual([[], [], []]);
});

test('a class that started 5 minutes ago: no cancellation, promotion or push', async () => {
  const { centre, session, members, cancel, statuses } = await fullClass();
  centre.clock.now = Date.parse(session.startsAt) + 5 * MINUTE;
  expect(errorOf(await cancel(0))).toBe('409 booking_closed');
  expect(await statuses()).toEqual(['booked', '#1', '#2']);
  expect(await told(centre, members)).toEqual([[], [], []]);
});

test('leaving a waitlist is never late, and rejoining goes to the back', async () => {
  const { centre, session, members, cancel, statuses } = await fullClass();
  centre.clock.now = Date.parse(session.startsAt) - HOUR;
  await cancel(1, '?expect=waitlisted');
  expect(await statuses()).toEqual(['booked', 'cancelled', '#1']);
  await members[1].book(session);
  expect(await statuses()).toEqual(['booked', '#2', '#1']);
});

test('Leave after a promotion is refused, and the space is kept', async () => {
  const { cancel, statuses } = await fullClass();
  await cancel(0);
  expect((await cancel(1, '?expect=waitlisted')).body).toEqual({
    code: 'booking_changed',
    message: 'You now have a space in this class',
  });
  expect(await statuses()).toEqual(['cancelled', 'booked', '#1']);
});

test('someone else’s booking is not found', async () => {
  const { members, bookings, statuses } = await fullClass();
  expect(errorOf(await members[1].delete(`/bookings/${bookings[0].id}`))).toBe('404 not_found');
  expect(await statuses()).toEqual(['booked', '#1', '#2']);
});

test.each([
  [2, ['cancelled', 'booked', '#1']],
  [3, ['cancelled', '#1', 'booked']],
])('the first in line holds %i bookings', async (count, expected) => {
  const { centre, members, cancel, statuses } = await fullClass();
  await reachLimit(centre, members[1], count);
  await cancel(0);
  expect(await statuses()).toEqual(expected);
});

test('a member whose membership has run out is passed over, and keeps their place', async () => {
  const { centre, cancel, statuses } = await fullClass({ inHours: 72 }, { days: 0 });
  centre.clock.now += DAY;
  await cancel(0);
  expect(await statuses()).toEqual(['cancelled', '#1', 'booked']);
});

/** The first in line is at the limit, and a space stands free in front of them. */
async function passedOver() {
  const setup = await fullClass({ inHours: 160 });
  const held = await reachLimit(setup.centre, setup.members[1]);
  await setup.cancel(2);
  await setup.cancel(0);
  expect(await setup.statuses()).toEqual(['cancelled', '#1', 'cancelled']);
  return { ...setup, held };
}

test('dropping below the limit promotes in the same transaction', async () => {
  const { session, members, held, statuses } = await passedOver();
  expect(errorOf(await members[1].book(session))).toBe('409 booking_limit');
  const { body } = await members[1].delete(`/bookings/${held[0].id}`);
  expect(body.sessions[1]).toMatchObject({ id: session.id, bookedCount: 1, waitlistCount: 0 });
  expect((await statuses())[1]).toBe('booked');
});

test('so does staff cancelling one of the member’s other classes', async () => {
  const { centre, held, statuses } = await passedOver();
  await centre.staff.patch(`/admin/classes/${held[0].sessionId}`, { status: 'cancelled' });
  expect((await statuses())[1]).toBe('booked');
});

test('when time alone frees the member, the timer promotes them', async () => {
  const { centre, statuses } = await passedOver();
  centre.clock.now += 72 * HOUR;
  await promoteWaiters.run(centre.context);
  expect((await statuses())[1]).toBe('booked');
});

test('and a newcomer who beats the timer is served after them', async () => {
  const { centre, session, members, statuses } = await passedOver();
  centre.clock.now += 72 * HOUR;
  await members[2].book(session);
  expect(await statuses()).toEqual(['cancelled', 'booked', '#1']);
});

test('a promotion’s push names a clash, and opens the class', async () => {
  const { centre, session, members, cancel } = await fullClass();
  const yoga = await centre.addClassType('Yoga');
  await members[1].book(await centre.addClass({ classTypeId: yoga.id, inHours: 24.5 }));
  await cancel(0);
  expect((await centre.queued()).at(-1)).toMatchObject({
    userId: members[1].id,
    topic: null,
    path: `/class/${session.id}`,
    body: 'A space came free, and you’re booked for Tue 12 Jan 09:00. It clashes with your Yoga at 09:30.',
  });
});
