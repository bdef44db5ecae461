import { HOUR } from '@fitness/time';
import { expect, test } from 'vitest';
import { bookAll, errorOf, places, reachLimit } from '../../../test/bookings';
import { openCentre } from '../../../test/centre';

async function booked() {
  const centre = await openCentre();
  const from = await centre.addClass({ capacity: 1 });
  const to = await centre.addClass({ capacity: 1, inHours: 25 });
  const [member, other] = await centre.members(2);
  const [booking] = await bookAll([member], from);
  const change = (target, headers) =>
    member.patch(`/bookings/${booking.id}`, { sessionId: target.id }, headers);
  return { centre, from, to, member, other, booking, change };
}

test('a change cancels the old booking, promotes into its space and books the new class', async () => {
  const { centre, from, to, member, other, change } = await booked();
  await other.book(from);
  expect((await change(to)).body).toMatchObject({
    booking: { sessionId: to.id, status: 'booked' },
    sessions: [
      { id: to.id, bookedCount: 1 },
      { id: from.id, bookedCount: 1, waitlistCount: 0 },
    ],
  });
  expect(await places(centre, from, [member, other])).toEqual(['cancelled', 'booked']);
});

test('it works at the limit, and leaves 3', async () => {
  const { centre, to, member, change } = await booked();
  await reachLimit(centre, member, 2);
  expect((await change(to)).status).toBe(200);
  const { bookings } = (await member.get('/me/bookings')).body;
  expect(bookings.map(({ status }) => status)).toEqual(['booked', 'booked', 'booked', 'cancelled']);
});

test('inside two hours the old booking is marked late', async () => {
  const { centre, from, to, member, change } = await booked();
  centre.clock.now += 23 * HOUR;
  await change(to);
  expect(await places(centre, from, [member])).toEqual(['late']);
});

test('every rejected change leaves the member’s bookings as they were', async () => {
  const { centre, from, to, member, other, change } = await booked();
  const alreadyBooked = await centre.addClass();
  const cancelled = await centre.addClass();
  await other.book(to);
  await member.book(alreadyBooked);
  await centre.staff.patch(`/admin/classes/${cancelled.id}`, { status: 'cancelled' });
  const before = (await member.get('/me/bookings')).body;

  expect((await change(to)).body).toEqual({ code: 'session_full', message: 'Session just filled' });
  const targets = [
    [from, '409 change_not_allowed'],
    [alreadyBooked, '409 change_not_allowed'],
    [
      await centre.addClass({ classTypeId: (await centre.addClassType('Yoga')).id }),
      '409 change_not_allowed',
    ],
    [cancelled, '409 session_cancelled'],
    [await centre.addClass({ inHours: 200 }), '409 booking_not_open'],
    [await centre.addClass({ inHours: 0.5 }), '409 booking_closed'],
    [{ id: 'missing' }, '404 not_found'],
  ];
  for (const [target, expected] of targets) expect(errorOf(await change(target))).toBe(expected);
  expect((await member.get('/me/bookings')).body).toEqual(before);
});

test('a booking cannot be changed once it has started, or been cancelled', async () => {
  const { centre, to, member, booking, change } = await booked();
  centre.clock.now += 24 * HOUR;
  expect(errorOf(await change(to))).toBe('409 booking_closed');
  centre.clock.now -= 24 * HOUR;
  await member.delete(`/bookings/${booking.id}`);
  expect(errorOf(await change(to))).toBe('409 booking_changed');
});

test('a member waiting on the target has that entry become the booking', async () => {
  const { centre, to, member, other, change } = await booked();
  await reachLimit(centre, member, 2);
  const [held, entry] = await bookAll([other, member], to);
  await other.delete(`/bookings/${held.id}`);
  expect((await change(to)).body).toMatchObject({
    booking: { id: entry.id, status: 'booked', waitlistPosition: null },
    sessions: [{ bookedCount: 1, waitlistCount: 0 }, { bookedCount: 0 }],
  });
});

test('a waitlist entry can be changed, subject to the limit', async () => {
  const { centre, from, to, other } = await booked();
  const [entry] = await bookAll([other], from);
  const [first] = await reachLimit(centre, other);
  const change = () => other.patch(`/bookings/${entry.id}`, { sessionId: to.id });

  expect(errorOf(await change())).toBe('409 booking_limit');
  await other.delete(`/bookings/${first.id}`);
  expect((await change()).body.sessions).toMatchObject([
    { bookedCount: 1 },
    { bookedCount: 1, waitlistCount: 0 },
  ]);
});

test('a change repeated with its key returns the new booking', async () => {
  const { to, change } = await booked();
  const key = { 'idempotency-key': 'move' };
  const [first, sameBatch] = await Promise.all([change(to, key), change(to, key)]);
  expect(first.body.booking.sessionId).toBe(to.id);
  expect(sameBatch.body).toEqual(first.body);
  expect((await change(to, key)).body).toEqual(first.body);
});
