import type { Booking, ClassSession, OwnBooking } from '@fitness/contract';
import { describe, expect, test } from 'vitest';
import type { Member } from './member';
import {
  changeChoices,
  clashesWith,
  classChoices,
  nextWeeksSession,
  sessionsWithSpace,
  VISITOR,
} from './member-view';
import { windowOf } from './policy';

const START = '2027-03-09T18:00:00.000Z';
const MORNING = '2027-03-09T09:00:00Z';

function classAt(startsAt: string, extra: Partial<ClassSession> = {}) {
  const counts = { capacity: 2, bookedCount: 1, waitlistCount: 0 };
  const basics = { id: startsAt, classTypeId: 'spin', status: 'scheduled', durationMin: 45 };
  return { ...basics, ...counts, startsAt, ...windowOf(startsAt), ...extra } as ClassSession;
}

function holding(session: ClassSession, status: Booking['status'] = 'booked') {
  return { id: `on ${session.id}`, sessionId: session.id, status, session } as OwnBooking;
}

const member = (...bookings: OwnBooking[]): Member => ({ paidUp: true, bookings });
const threeOn = (month: string) =>
  [10, 11, 12].map((day) => holding(classAt(`2027-${month}-${day}T18:00:00.000Z`)));

const open = classAt(START);
const full = classAt(START, { bookedCount: 2, waitlistCount: 9 });
const packed = classAt(START, { bookedCount: 2, waitlistCount: 10 });
const calledOff = classAt(START, { status: 'cancelled' });
const unpaid = { paidUp: false, bookings: [] };
const waiting = holding(full, 'waitlisted');
const atLimit = threeOn('03');
const other = atLimit[0];
const linked = { ...waiting, replacing: other.id };
const LINK = 'Move me if a space comes';

describe('a class’s buttons, with a disabled one in brackets', () => {
  test.each<[string, ClassSession, Member, string, string, string?]>([
    ['a visitor', open, VISITOR, MORNING, 'Book'],
    ['after cancelling', open, member(holding(open, 'cancelled')), MORNING, 'Book'],
    ['three past bookings', open, member(...threeOn('02')), MORNING, 'Book'],
    ['at the limit', open, member(...atLimit), MORNING, 'Book', 'booking_limit'],
    ['no membership', open, unpaid, MORNING, 'Join a membership to book', 'membership_required'],
    ['full', full, member(), MORNING, 'Join waitlist'],
    [
      'full, at the limit',
      full,
      member(...atLimit),
      MORNING,
      `${LINK}, Join waitlist`,
      'booking_limit',
    ],
    ['ten waiting', packed, member(), MORNING, '[Waitlist full]'],
    ['cancelled', calledOff, member(), MORNING, '[Cancelled]'],
    ['cancelled, still cached as held', calledOff, member(holding(open)), MORNING, '[Cancelled]'],
    ['just before opening', open, member(), '2027-03-02T17:59:59Z', '[Opens in 1 s]'],
    ['a week before opening', open, member(), '2027-02-23T09:00:00Z', '[Opens Tue 2 Mar 18:00]'],
    ['at opening', open, member(), '2027-03-02T18:00:00Z', 'Book'],
    ['at closing', open, member(), '2027-03-09T17:30:00Z', '[Booking closed]'],
    ['booked', full, member(holding(full)), MORNING, 'Cancel, Change'],
    [
      'booked, after closing',
      full,
      member(holding(full)),
      '2027-03-09T17:45:00Z',
      'Cancel, Change',
    ],
    ['booked, at the start', full, member(holding(full)), START, '[This class has started]'],
    ['days later', full, member(holding(full)), '2027-03-12T09:00:00Z', '[This class is over]'],
    [
      'payment pending',
      open,
      { ...unpaid, awaitingPayment: true },
      MORNING,
      'See how to pay',
      'membership_required',
    ],
    [
      'waiting, with a booking',
      full,
      member(waiting, other),
      MORNING,
      `${LINK}, Leave waitlist, Change`,
    ],
    [
      'linked, at the limit',
      full,
      member(linked, ...atLimit),
      MORNING,
      'Undo move, Leave waitlist, Change',
    ],
    [
      'linked from here',
      other.session,
      member(linked, other),
      MORNING,
      'Undo move, Cancel, Change',
    ],
    [
      'linked from here, until lately',
      other.session,
      member(linked, other),
      '2027-03-10T16:01:00Z',
      'Cancel, Change',
    ],
    [
      'full, with only a booking that starts soon',
      classAt('2027-03-11T18:00:00.000Z', { bookedCount: 2 }),
      member(other),
      '2027-03-10T17:00:00Z',
      'Join waitlist',
    ],
    ['waiting', packed, member(waiting), MORNING, 'Leave waitlist, Change'],
    [
      'a space free',
      open,
      member(waiting),
      '2027-03-09T17:00:00Z',
      'Leave waitlist, Take the space',
    ],
    [
      'a space free, too late',
      open,
      member(waiting),
      '2027-03-09T17:30:00Z',
      'Leave waitlist, Change',
    ],
    [
      'passed over',
      open,
      member(waiting, ...atLimit),
      MORNING,
      'Leave waitlist, Swap a booking',
      'booking_limit',
    ],
  ])('%s', (_, session, who, now, labels, obstacle = undefined) => {
    const choices = classChoices(session, who, Date.parse(now));
    const shown = choices.buttons.map(({ action, label }) => (action ? label : `[${label}]`));
    expect([shown.join(', '), choices.obstacle]).toEqual([labels, obstacle]);
  });
});

