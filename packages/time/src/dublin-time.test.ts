import { TZDate } from '@date-fns/tz';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  addMonths,
  fromDublin,
  HOUR,
  inDublin,
  MINUTE,
  mondayOf,
  shiftDays,
  toInstant,
} from './dublin-time';
import { momentLabel, nearDayLabel, spanLabel } from './labels';

const CHANGES = ['2027-03-28', '2027-10-31', '2028-03-26', '2028-10-29'];
const nearAChange = fc
  .tuple(fc.constantFrom(...CHANGES), fc.integer({ min: -3000, max: 3000 }))
  .map(([date, minutes]) => Date.parse(`${date}T01:00:00Z`) + minutes * MINUTE);

test('the wall clock agrees with another library around every clock change', () => {
  fc.assert(
    fc.property(nearAChange, (ms) => {
      const { date, time } = inDublin(ms);
      expect(`${date}T${time}`).toBe(new TZDate(ms, 'Europe/Dublin').toISOString().slice(0, 16));
      expect([ms, ms - HOUR]).toContain(fromDublin({ date, time }));
      expect(inDublin(fromDublin({ date, time }))).toEqual({ date, time });
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test('a skipped time lands an hour later, and a repeated one is the first', () => {
  expect(toInstant(fromDublin({ date: '2027-03-28', time: '01:30' }))).toBe(
    '2027-03-28T01:30:00.000Z',
  );
  expect(toInstant(fromDublin({ date: '2027-10-31', time: '01:30' }))).toBe(
    '2027-10-31T00:30:00.000Z',
  );
});

test('days are shifted by the wall clock', () => {
  expect(shiftDays('2027-03-30T17:00:00.000Z', -7)).toBe('2027-03-23T18:00:00.000Z');
  expect(shiftDays('2027-11-02T18:00:30.000Z', -7)).toBe('2027-10-26T17:00:30.000Z');
});

test.each([
  ['2027-01-31', 1, '2027-02-28'],
  ['2028-01-31', 1, '2028-02-29'],
  ['2028-02-29', 12, '2029-02-28'],
  ['2027-10-31', 4, '2028-02-29'],
  ['2027-12-15', 1, '2028-01-15'],
])('%s plus %i months is %s', (date, months, expected) => {
  expect(addMonths(date, months)).toBe(expected);
});

test('a week begins on Monday', () => {
  expect(['2027-01-10', '2027-01-11'].map(mondayOf)).toEqual(['2027-01-04', '2027-01-11']);
});

test('labels use Dublin’s day, which in summer begins at 23:00 UTC', () => {
  expect(momentLabel('2027-06-01T23:30:00Z')).toBe('Wed 2 Jun 00:30');
  expect(nearDayLabel('2027-06-02', Date.parse('2027-06-01T23:30:00Z'))).toBe('Today');
  expect(spanLabel({ startsAt: '2027-06-01T17:00:00Z', durationMin: 45 })).toBe('18:00–18:45');
});

test('Dublin’s clock agrees with Node’s Intl around 01:00 UTC of every day from 1996 to 2099', () => {
  const intl = new Intl.DateTimeFormat('sv', {
    timeZone: 'Europe/Dublin',
    dateStyle: 'short',
    timeStyle: 'short',
  });
  const wrong = [];
  for (let day = Date.UTC(1996, 0, 1, 1); day < Date.UTC(2100, 0); day += 24 * HOUR) {
    for (const ms of [day - 1, day]) {
      const { date, time } = inDublin(ms);
      if (`${date} ${time}` !== intl.format(ms)) wrong.push(new Date(ms));
    }
  }
  expect(wrong).toEqual([]);
});
