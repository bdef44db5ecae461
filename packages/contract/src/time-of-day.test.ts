import { expect, test } from 'vitest';
import { startTime, timeOfDay } from './time-of-day';

test.each([
  ['7am', '07:00'],
  [' 7 A.M. ', '07:00'],
  ['7.30', '07:30'],
  ['730', '07:30'],
  ['7:30pm', '19:30'],
  ['0700', '07:00'],
  ['07', '07:00'],
  ['19', '19:00'],
  ['19:00', '19:00'],
  ['19h30', '19:30'],
  ['19:30:00', '19:30'],
  ['12am', '00:00'],
  ['12.15pm', '12:15'],
  ['Noon', '12:00'],
  ['midnight', '00:00'],
])('"%s" is %s', (typed, time) => {
  expect(timeOfDay.parse(typed)).toBe(time);
});

test.each([
  ['7', 'Say 7am or 7pm'],
  ['12', 'Say 12am or 12pm'],
  ['', 'Required'],
  [undefined, 'Required'],
  ['24:00', '24:00 ends a day'],
  ...['7.5', '7:60', '25:00', '24:01', '13am', '0pm', '7-9', '07:00:30', 'late', 700].map(
    (typed) => [typed, 'Must be a time'],
  ),
])('"%s" is refused: %s', (typed, why) => {
  expect(timeOfDay.safeParse(typed).error?.issues).toMatchObject([
    { message: expect.stringContaining(String(why)) },
  ]);
});

test('a start such as 6.30 is asked about, as 6 is', () => {
  expect(startTime.safeParse('6.30').error?.issues).toMatchObject([
    { message: 'Say 6.30am or 6.30pm' },
  ]);
  expect(['06:30', '6.30pm', '10.30'].map((typed) => startTime.parse(typed))).toEqual([
    '06:30',
    '18:30',
    '10:30',
  ]);
});
