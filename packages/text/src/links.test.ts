import { expect, test } from 'vitest';
import { splitLinks } from './links';

test.each([
  ['Enter at https://example.ie/run?a=1&b=2.', ['https://example.ie/run?a=1&b=2']],
  [
    '(see HTTPS://example.ie/Run)\r\n\nwww.example.ie',
    ['https://example.ie/Run', 'https://www.example.ie'],
  ],
  [
    'Write to pool@example.ie, or mailto:gym@example.ie',
    ['mailto:pool@example.ie', 'mailto:gym@example.ie'],
  ],
  ['Ring 01 555 0100 or +353 (0)87 123 4567.', ['tel:+35315550100', 'tel:+353871234567']],
  ['tel:+44-20-7946-0958 🏊', ['tel:+442079460958']],
  ['http://example.ie ftp://example.ie file:///notes javascript:alert(1) sms:123', []],
  ['Back at the gym.Now open 0700-0900 on 01-03-2027, <b>€10</b>', []],
  ['', []],
])('%j links to %j, and loses no text', (typed, links) => {
  const parts = splitLinks(typed);
  expect(parts.flatMap(({ link }) => link ?? [])).toEqual(links);
  expect(parts.map(({ text }) => text).join('')).toBe(typed);
});
