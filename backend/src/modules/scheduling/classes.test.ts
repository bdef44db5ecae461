import { HOUR, MINUTE, toInstant } from '@fitness/time';
import { expect, test } from 'vitest';
import { bookAll, errorOf, places, told } from '../../../test/bookings';
import { openCentre } from '../../../test/centre';

async function classWith(capacity, takers) {
  const centre = await openCentre();
  const session = await centre.addClass({ capacity });
  const members = await centre.members(takers);
  const bookings = await bookAll(members, session);
  const edit = (body, headers) => centre.staff.patch(`/admin/classes/${session.id}`, body, headers);
  return {
    centre,
    session,
    members,
    bookings,
    edit,
    standing: () => places(centre, session, members),
  };
}

test('capacity 2 to 4 with three waiting books the first two, with one push each', async () => {
  const { centre, members, edit, standing } = await classWith(2, 5);
  expect((await edit({ capacity: 4 })).body.session).toMatchObject({
    bookedCount: 4,
    waitlistCount: 1,
  });
  expect(await standing()).toEqual(['booked', 'booked', 'booked', 'booked', '#1']);
  expect(await told(centre, members)).toEqual([
    [],
    [],
    ['You’re in: Spin'],
    ['You’re in: Spin'],
    [],
  ]);
});

test('capacity 8 with 10 booked is refused, naming the 10', async () => {
  const { centre, session, edit } = await classWith(10, 10);
  const response = await edit({ capacity: 8, room: 'Hall' });
  expect(errorOf(response)).toBe('409 capacity_below_booked');
  expect(response.body.message).toContain('10 members');
  expect((await centre.visitor.get(`/classes/${session.id}`)).body.session).toMatchObject({
    capacity: 10,
    room: 'Studio 1',
  });
});

test('cancelling a class cancels booked and waiting alike, none late, and cannot be undone', async () => {
  const { centre, members, edit, standing } = await classWith(1, 3);
  centre.clock.now += 23 * HOUR;
  const { session } = (await edit({ status: 'cancelled' })).body;
  expect(session).toMatchObject({ status: 'cancelled', bookedCount: 0, waitlistCount: 0 });
  expect(await standing()).toEqual(['cancelled', 'cancelled', 'cancelled']);

  expect((await edit({ status: 'cancelled' })).body.session).toEqual(session);
  expect(errorOf(await edit({ status: 'scheduled' }))).toBe('409 session_cancelled');
  expect(await told(centre, members)).toEqual(members.map(() => ['Cancelled: Spin']));
});

test('moving a class keeps its bookings, tells those in it and waives late marks', async () => {
  const { centre, members, bookings, edit, standing } = await classWith(2, 2);
  centre.clock.now += 23 * HOUR;
  await members[0].delete(`/bookings/${bookings[0].id}`);
  expect(await standing()).toEqual(['late', 'booked']);

  const startsAt = toInstant(centre.clock.now + 90 * MINUTE);
  expect((await edit({ startsAt })).body.session).toMatchObject({
    startsAt,
    closesAt: toInstant(centre.clock.now + HOUR),
  });
  expect(await told(centre, members)).toEqual([[], ['New time: Spin']]);
  await members[1].delete(`/bookings/${bookings[1].id}`);
  expect(await standing()).toEqual(['cancelled', 'cancelled']);
});

test('moving a class out of its last two hours promotes into a free space', async () => {
  const { centre, members, bookings, edit, standing } = await classWith(1, 2);
  centre.clock.now += 23 * HOUR;
  await members[0].delete(`/bookings/${bookings[0].id}`);
  await edit({ startsAt: toInstant(centre.clock.now + 5 * HOUR) });
  expect(await standing()).toEqual(['cancelled', 'booked']);
});

test('no class moves into the past, nor once it has started; its instructor can still change', async () => {
  const { centre, session, members, edit } = await classWith(1, 1);
  expect((await edit({ startsAt: toInstant(centre.clock.now - 1) })).body.fields).toEqual({
    startsAt: 'Cannot be moved into the past',
  });
  centre.clock.now += 24 * HOUR;
  expect(errorOf(await edit({ startsAt: toInstant(centre.clock.now + HOUR) }))).toBe(
    '409 session_started',
  );
  expect(
    (await edit({ startsAt: session.startsAt, instructorName: 'Dami' })).body.session
      .instructorName,
  ).toBe('Dami');
  expect(await told(centre, members)).toEqual([['New instructor: Spin']]);
});

