import { dateInput } from '@fitness/contract';
import { expect, test } from 'vitest';
import { dateTimeInput, euroInput } from './parsers';

test.each([
  ['25', 2500],
  ['€19.99', 1999],
  [' € 25,5 ', 2550],
  ['0.07', 7],
  ['1.15', 115],
  ['1,200', 120_000],
  ['1,200.50', 120_050],
  ['1.200,50', 120_050],
  ['1\u00a0200 €', 120_000],
  ['80 Euro', 8000],
  ['EUR 80', 8000],
  ['Free', 0],
  ['100000', 10_000_000],
])('the price "%s" is %i cents', (typed, cents) => {
  expect(euroInput.parse(typed)).toBe(cents);
});

test.each(['-5', '1.200', '25.999', '1,20,0', '£25', '1e3', '25 a month', '€', '100000.01'])(
  'the price "%s" is refused, not guessed at',
  (typed) => expect(euroInput.safeParse(typed).success).toBe(false),
);

test.each(['05/03/2027', '5/3/27', '5.3.27 ', '5 March 27', '5 Mar 2027', '2027-03-05'])(
  '"%s" is 5 March 2027',
  (typed) => expect(dateInput.parse(typed)).toBe('2027-03-05'),
);

test('a date and time are on Dublin’s clock', () => {
  expect(dateTimeInput.parse({ date: '27/3/27', time: '6pm' })).toBe('2027-03-27T18:00:00.000Z');
  expect(dateTimeInput.parse({ date: '28/3/27', time: '6pm' })).toBe('2027-03-28T17:00:00.000Z');
});
