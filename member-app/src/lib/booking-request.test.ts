import type { Booking } from '@fitness/contract';
import { expect, test } from '@jest/globals';
import { type BookingRequest, tookEffect } from './booking-request';

const on = (sessionId: string, status: Booking['status'], replacing: string | null = null) =>
  ({ id: `${sessionId}-booking`, sessionId, status, replacing }) as Booking;

const book: BookingRequest = { action: 'book', sessionId: 'new' };
const take: BookingRequest = { action: 'take', sessionId: 'new' };
const leave: BookingRequest = { action: 'leave', sessionId: 'old', bookingId: 'old-booking' };
const change: BookingRequest = { action: 'change', bookingId: 'old-booking', sessionId: 'new' };
const link: BookingRequest = { action: 'link', bookingId: 'old-booking', sessionId: 'new' };
const unlink: BookingRequest = { action: 'unlink', sessionId: 'new' };

test.each<[string, BookingRequest, Booking[], boolean]>([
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
  ['Link, and linked', link, [on('new', 'waitlisted', 'old-booking')], true],
  ['Link, and only waiting as before', link, [on('new', 'waitlisted')], false],
  ['Link, and already moved', link, [on('old', 'cancelled'), on('new', 'booked')], true],
  ['Unlink, and still linked', unlink, [on('new', 'waitlisted', 'old-booking')], false],
  ['Unlink, and unlinked', unlink, [on('new', 'waitlisted')], true],
])('%s', (_, request, bookings, expected) => {
  expect(tookEffect(request, bookings)).toBe(expected);
});
