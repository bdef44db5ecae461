import { expect, test } from 'vitest';
import { describeChange } from './describe-change';

const monday = { day: 1, open: '07:00', close: '22:00' };

test.each([
  ['room', 'Studio 1', 'Halla Mór', 'Room: Studio 1 → Halla Mór'],
  ['status', 'booked', 'noShow', 'Status: Booked → No-show'],
  ['priceCents', null, 1950, 'Price: €19.50'],
  ['active', true, false, 'Shown in the app: Yes → No'],
  ['note', 'Gala', null, 'Note: Gala → None'],
  ['startsAt', null, '2027-06-01T17:00:00.000Z', 'Start: Tue 1 Jun 2027, 18:00'],
  ['title', null, '2027-13-45', 'Title: 2027-13-45'],
  [
    'openingHours',
    [monday],
    [{ ...monday, close: '20:00' }],
    'Opening hours: Removed Monday 07:00 22:00. Added Monday 07:00 20:00',
  ],
  [
    'exceptions',
    [],
    [{ date: '2027-03-17', closed: true, open: null, note: 'Storm' }],
    'Holidays and exceptions: Added Wed 17 Mar 2027 closed Storm',
  ],
])('a change of %s is put into words', (field, before, after, text) => {
  expect(describeChange({ field, before, after })).toBe(text);
});
