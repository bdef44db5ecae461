import { expect, test } from 'vitest';
import { closuresBetween, exceptionsWith, isClosedAt } from './closures';

// Friday 15 January 2027 runs to 01:00, Saturday has a lunch break, and Sunday is closed.
const hours = {
  openingHours: [
    { day: 5, open: '07:00', close: '01:00' },
    { day: 6, open: '09:00', close: '13:00' },
    { day: 6, open: '14:00', close: '18:00' },
  ],
  exceptions: [],
};
const closing = (from, to, open = null, close = null, base = hours) => ({
  ...base,
  exceptions: exceptionsWith(base, { from, to, reason: 'Storm', open, close }),
});

test.each([
  ['15T06:59', true],
  ['15T07:00', false],
  ['16T00:59', false],
  ['16T01:00', true],
  ['16T13:00', true],
  ['16T14:00', false],
  ['17T12:00', true],
])('%s is closed: %s', (time, closed) => {
  expect(isClosedAt(hours, `2027-01-${time}:00Z`)).toBe(closed);
  expect(isClosedAt(null, `2027-01-${time}:00Z`)).toBe(false);
});

test('a closed date takes its own night with it, and leaves the night before', () => {
  expect(isClosedAt(closing('2027-01-15', '2027-01-15'), '2027-01-16T00:30:00Z')).toBe(true);
  expect(isClosedAt(closing('2027-01-16', '2027-01-16'), '2027-01-16T00:30:00Z')).toBe(false);
});

test('reduced hours lengthen no day and open no closed one', () => {
  const spans = (...times) =>
    closing('2027-01-15', '2027-01-17', ...times).exceptions.map(({ open, close, closed }) =>
      closed ? 'closed' : `${open}-${close}`,
    );
  expect(spans('08:00', '00:00')).toEqual(['08:00-00:00', '09:00-18:00']);
  expect(spans('19:00', '02:00')).toEqual(['19:00-01:00', 'closed']);
  expect(spans('10:00', '12:00', closing('2027-01-15', '2027-01-15'))).toEqual([
    'closed',
    '10:00-12:00',
  ]);
});

test('days in a row are one closure, whichever of them is asked about', () => {
  expect(closuresBetween(closing('2027-01-15', '2027-01-17'), '2027-01-16', '2027-01-16')).toEqual([
    { from: '2027-01-15', to: '2027-01-17', reason: 'Storm', open: null, close: null },
  ]);
});
