import { DAY, HOUR, MINUTE } from '@fitness/time';
import { expect, test } from 'vitest';
import { bookAll, errorOf, places, reachLimit, tally } from '../../../test/bookings';
import { openCentre } from '../../../test/centre';

test('the last space is booked, and the next member waits at position 1', async () => {
  const centre = await openCentre();
  const session = await centre.addClass({ capacity: 1 });
  const [first, second] = await centre.members(2);

  expect((await first.book(session)).body).toMatchObject({
    booking: { userId: first.id, status: 'booked', late: false, waitlistPosition: null },
    sessions: [{ id: session.id, bookedCount: 1, waitlistCount: 0 }],
  });
  expect((await second.book(session)).body).toMatchObject({
    booking: { status: 'waitlisted', waitlistPosition: 1 },
    sessions: [{ bookedCount: 1, waitlistCount: 1 }],
  });
});

test('1 space, 50 members at once: 1 booked, 10 waiting, 39 refused', async () => {
  const centre = await openCentre();
  const session = await centre.addClass({ capacity: 1 });
  const members = await centre.members(50);
  const responses = await Promise.all(members.map((member) => member.book(session)));

  expect(tally(responses.map(({ body }) => body.booking?.status ?? body.code))).toEqual({
    booked: 1,
    waitlisted: 10,
    waitlist_full: 39,
  });
  const positions = responses.flatMap(({ body }) => body.booking?.waitlistPosition ?? []);
  expect(positions.sort((a, b) => a - b)).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10]);
});

test('one member booking 6 classes at once gets exactly 3', async () => {
  const centre = await openCentre();
  const member = await centre.member();
  const sessions = [];
  for (let hour = 24; hour < 30; hour += 1) sessions.push(await centre.addClass({ inHours: hour }));
  const responses = await Promise.all(sessions.map((session) => member.book(session)));

  expect(tally(responses.map(({ body }) => body.booking?.status ?? body.message))).toEqual({
    booked: 3,
    'Booking limit reached': 3,
  });
  expect((await member.get('/me/bookings')).body.bookings).toHaveLength(3);
});

test('a booking stops counting to the limit when its class starts', async () => {
  const centre = await openCentre();
  const member = await centre.member();
  await reachLimit(centre, member);
  const fourth = await centre.addClass({ inHours: 150 });

  centre.clock.now += 72 * HOUR - 1;
  expect(errorOf(await member.book(fourth))).toBe('409 booking_limit');
  centre.clock.now += 1;
  expect((await member.book(fourth)).body.booking.status).toBe('booked');
});

test('3 past bookings leave room for 3 more', async () => {
  const centre = await openCentre();
  const member = await centre.member();
  await reachLimit(centre, member);
  centre.clock.now += 6 * DAY;
  expect((await reachLimit(centre, member)).map(({ status }) => status)).toEqual([
    'booked',
    'booked',
    'booked',
  ]);
});

test('a member at the limit may wait, and waiting does not count to the limit', async () => {
  const centre = await openCentre();
  const [holder, atLimit, waiter] = await centre.members(3);
  const full = await centre.addClass({ capacity: 1 });
  await reachLimit(centre, atLimit);
  await bookAll([holder, atLimit, waiter], full);

  expect(await places(centre, full, [atLimit, waiter])).toEqual(['#1', '#2']);
  expect((await reachLimit(centre, waiter)).map(({ status }) => status)).toEqual([
    'booked',
    'booked',
    'booked',
  ]);
});

test('booking opens at the same wall-clock time a week before, and closes 30 minutes before', async () => {
  const centre = await openCentre({ now: '2027-03-20T09:00:00Z' });
  const session = await centre.addClass({ startsAt: '2027-03-30T18:00:00+01:00' });
  const [early, late, tooLate] = await centre.members(3);
  expect(session).toMatchObject({
    startsAt: '2027-03-30T17:00:00.000Z',
    opensAt: '2027-03-23T18:00:00.000Z',
    lateFrom: '2027-03-30T15:00:00.000Z',
    closesAt: '2027-03-30T16:30:00.000Z',
  });

  centre.clock.now = Date.parse(session.opensAt) - 1;
  expect(errorOf(await early.book(session))).toBe('409 booking_not_open');
  centre.clock.now += 1;
  expect((await early.book(session)).status).toBe(200);
  centre.clock.now = Date.parse(session.closesAt) - 1;
  expect((await late.book(session)).status).toBe(200);
  centre.clock.now += 1;
  expect(errorOf(await tooLate.book(session))).toBe('409 booking_closed');
});

