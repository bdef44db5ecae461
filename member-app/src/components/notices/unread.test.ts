import type { Notice, OwnBooking } from '@fitness/contract';
import { windowOf } from '@fitness/rules';
import { expect, test } from '@jest/globals';
import { unreadOf } from './unread';

const START = '2027-03-01T18:00:00.000Z';
const NOON = Date.parse('2027-03-01T12:00:00Z');
const KINDS = ['promoted', 'passed-over', 'class-changed', 'desk-cancelled', 'message'];
const notices = KINDS.map((kind) => ({ kind, sessionId: 'spin' }) as Notice);

test.each([
  ['booked', NOON, ['promoted', 'class-changed', 'message']],
  ['waitlisted', NOON, ['passed-over', 'class-changed', 'message']],
  ['waitlisted', Date.parse(START), ['class-changed', 'message']],
  ['cancelled', NOON, ['desk-cancelled', 'message']],
])('Home shows a %s member only the notices that are still true', (status, now, kinds) => {
  const bookings = [{ sessionId: 'spin', status, session: windowOf(START) } as OwnBooking];
  expect(unreadOf(notices, bookings, now).map(({ kind }) => kind)).toEqual(kinds);
});
