import type { Booking, ClassSession } from '@fitness/contract';
import {
  BOOKING_LIMIT,
  type ClassChoices,
  cancelsLate,
  hasStarted,
  isShortNotice,
  windowErrorCode,
} from '@fitness/rules';
import type { CalloutProps } from '@fitness/ui';
import { deadlineLabel } from '@/components/classes/labels';

interface Situation extends ClassChoices {
  session: ClassSession;
  held: Booking | undefined;
  /** The names of the member's other classes at the same time, or empty. */
  clash: string;
  /** They asked for a space, so a place on the waitlist means that someone else was quicker. */
  justMissed: boolean;
  now: number;
}

const AT_LIMIT = `You already hold ${BOOKING_LIMIT} bookings`;

const PASSED_OVER = {
  booking_limit: `While you hold ${BOOKING_LIMIT} bookings, a free space passes you by. You keep your place.`,
  membership_required: 'Without a membership, a free space passes you by. You keep your place.',
};

function waitlistOutlook({ session, obstacle, now }: Situation): string {
  if (windowErrorCode(session, now) === 'booking_closed')
    return 'Booking has closed for this class.';
  if (obstacle) return PASSED_OVER[obstacle];
  return isShortNotice(session, now)
    ? 'This close to the start, a free space goes to whoever takes it first.'
    : `If your turn comes by ${deadlineLabel(session.lateFrom, now)}, you’re booked in automatically.`;
}

function bookedAdvice(held: Booking, { session, clash, now }: Situation): CalloutProps {
  let detail = `Cancel by ${deadlineLabel(session.lateFrom, now)}, or it is marked late.`;
  if (cancelsLate(held, session, now)) detail = 'Cancelling now is marked late.';
  if (held.lateWaived) detail = 'This class was moved, so cancelling is never marked late.';
  if (clash) detail += ` It clashes with ${clash}.`;
  return { tone: 'good', title: 'You have a space', detail };
}

function waitingAdvice(held: Booking, situation: Situation): CalloutProps {
  if (situation.buttons.some(({ action }) => action === 'take')) {
    return {
      tone: 'accent',
      title: 'A space is free',
      detail: 'It goes to whoever takes it first.',
    };
  }
  const place = `You’re number ${held.waitlistPosition} on the waitlist`;
  const title = situation.justMissed ? `The last space just went. ${place}` : place;
  return { tone: 'caution', title, detail: waitlistOutlook(situation) };
}

/** The one thing that the member most needs to know before pressing the class's button. */
export function classAdvice(situation: Situation): CalloutProps | undefined {
  const { session, held, buttons, obstacle, clash, now } = situation;
  if (session.status === 'cancelled' || hasStarted(session, now)) return undefined;
  if (held) {
    const advise = held.status === 'waitlisted' ? waitingAdvice : bookedAdvice;
    return { ...advise(held, situation), announce: true };
  }
  const action = buttons.at(-1)?.action;
  if (action === 'wait') {
    return {
      tone: obstacle ? 'caution' : 'neutral',
      title: `You’d be number ${session.waitlistCount + 1} on the waitlist`,
      detail: waitlistOutlook(situation),
    };
  }
  if (action !== 'book') return undefined;
  if (obstacle) {
    return { tone: 'caution', title: AT_LIMIT, detail: 'Cancel one to make room for this class.' };
  }
  if (clash) return { tone: 'caution', title: `Clashes with ${clash}` };
  return isShortNotice(session, now)
    ? { title: 'It starts soon, so cancelling would be marked late' }
    : undefined;
}
