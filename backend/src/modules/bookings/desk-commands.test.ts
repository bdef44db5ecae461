import { HOUR, MINUTE } from '@fitness/time';
import { expect, test } from 'vitest';
import { bookAll, noticesOf, places, reachLimit, swap } from '../../../test/bookings';
import { openCentre } from '../../../test/centre';
import { brokenInvariants } from '../../../test/invariants';
import { runDeskCommand } from './ledger-store';

/** A class for one in three hours, with its holder and one who waits. */
async function atTheDesk() {
  const centre = await openCentre();
  const session = await centre.addClass({ capacity: 1, inHours: 3 });
  const members = await centre.members(2);
  const bookings = await bookAll(members, session);
  /** Resolves to the booking's status, or the error's code. */
  const desk = (command) =>
    centre.context.writer
      .run((trx, now) => runDeskCommand(trx, now, command))
      .then(
        ({ booking }) => booking.status,
        ({ code }) => code,
      );
  return {
    ...{ centre, session, members, bookings, desk },
    book: ({ id }, to = session) => desk({ kind: 'book', userId: id, sessionId: to.id }),
    mark: async (index, status) => {
      const { body } = await centre.staff.patch(`/admin/bookings/${bookings[index].id}`, {
        status,
      });
      return body.booking?.status ?? body.code;
    },
    goTo: (minutes) => {
      centre.clock.now = Date.parse(session.startsAt) + minutes * MINUTE;
    },
  };
}

const bodiesOf = async (member) => (await noticesOf(member)).map(({ body }) => body);

test('the desk books before the window opens, but the limit and the membership hold', async () => {
  const { centre, book } = await atTheDesk();
  const later = await centre.addClass({ inHours: 240 });
  const [member, atLimit] = await centre.members(2);
  await reachLimit(centre, atLimit);
  const unpaid = await centre.member({ paidUp: false });

  expect(
    await Promise.all([member, member, atLimit, unpaid].map((who) => book(who, later))),
  ).toEqual(['booked', 'booked', 'booking_limit', 'membership_required']);
  expect(await bodiesOf(member)).toEqual(['The front desk booked you in for Thu 21 Jan 09:00.']);
});

test('it cancels, late or not as it says, and admits from the waitlist until the class ends', async () => {
  const { centre, session, members, bookings, desk, book, goTo } = await atTheDesk();
  goTo(10);
  await desk({ kind: 'cancel', bookingId: bookings[0].id, late: true });
  expect(await book(members[1])).toBe('booked');
  expect(await book(members[0])).toBe('waitlisted');
  await desk({ kind: 'cancel', bookingId: bookings[1].id });
  expect(await places(centre, session, members)).toEqual(['#1', 'cancelled']);
  expect(await bodiesOf(members[0])).toEqual([
    'The front desk cancelled your booking for Mon 11 Jan 12:00. It counts as a late cancellation.',
    'The front desk has you at number 1 for Mon 11 Jan 12:00.',
  ]);
  goTo(45);
  expect(await book(members[0])).toBe('booking_closed');
});

test('it moves a member out of a class that has started, within the limit', async () => {
  const { centre, members, bookings, desk, goTo } = await atTheDesk();
  goTo(5);
  const [extra] = await reachLimit(centre, members[0]);
  const move = {
    kind: 'change',
    bookingId: bookings[0].id,
    sessionId: (await centre.addClass()).id,
  };
  expect(await desk(move)).toBe('booking_limit');
  await members[0].delete(`/bookings/${extra.id}`);
  expect(await desk(move)).toBe('booked');
  expect(await bodiesOf(members[0])).toEqual([
    'The front desk booked you in for Tue 12 Jan 12:05. That replaces your Spin on Mon 11 Jan 12:00.',
  ]);
});

test('a no-show’s space goes to another member, whose swap is carried out', async () => {
  const { centre, session, members, book, mark, goTo } = await atTheDesk();
  const tomorrow = await centre.addClass({ capacity: 1 });
  const next = await centre.member();
  const [old] = await bookAll([members[1], next], tomorrow);
  await swap(members[1], session, old);
  goTo(5);
  expect(await book(members[1])).toBe('waitlisted');

  await mark(0, 'noShow');
  expect(await book(members[1])).toBe('booked');

  expect((await members[0].get('/me/bookings')).body.bookings).toMatchObject([
    { status: 'noShow', released: true, session: { bookedCount: 1 } },
  ]);
  expect((await bodiesOf(members[0]))[0]).toContain('your space went to another member');
  expect(await places(centre, tomorrow, [members[1], next])).toEqual(['cancelled', 'booked']);
  expect([await mark(0, 'attended'), await book(members[0])]).toEqual([
    'booking_changed',
    'session_full',
  ]);
  await centre.staff.patch(`/admin/classes/${session.id}`, { capacity: 2 });
  expect(await book(members[0])).toBe('booked');
  expect(await brokenInvariants(centre.db, centre.clock.now)).toEqual([]);
});

test('attended can be marked from 30 minutes before, and no-show from the start', async () => {
  const { members, bookings, mark, goTo } = await atTheDesk();
  goTo(-30.01);
  expect(await mark(0, 'attended')).toBe('session_not_started');
  goTo(-30);
  expect([await mark(0, 'noShow'), await mark(0, 'attended')]).toEqual([
    'session_not_started',
    'attended',
  ]);
  expect((await members[0].delete(`/bookings/${bookings[0].id}`)).status).toBe(409);
  goTo(0);
  expect(await mark(0, 'noShow')).toBe('noShow');
});

test('an early mark takes a member below the limit, and taking it off cannot exceed it', async () => {
  const { centre, members, mark, goTo } = await atTheDesk();
  await reachLimit(centre, members[0], 2);
  const wanted = await centre.addClass({ capacity: 1 });
  await bookAll([members[1], members[0]], wanted);
  await centre.staff.patch(`/admin/classes/${wanted.id}`, { capacity: 2 });
  goTo(-10);

  await mark(0, 'attended');
  expect(await places(centre, wanted, [members[0]])).toEqual(['booked']);
  expect(await mark(0, 'booked')).toBe('booking_limit');
  centre.clock.now += HOUR;
  expect(await mark(0, 'booked')).toBe('booked');
});
