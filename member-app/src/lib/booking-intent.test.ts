import type { Booking } from '@fitness/contract';
import { expect, test } from '@jest/globals';
import { type BookingIntent, tookEffect } from './booking-intent';

const on = (sessionId: string, status: Booking['status']) =>
  ({ id: `${sessionId}-booking`, sessionId, status }) as Booking;

const book: BookingIntent = { action: 'book', sessionId: 'new' };
const take: BookingIntent = { action: 'take', sessionId: 'new' };
const leave: BookingIntent = { action: 'leave', bookingId: 'old-booking' };
const change: BookingIntent = { action: 'change', bookingId: 'old-booking', sessionId: 'new' };

test.each<[string, BookingIntent, Booking[], boolean]>([
  ['Book, and booked', book, [on('new', 'booked')], true],
  ['Book, and waitlisted', book, [on('new', 'waitlisted')], true],
  ['Book, with only an earlier cancellation', book, [on('new', 'cancelled')], false],
  ['Book, with only another class', book, [on('old', 'booked')], false],
  ['Take, and still waiting', take, [on('new', 'waitlisted')], false],
  ['Take, and booked', take, [on('new', 'booked')], true],
  ['Leave, and cancelled', leave, [on('old', 'cancelled')], true],
  ['Leave, and beyond the first page', leave, [], true],
  ['Leave, and promoted instead', leave, [on('old', 'booked')], false],
  ['Change, and moved', change, [on('old', 'cancelled'), on('new', 'booked')], true],
  ['Change, and holding both', change, [on('old', 'booked'), on('new', 'booked')], false],
  ['Change, and only cancelled', change, [on('old', 'cancelled'), on('new', 'waitlisted')], false],
])('%s', (_, intent, bookings, expected) => {
  expect(tookEffect(intent, bookings)).toBe(expected);
});
