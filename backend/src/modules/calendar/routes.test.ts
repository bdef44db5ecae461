import ICAL from 'ical.js';
import { expect, test } from 'vitest';
import { bookAll } from '../../../test/bookings';
import { openCentre } from '../../../test/centre';

const dublin = new Intl.DateTimeFormat('sv', {
  timeZone: 'Europe/Dublin',
  dateStyle: 'short',
  timeStyle: 'short',
});

/** Reads a calendar with no header and another library, as a calendar program would. */
async function eventsAt(centre, address) {
  const { status, headers, body } = await centre.visitor.get(address.replace(/^.*\/api/, ''));
  if (status !== 200) return status;
  expect(headers['content-type']).toBe('text/calendar; charset=utf-8');
  return new ICAL.Component(ICAL.parse(body)).getAllSubcomponents('vevent').map((component) => {
    const { uid, sequence, summary, location, startDate, endDate } = new ICAL.Event(component);
    const [start, end] = [startDate, endDate].map((time) => dublin.format(time.toJSDate()));
    const status = component.getFirstPropertyValue('status');
    return { uid, sequence, summary, location, start, end, status };
  });
}

test('the feed and a class’s own file keep Dublin’s times across a clock change', async () => {
  const centre = await openCentre({ now: '2027-03-25T09:00:00Z' });
  const member = await centre.member();
  const type = await centre.addClassType(
    'Rince; céilí, "beginners" \\ a long name that is folded 👟',
  );
  const details = { classTypeId: type.id, room: 'Halla Mór, 1' };
  const sessions = [
    await centre.addClass({ ...details, startsAt: '2027-03-27T18:00:00Z' }),
    await centre.addClass({ ...details, startsAt: '2027-03-28T00:30:00Z', durationMin: 60 }),
    await centre.addClass({ ...details, startsAt: '2027-03-29T18:00:00+01:00' }),
  ];
  for (const session of sessions) await member.book(session);

  const feed = await eventsAt(centre, (await member.post('/me/calendar')).body.url);

  expect(feed).toMatchObject([
    { start: '2027-03-27 18:00', end: '2027-03-27 18:45', summary: type.name },
    { start: '2027-03-28 00:30', end: '2027-03-28 02:30', location: 'Halla Mór, 1' },
    { start: '2027-03-29 18:00', end: '2027-03-29 18:45', status: 'CONFIRMED' },
  ]);
  for (const [index, { id }] of sessions.entries()) {
    expect(await eventsAt(centre, `/classes/${id}/calendar.ics`)).toEqual([feed[index]]);
  }
});

test('the feed follows moves, changes, promotions and cancellations', async () => {
  const centre = await openCentre();
  const [other, member] = await centre.members(2);
  const full = await centre.addClass({ inHours: 24, capacity: 1 });
  const first = await centre.addClass({ inHours: 48 });
  const second = await centre.addClass({ inHours: 72 });
  const [taken] = await bookAll([other, member], full);
  const { booking } = (await member.book(first)).body;
  const { url } = (await member.post('/me/calendar')).body;
  const starts = async () => (await eventsAt(centre, url)).map(({ start }) => start);

  const [before] = await eventsAt(centre, url);
  await centre.staff.patch(`/admin/classes/${first.id}`, { startsAt: '2027-01-13T11:00:00Z' });
  expect(await eventsAt(centre, url)).toMatchObject([
    { uid: before.uid, sequence: before.sequence + 1, start: '2027-01-13 11:00' },
  ]);

  await member.patch(`/bookings/${booking.id}`, { sessionId: second.id });
  await other.delete(`/bookings/${taken.id}`);
  expect(await starts()).toEqual(['2027-01-12 09:00', '2027-01-14 09:00']);

  await centre.staff.patch(`/admin/classes/${second.id}`, { status: 'cancelled' });
  expect(await starts()).toEqual(['2027-01-12 09:00']);
  expect(await eventsAt(centre, `/classes/${second.id}/calendar.ics`)).toMatchObject([
    { status: 'CANCELLED' },
  ]);
});

test('an address stops working when it is replaced, turned off, or its account is deleted', async () => {
  const centre = await openCentre();
  const member = await centre.member();
  const create = async () => (await member.post('/me/calendar')).body.url;
  expect((await member.get('/me/calendar')).body).toEqual({ createdAt: null });

  const [first, second] = [await create(), await create()];
  expect([await eventsAt(centre, first), await eventsAt(centre, second)]).toEqual([404, []]);
  expect((await member.get('/me/calendar')).body.createdAt).toBe('2027-01-11T09:00:00.000Z');

  await member.delete('/me/calendar');
  expect(await eventsAt(centre, second)).toBe(404);

  const third = await create();
  await member.delete('/me');
  expect(await eventsAt(centre, third)).toBe(404);
  expect(await eventsAt(centre, '/classes/%00/calendar.ics')).toBe(404);
});
