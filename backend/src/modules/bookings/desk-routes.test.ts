import { HOUR, MINUTE } from '@fitness/time';
import { expect, test } from 'vitest';
import { bookAll, errorOf, noticesOf, places, reachLimit, tally } from '../../../test/bookings';
import { openCentre } from '../../../test/centre';

const bookFor = ({ staff }, member, session, extra, headers) =>
  staff.post('/admin/bookings', { userId: member.id, sessionId: session.id, ...extra }, headers);
const lastLogged = async ({ staff }) => (await staff.get('/admin/writes')).body.writes[0];

test('the desk books outside the window until the class ends, and waitlists when it is full', async () => {
  const centre = await openCentre();
  const [first, second, third] = await centre.members(3);
  const session = await centre.addClass({ inHours: 24 * 10, capacity: 1 });
  expect((await bookFor(centre, first, session)).body.booking.status).toBe('booked');
  expect(await noticesOf(first)).toHaveLength(1);
  expect(await lastLogged(centre)).toMatchObject({
    action: 'Booked a member',
    target: 'Spin, Thu 21 Jan 09:00',
    member: { id: first.id },
  });

  centre.clock.now = Date.parse(session.startsAt) + 44 * MINUTE;
  await bookFor(centre, second, session);
  centre.clock.now += MINUTE;
  expect(errorOf(await bookFor(centre, third, session))).toBe('409 booking_closed');
  expect(await places(centre, session, [first, second, third])).toEqual([
    'booked',
    '#1',
    undefined,
  ]);
});

test('the limit and the need for a membership hold, and an unknown member is not found', async () => {
  const centre = await openCentre();
  const session = await centre.addClass();
  const busy = await centre.member();
  await reachLimit(centre, busy);
  expect(errorOf(await bookFor(centre, busy, session))).toBe('409 booking_limit');
  expect(errorOf(await bookFor(centre, await centre.member({ paidUp: false }), session))).toBe(
    '409 membership_required',
  );
  expect(errorOf(await bookFor(centre, { id: 'nobody' }, session))).toBe('404 not_found');
  expect(errorOf(await centre.staff.get('/admin/members/nobody/bookings'))).toBe('404 not_found');
});

test('two desks and the app after one space fill it once', async () => {
  const centre = await openCentre();
  const session = await centre.addClass({ capacity: 1 });
  const [a, b, c] = await centre.members(3);
  await Promise.all([bookFor(centre, a, session), c.book(session), bookFor(centre, b, session)]);
  expect(tally(await places(centre, session, [a, b, c]))).toEqual({ booked: 1, '#1': 1, '#2': 1 });
});

test('a drop-out at short notice is cancelled as the desk says, and any who wait can be admitted', async () => {
  const centre = await openCentre();
  const session = await centre.addClass({ capacity: 2 });
  const members = await centre.members(4);
  const [excused, late] = await bookAll(members, session);
  centre.clock.now = Date.parse(session.startsAt) - 20 * MINUTE;

  await centre.staff.delete(`/admin/bookings/${excused.id}`);
  await centre.staff.delete(`/admin/bookings/${late.id}?late=true`);
  expect((await lastLogged(centre)).changes).toEqual([
    { field: 'status', before: 'booked', after: 'cancelled' },
    { field: 'late', before: null, after: true },
  ]);
  await bookFor(centre, members[3], session);
  expect((await lastLogged(centre)).action).toBe('Admitted a member from the waitlist');
  expect(await places(centre, session, members)).toEqual(['cancelled', 'late', '#1', 'booked']);
});

test('taking a member off a waitlist is refused once they have a space', async () => {
  const centre = await openCentre();
  const session = await centre.addClass({ capacity: 1 });
  const members = await centre.members(2);
  const [held, entry] = await bookAll(members, session);
  await members[0].delete(`/bookings/${held.id}`);
  expect(errorOf(await centre.staff.delete(`/admin/bookings/${entry.id}?expect=waitlisted`))).toBe(
    '409 booking_changed',
  );
});

test('a no-show’s space is given once, and stays a no-show on their record', async () => {
  const centre = await openCentre();
  const session = await centre.addClass({ capacity: 1 });
  const [absent, walkIn, another] = await centre.members(3);
  const [{ id }] = await bookAll([absent], session);
  centre.clock.now = Date.parse(session.startsAt) + 5 * MINUTE;
  await centre.staff.patch(`/admin/bookings/${id}`, { status: 'noShow' });

  expect((await bookFor(centre, walkIn, session, { releasing: id })).body).toMatchObject({
    booking: { status: 'booked' },
    sessions: [{ bookedCount: 1 }],
  });
  expect((await lastLogged(centre)).action).toBe('Gave a member a no-show’s space');
  expect(errorOf(await bookFor(centre, another, session, { releasing: id }))).toBe(
    '409 booking_changed',
  );
  expect((await centre.staff.get(`/admin/members/${absent.id}/bookings`)).body).toMatchObject({
    bookings: [{ status: 'noShow', released: true }],
    noShows: 1,
    lateCancellations: 0,
  });
});

test('a move is one step, a repeat changes nothing, and a full class leaves the booking alone', async () => {
  const centre = await openCentre();
  const [member, other] = await centre.members(2);
  const [from, to, full] = [
    await centre.addClass(),
    await centre.addClass({ inHours: 48 }),
    await centre.addClass({ capacity: 1 }),
  ];
  await other.book(full);
  const [{ id }] = await bookAll([member], from);
  centre.clock.now += 23 * HOUR;
  const move = (session, headers) =>
    centre.staff.post(`/admin/bookings/${id}/move`, { sessionId: session.id, late: true }, headers);

  expect(errorOf(await move(full))).toBe('409 session_full');
  const moved = await move(to, { 'idempotency-key': 'k' });
  expect((await move(to, { 'idempotency-key': 'k' })).body).toEqual(moved.body);
  expect((await lastLogged(centre)).changes).toContainEqual({
    field: 'class',
    before: 'Spin, Tue 12 Jan 09:00',
    after: 'Spin, Wed 13 Jan 09:00',
  });

  const { noShows, lateCancellations, ...listed } = (
    await centre.staff.get(`/admin/members/${member.id}/bookings`)
  ).body;
  expect([noShows, lateCancellations]).toEqual([0, 1]);
  expect(listed).toEqual((await member.get('/me/bookings')).body);
  expect(listed.bookings.map(({ sessionId }) => sessionId)).toEqual([to.id, from.id]);
});