test('only a space in an overlapping class is a clash', () => {
  const overlapping = holding(classAt('2027-03-09T18:44:00.000Z'));
  const backToBack = holding(classAt('2027-03-09T18:45:00.000Z'));
  const onlyWaiting = holding(classAt('2027-03-09T18:15:00.000Z'), 'waitlisted');
  const bookings = [holding(open), overlapping, backToBack, onlyWaiting];
  expect(clashesWith(open, bookings)).toEqual([overlapping]);
});

describe('the classes that a booking can move to', () => {
  const now = Date.parse(MORNING);
  const free = classAt('2027-03-13T18:00:00.000Z');
  const filled = classAt('2027-03-14T10:00:00.000Z', { bookedCount: 2 });
  const timetable = [
    open,
    free,
    ...atLimit.map(({ session }) => session),
    filled,
    classAt('2027-03-14T11:00:00.000Z', { classTypeId: 'yoga' }),
    classAt('2027-03-14T12:00:00.000Z', { status: 'cancelled' }),
    classAt('2027-03-20T18:00:00.000Z'),
  ];

  test('are open, free, of its type and not already held, even at the limit', () => {
    const booking = holding(open);
    const choices = changeChoices(booking, timetable, member(booking, ...atLimit.slice(1)), now);
    expect(choices).toEqual({ targets: [free, other.session], full: [filled] });
  });

  test('are none for a waitlist entry at the limit, with the reason', () => {
    const choices = changeChoices(waiting, timetable, member(waiting, ...atLimit), now);
    expect(choices).toMatchObject({ targets: [], obstacle: { code: 'booking_limit' } });
  });

  test('the other times with space leave out what is held, and start with the nearest', () => {
    const others = sessionsWithSpace(filled, timetable, member(...atLimit), now);
    expect(others).toEqual([free, open]);
  });
});

test('next week’s class keeps its wall-clock time across a clock change', () => {
  const anHourLater = classAt('2027-03-30T18:00:00.000Z');
  const next = classAt('2027-03-30T17:00:00.000Z');
  const started = classAt('2027-03-23T18:00:00.000Z');
  const timetable = [started, classAt('2027-03-29T17:00:00.000Z'), anHourLater, next];
  expect(nextWeeksSession(open, timetable, Date.parse('2027-03-23T18:05:00Z'))).toBe(next);
});
