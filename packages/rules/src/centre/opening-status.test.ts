import { TZDate } from '@date-fns/tz';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { comingHours, type Hours, openSpanLabel } from './hours';
import { openingStatus } from './opening-status';

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
const on = (days: number[], open: string, close: string) =>
  days.map((day) => ({ day, open, close }));
const exception = (date: string, rest = {}) => ({
  date,
  note: '',
  closed: false,
  open: null,
  close: null,
  ...rest,
});

const centre: Hours = {
  openingHours: [
    ...on([1, 2, 3, 4], '07:00', '22:00'),
    ...on([5], '07:00', '01:00'),
    ...on([6], '14:00', '18:00'),
    ...on([6], '09:00', '13:00'),
  ],
  exceptions: [
    exception('2027-01-12', { open: '10:00', close: '16:00', note: 'Exams' }),
    exception('2027-01-13', { note: 'Sauna closed' }),
    exception('2027-12-26', { closed: true, note: "St Stephen's Day" }),
    exception('2027-12-25', { closed: true, note: 'Christmas Day' }),
  ],
};
const statusAt = (instant: string, hours = centre) => openingStatus(hours, Date.parse(instant));

test.each([
  ['2027-01-06T06:59:59Z', 'closed', 'Closed · opens today 07:00', null],
  ['2027-01-06T07:00:00Z', 'open', 'Open until 22:00', null],
  ['2027-01-06T21:40:00Z', 'closing', 'Closes in 20 min', null],
  ['2027-01-06T21:59:59Z', 'closing', 'Closes in 1 min', null],
  ['2027-01-06T22:00:00Z', 'closed', 'Closed · opens Thu 07:00', null],
  ['2027-01-09T00:30:00Z', 'open', 'Open until 01:00', null],
  ['2027-01-09T13:15:00Z', 'closed', 'Closed · opens today 14:00', null],
  ['2027-01-09T18:00:00Z', 'closed', 'Closed · opens Mon 07:00', null],
  ['2027-01-12T08:00:00Z', 'closed', 'Closed · opens today 10:00', 'Exams'],
  ['2027-01-12T12:00:00Z', 'open', 'Open until 16:00', 'Exams'],
  ['2027-01-13T12:00:00Z', 'open', 'Open until 22:00', 'Sauna closed'],
  ['2027-07-07T06:00:00Z', 'open', 'Open until 22:00', null],
  ['2027-07-07T21:00:00Z', 'closed', 'Closed · opens Thu 07:00', null],
  ['2027-12-25T00:15:00Z', 'open', 'Open until 01:00', 'Christmas Day'],
  ['2027-12-25T12:00:00Z', 'closed', 'Closed · opens Mon 27 Dec 07:00', 'Christmas Day'],
])('at %s it is %s: "%s"', (instant, state, label, note) => {
  expect(statusAt(instant)).toMatchObject({ state, label, note });
});

test.each([
  ['no hours', [], 'Closed'],
  ['one day a week', on([3], '07:00', '09:00'), 'Closed · opens Wed 13 Jan 07:00'],
  ['a midnight close', on([3], '07:00', '00:00'), 'Open until midnight'],
  [
    'periods that touch',
    [...on([3], '07:00', '12:10'), ...on([3], '12:10', '20:00')],
    'Open until 20:00',
  ],
  ['weekdays round the clock', on([1, 2, 3, 4, 5], '00:00', '00:00'), 'Open until Fri midnight'],
  ['no closing at all', on(EVERY_DAY, '06:00', '06:00'), 'Open 24 hours'],
])('words Wednesday noon with %s', (_, openingHours, label) => {
  expect(statusAt('2027-01-06T12:00:00Z', { openingHours, exceptions: [] }).label).toBe(label);
});

