import type { OwnBooking } from '@fitness/contract';
import { givenUpFor, heldOn } from '@fitness/rules';
import type { Tone } from '@fitness/ui';
import type { BookingWrite } from '@/stores/booking-writes';
import { type BookingAction, type BookingRequest, gaveUp } from './booking-request';

/** What is true while a request has had no effect. */
const UNCHANGED: Record<BookingAction, string> = {
  book: 'You are not booked',
  wait: 'You are not on the waitlist',
  take: 'You are still on the waitlist',
  leave: 'You are still on the waitlist',
  cancel: 'Your booking was not cancelled',
  change: 'Your booking has not moved',
  swap: 'Your bookings have not changed',
  link: 'The move is not set up',
  unlink: 'The move is still set up',
};

const PURPOSES: Record<BookingAction, string> = {
  book: 'book',
  wait: 'join the waitlist for',
  take: 'take the space in',
  leave: 'leave the waitlist for',
  cancel: 'cancel',
  change: 'move to',
  swap: 'swap a booking for',
  link: 'wait to move to',
  unlink: 'undo the move to',
};

/**
 * It is worded from the bookings, since a request for a space can end on the waitlist. There is none
 * if the booking was cancelled before the response arrived.
 */
export function successTitle(
  request: BookingRequest,
  bookings: readonly OwnBooking[],
  now: number,
): string | undefined {
  if (request.action === 'cancel') return 'Booking cancelled';
  if (request.action === 'leave') return 'You left the waitlist';
  const held = heldOn(bookings, request.sessionId);
  if (!held) return undefined;
  if (request.action === 'change') return 'Booking moved';
  if (held.status !== 'waitlisted') {
    if (request.action === 'unlink') return 'A space came first, and you have it';
    return gaveUp(request, bookings) ? 'Booking swapped' : 'You’re booked';
  }
  if (request.action === 'unlink') return 'Move undone. You are still on the waitlist';
  if (givenUpFor(held, bookings, now).length === 0) return 'You’re on the waitlist';
  if (request.action === 'swap') return 'The last space just went. You’ll move if another comes';
  return 'You’ll move if a space comes';
}

interface Problem {
  tone: Tone;
  title: string;
  detail?: string;
}

function explain({ request, status, error }: BookingWrite): Problem | undefined {
  if (status === 'unconfirmed') {
    return {
      tone: 'caution',
      title: 'Couldn’t confirm',
      detail: 'It may still go through, and you’ll be told if it does. It is safe to try again.',
    };
  }
  if (status !== 'failed' || !error) return undefined;
  const unchanged = UNCHANGED[request.action];
  if (!error.code) return { tone: 'bad', title: unchanged, detail: `${error.message}.` };
  // The server's message says what the booking has become.
  if (error.code === 'booking_changed') return { tone: 'accent', title: error.message };
  return { tone: 'bad', title: error.message, detail: `${unchanged}.` };
}

/** What went wrong with a write, and what is true now. Away from its screen it says what was asked. */
export function problemOf(write: BookingWrite): Problem | undefined {
  const problem = explain(write);
  if (!problem || write.inView) return problem;
  const asked = `You asked to ${PURPOSES[write.request.action]} ${write.subject}.`;
  return { ...problem, detail: [asked, problem.detail].join(' ').trim() };
}