test('a membership must be active today, through its last day', async () => {
  const centre = await openCentre();
  const session = await centre.addClass({ inHours: 72 });
  const visitor = await centre.member({ paidUp: false });
  const [lastDay, dayAfter] = await centre.members(2, { days: 0 });

  expect((await visitor.book(session)).body).toEqual({
    code: 'membership_required',
    message: 'Join a membership to book',
  });
  centre.clock.now = Date.parse('2027-01-11T23:59:00Z');
  expect((await lastDay.book(session)).status).toBe(200);
  centre.clock.now += MINUTE;
  expect(errorOf(await dayAfter.book(session))).toBe('409 membership_required');
  expect(errorOf(await centre.visitor.post('/bookings', { sessionId: session.id }))).toBe(
    '401 unauthorized',
  );
});

test('booking again returns the booking held, even once the class has started', async () => {
  const centre = await openCentre();
  const session = await centre.addClass();
  const member = await centre.member();
  const [first, second] = await Promise.all([member.book(session), member.book(session)]);
  expect(second.body).toEqual(first.body);

  centre.clock.now += 2 * DAY;
  expect((await member.book(session)).body).toEqual(first.body);
});

test('the checks come in order: cancelled, window, membership', async () => {
  const centre = await openCentre();
  const visitor = await centre.member({ paidUp: false });
  const session = await centre.addClass({ inHours: 200 });
  expect(errorOf(await visitor.book(session))).toBe('409 booking_not_open');
  await centre.staff.patch(`/admin/classes/${session.id}`, { status: 'cancelled' });
  expect(errorOf(await visitor.book(session))).toBe('409 session_cancelled');
  expect(errorOf(await visitor.book({ id: 'missing' }))).toBe('404 not_found');
});

test('a repeated Idempotency-Key has no second effect, even after a cancellation', async () => {
  const centre = await openCentre();
  const [session, other] = [await centre.addClass(), await centre.addClass()];
  const [member, neighbour] = await centre.members(2);
  const key = { 'idempotency-key': 'tap' };
  const { booking } = (await member.book(session, key)).body;
  await member.delete(`/bookings/${booking.id}`);

  expect((await member.book(session, key)).body).toMatchObject({
    booking: { id: booking.id, status: 'cancelled' },
    sessions: [{ bookedCount: 0 }],
  });
  expect(errorOf(await member.book(other, key))).toBe('409 idempotency_mismatch');
  expect((await neighbour.book(other, key)).body.booking.status).toBe('booked');
});

test('a key is kept for more than a day, and a rejected request does not use it up', async () => {
  const centre = await openCentre();
  const session = await centre.addClass({ inHours: 170 });
  const member = await centre.member();
  const key = { 'idempotency-key': 'tap' };
  expect(errorOf(await member.book(session, key))).toBe('409 booking_not_open');
  centre.clock.now += 2 * HOUR;
  const { booking } = (await member.book(session, key)).body;
  await member.delete(`/bookings/${booking.id}`);

  const repeatAfter = async (wait) => {
    centre.clock.now += wait;
    await centre.jobs.find(({ name }) => name.includes('idempotency')).run(centre.context);
    return (await member.book(session, key)).body.booking.status;
  };
  expect(await repeatAfter(25 * HOUR)).toBe('cancelled');
  expect(await repeatAfter(25 * HOUR)).toBe('booked');
});

test('my bookings lists all the upcoming ones, then pages through the rest', async () => {
  const centre = await openCentre();
  const member = await centre.member();
  const session = await centre.addClass();
  const cancelled = [];
  for (let round = 0; round < 25; round += 1) {
    const { booking } = (await member.book(session)).body;
    await member.delete(`/bookings/${booking.id}`);
    cancelled.unshift(booking.id);
  }
  const upcoming = (await reachLimit(centre, member)).map(({ id }) => id);

  const first = (await member.get('/me/bookings')).body;
  const second = (await member.get(`/me/bookings?before=${first.next}`)).body;
  expect(first.bookings.map(({ id }) => id)).toEqual([...upcoming, ...cancelled.slice(0, 20)]);
  expect(second).toMatchObject({ bookings: cancelled.slice(20).map((id) => ({ id })), next: null });
  expect(first.bookings.at(-1).session).toEqual(session);
  expect(first.classTypes).toMatchObject([{ name: 'Spin' }]);
});