describe('across a clock change', () => {
  const lateNights = { openingHours: on(EVERY_DAY, '07:00', '03:00'), exceptions: [] };

  test('the spring night is an hour shorter, and the autumn night an hour longer', () => {
    expect(statusAt('2027-03-28T01:50:00Z', lateNights).label).toBe('Closes in 10 min');
    expect(statusAt('2027-10-31T01:50:00Z', lateNights).label).toBe('Open until 03:00');
  });

  // The oracle walks the clock face with another library's time zone code.
  // The face never goes back: in the repeated hour it waits at 01:59.
  const MINUTE = 60_000;
  const AUTUMN = Date.parse('2027-10-31T01:00:00Z');
  const SPRING = Date.parse('2027-03-28T01:00:00Z');

  function isOpen({ openingHours, exceptions }: Hours, ms: number): boolean {
    const repeated = ms >= AUTUMN && ms < AUTUMN + 60 * MINUTE;
    const local = new TZDate(repeated ? AUTUMN - MINUTE : ms, 'Europe/Dublin').toISOString();
    const time = local.slice(11, 16);
    const spans = (daysAgo: number) => {
      const day = new Date(Date.parse(local.slice(0, 10)) - daysAgo * 1440 * MINUTE);
      const own = exceptions.find(({ date }) => day.toISOString().startsWith(date));
      if (own?.closed) return [];
      if (own?.open && own.close) return [{ open: own.open, close: own.close }];
      return openingHours.filter((period) => period.day === day.getUTCDay());
    };
    return (
      spans(0).some(({ open, close }) => time >= open && (close <= open || time < close)) ||
      spans(1).some(({ open, close }) => close <= open && time < close)
    );
  }

  const time = fc
    .tuple(fc.oneof(fc.nat(3), fc.nat(23)), fc.constantFrom('00', '30'))
    .map(([hour, minutes]) => `${String(hour).padStart(2, '0')}:${minutes}`);

  test.each([
    ['spring', SPRING, ['2027-03-27', '2027-03-28', '2027-03-29']],
    ['autumn', AUTUMN, ['2027-10-30', '2027-10-31', '2027-11-01']],
  ])(
    'in %s the status follows the clock on the wall',
    (_, change, dates) => {
      const hours = fc.record({
        openingHours: fc.array(
          fc.record({ day: fc.constantFrom(5, 6, 0, 1), open: time, close: time }),
          { maxLength: 6 },
        ),
        exceptions: fc.uniqueArray(
          fc
            .tuple(
              fc.constantFrom(...dates),
              fc.oneof(fc.record({ closed: fc.boolean() }), fc.record({ open: time, close: time })),
            )
            .map(([date, rest]) => exception(date, rest)),
          { selector: ({ date }) => date, maxLength: 2 },
        ),
      });
      const minutesAway = fc.oneof(
        fc.integer({ min: -150, max: 150 }),
        fc.integer({ min: -1800, max: 1800 }),
      );

      fc.assert(
        fc.property(hours, minutesAway, (each, minutes) => {
          const now = change + minutes * MINUTE;
          const { state, changesAt } = openingStatus(each, now);
          const open = isOpen(each, now);
          expect(state !== 'closed').toBe(open);

          // Every edge is on a half hour, so the next change is the first of those that differs.
          const HALF_HOUR = 30 * MINUTE;
          const limit = now + 48 * HALF_HOUR;
          let next = (Math.floor(now / HALF_HOUR) + 1) * HALF_HOUR;
          while (next < limit && isOpen(each, next) === open) next += HALF_HOUR;
          expect(Math.min(changesAt ?? limit, limit)).toBe(Math.min(next, limit));
        }),
        { numRuns: 1000 },
      );
    },
    60_000,
  );
});

test('the coming week starts today and has its exceptions applied', () => {
  const { week, later } = comingHours(centre, Date.parse('2027-01-07T12:00:00Z'));
  expect(week.map(({ date, spans }) => [date, ...spans.map(openSpanLabel)])).toEqual([
    ['2027-01-07', '07:00–22:00'],
    ['2027-01-08', '07:00–01:00 next day'],
    ['2027-01-09', '09:00–13:00', '14:00–18:00'],
    ['2027-01-10'],
    ['2027-01-11', '07:00–22:00'],
    ['2027-01-12', '10:00–16:00'],
    ['2027-01-13', '07:00–22:00'],
  ]);
  expect(later.map(({ date }) => date)).toEqual(['2027-12-25', '2027-12-26']);
});

test('past exceptions are left out', () => {
  const { week, later } = comingHours(centre, Date.parse('2027-12-27T00:00:00Z'));
  expect([...week, ...later].filter((day) => day.exception)).toEqual([]);
});

test('after midnight, the period that is still running is listed before a closed day', () => {
  const hours = { openingHours: [{ day: 5, open: '07:00', close: '02:00' }], exceptions: [] };
  const at = (time: string) => comingHours(hours, Date.parse(`2027-01-09T${time}:00Z`));
  expect(at('00:30').overnight).toMatchObject({ date: '2027-01-08', spans: [{ close: '02:00' }] });
  expect(at('00:30').week[0]?.spans).toEqual([]);
  expect(at('02:00').overnight).toBeUndefined();
});