test('bookings do not make an edit stale; another edit does', async () => {
  const { session, edit } = await classWith(5, 2);
  const ifMatch = { 'if-match': `"${session.version}"` };
  expect((await edit({ room: 'Hall' }, ifMatch)).status).toBe(200);
  expect(errorOf(await edit({ room: 'Pool' }, ifMatch))).toBe('409 edit_conflict');
});

test('attendance is marked after the start, for those with a space, and keeps the count', async () => {
  const { centre, session, bookings, standing } = await classWith(2, 3);
  const mark = (index, status) =>
    centre.staff.patch(`/admin/bookings/${bookings[index].id}`, { status });
  expect(errorOf(await mark(0, 'attended'))).toBe('409 session_not_started');
  centre.clock.now += 24 * HOUR;
  await mark(0, 'attended');
  await mark(1, 'noShow');
  expect(errorOf(await mark(2, 'attended'))).toBe('409 booking_changed');
  expect(await standing()).toEqual(['attended', 'noShow', '#1']);
  expect((await centre.visitor.get(`/classes/${session.id}`)).body.session.bookedCount).toBe(2);
});

async function series() {
  const centre = await openCentre({ now: '2027-03-15T09:00:00Z' });
  await centre.addClass({ startsAt: '2027-03-16T18:00:00Z', repeatWeeklyUntil: '2027-04-06' });
  const list = async () =>
    (await centre.visitor.get('/classes?from=2027-03-15&to=2027-04-30')).body.sessions;
  return { centre, list, sessions: await list() };
}

test('a series keeps its wall-clock time', async () => {
  const { sessions } = await series();
  expect(sessions.map(({ startsAt }) => startsAt.slice(5, 16))).toEqual([
    '03-16T18:00',
    '03-23T18:00',
    '03-30T17:00',
    '04-06T17:00',
  ]);
});

test('"this and the following" edits those alone, all or none', async () => {
  const { centre, list, sessions } = await series();
  const edit = (index, body) =>
    centre.staff.patch(`/admin/classes/${sessions[index].id}?scope=following`, body);
  await edit(1, { startsAt: '2027-03-24T07:00:00Z' });
  await edit(3, { status: 'cancelled' });
  expect(
    (await list()).map(({ startsAt, status }) => `${startsAt.slice(5, 16)} ${status}`),
  ).toEqual([
    '03-16T18:00 scheduled',
    '03-24T07:00 scheduled',
    '03-31T06:00 scheduled',
    '04-07T06:00 cancelled',
  ]);

  centre.clock.now = Date.parse('2027-03-18T09:00:00Z');
  await bookAll(await centre.members(2), sessions[1]);
  const reach = await centre.staff.get(`/admin/classes/${sessions[1].id}/reach?scope=following`);
  expect(reach.body).toMatchObject({ classes: 2, members: 2 });
  expect(errorOf(await edit(0, { capacity: 1 }))).toBe('409 capacity_below_booked');
  expect((await list()).map(({ capacity }) => capacity)).toEqual([10, 10, 10, 10]);
});

test.each([
  [{ repeatWeeklyUntil: '2031-01-01' }, 'repeatWeeklyUntil: At most 3 years ahead'],
  [{ repeatWeeklyUntil: '2027-01-01' }, 'repeatWeeklyUntil: Must not be before the first date'],
  [{ startsAt: '2026-01-12T09:00:00Z' }, 'startsAt: At most 31 days in the past'],
  [{ startsAt: '2027-01-12T09:00:00' }, 'startsAt: Must be a date and time with its offset'],
  [{ classTypeId: 'missing' }, 'classTypeId: No such class type'],
  [{ capacity: 0 }, 'capacity: Must be a whole number from 1 to 10000'],
])('scheduling with %j is refused', async (details, message) => {
  const centre = await openCentre();
  await expect(centre.addClass(details)).rejects.toThrow(message);
});
