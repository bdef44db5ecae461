import { describe, expect, test } from 'vitest';
import { bookAll, errorOf, places } from '../../../test/bookings';
import { openCentre } from '../../../test/centre';
import { addStaffKey } from '../staff-keys/keys';

async function startedClass(size, details) {
  const centre = await openCentre();
  const session = await centre.addClass(details);
  const members = await centre.members(size);
  const bookings = await bookAll(members, session);
  centre.clock.now = Date.parse(session.startsAt);
  const mark = ({ id }, status, expect) =>
    centre.staff.patch(`/admin/bookings/${id}`, { status, expect });
  return { centre, session, members, bookings, mark };
}

test('a mark replaces only those that it expects', async () => {
  const { centre, session, members, bookings, mark } = await startedClass(1);
  const [booking] = bookings;
  await mark(booking, 'attended', ['booked']);
  expect(errorOf(await mark(booking, 'noShow', ['booked']))).toBe('409 booking_changed');
  expect((await mark(booking, 'attended', ['booked'])).status).toBe(200);
  await mark(booking, 'noShow', ['booked', 'attended']);
  expect(await places(centre, session, members)).toEqual(['noShow']);
});

test('Mark all leaves a colleague’s no-show, a booking that it did not list, and those waiting', async () => {
  const { centre, session, members, bookings, mark } = await startedClass(4, { capacity: 3 });
  await mark(bookings[0], 'noShow');
  const bookingIds = [0, 1, 3].map((index) => bookings[index].id);
  const { body } = await centre.staff.post(`/admin/classes/${session.id}/attendance`, {
    bookingIds,
  });
  expect(body.bookings).toMatchObject([{ id: bookings[1].id }]);
  expect(await places(centre, session, members)).toEqual(['noShow', 'attended', 'booked', '#1']);
});

test('namesakes are told apart, and for an instructor without a date of birth or a contact', async () => {
  const centre = await openCentre();
  const { writer } = centre.context;
  const session = await centre.addClass();
  const people = [
    ['Seán Ryan', { studentNumber: '21300001' }],
    ['sean ryan', { dateOfBirth: '2005-04-03', phone: '+353871234567' }],
    ['Aoife Byrne', { email: 'aoife@example.com' }],
  ];
  for (const [name, details] of people) {
    const member = await centre.member({ name });
    await writer.run((trx) =>
      trx.updateTable('users').set(details).where('id', '=', member.id).execute(),
    );
    await member.book(session);
  }
  const instructor = centre.as(
    await writer.run((trx, now) => addStaffKey(trx, 'Niamh', now, 'instructor')),
  );
  const rosterFor = async (staff) =>
    (await staff.get(`/admin/classes/${session.id}/roster`)).body.bookings;

  expect((await rosterFor(centre.staff)).map((entry) => entry.namesakeDetail)).toEqual([
    'Student number 21300001',
    'Born 3 April 2005, 087 123 4567',
    null,
  ]);
  const seen = await rosterFor(instructor);
  expect(seen.map((entry) => entry.namesakeDetail)).toEqual([
    'Student number 21300001',
    '2 of 2, booked Mon 11 Jan 09:00',
    null,
  ]);
  expect(JSON.stringify(seen)).not.toMatch(/2005-04|871234567|example\.com/);
});

test('a membership that ends before the class is flagged, and one that ends on its day is not', async () => {
  const centre = await openCentre();
  const session = await centre.addClass({ inHours: 48 });
  await bookAll([await centre.member({ days: 1 }), await centre.member({ days: 2 })], session);
  const { bookings } = (await centre.staff.get(`/admin/classes/${session.id}/roster`)).body;
  expect(bookings.map(({ paidUp }) => paidUp)).toEqual([false, true]);
});

describe('the attendance report', () => {
  test('counts each class of the dates, as CSV with a byte-order mark and no formula', async () => {
    const { centre, bookings, mark } = await startedClass(6, {
      capacity: 4,
      room: '=1+1',
      instructorName: 'Gráinne "G", Ní Mháille',
    });
    await mark(bookings[0], 'attended');
    await mark(bookings[1], 'attended');
    await mark(bookings[2], 'noShow');
    await centre.staff.delete(`/admin/bookings/${bookings[3].id}?late=true`);
    await centre.addClass({ startsAt: '2027-06-01T22:59:00Z', room: '@x' });
    await centre.addClass({ startsAt: '2027-06-01T23:00:00Z' });

    const { body } = await centre.staff.get('/admin/attendance?from=2027-01-12&to=2027-06-01');
    expect(body.filename).toBe('attendance-2027-01-12-to-2027-06-01.csv');
    expect(body.csv.split('\r\n')).toEqual([
      '\uFEFF"Date","Start","Class","Instructor","Room","Status","Capacity","Booked","Waiting","Attended","No-show","Cancelled late"',
      `"2027-01-12","09:00","Spin","Gráinne ""G"", Ní Mháille","'=1+1","Scheduled",4,3,2,2,1,1`,
      `"2027-06-01","23:59","Spin","Gráinne","'@x","Scheduled",10,0,0,0,0,0`,
      '',
    ]);
  });

  test('takes a year at most', async () => {
    const { staff } = await openCentre();
    expect((await staff.get('/admin/attendance?from=2028-01-01&to=2028-12-31')).status).toBe(200);
    expect(
      (await staff.get('/admin/attendance?from=2028-01-01&to=2029-01-01')).body.fields,
    ).toEqual({ to: 'At most 366 days at a time' });
  });
});
