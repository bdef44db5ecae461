import type { OwnBooking } from '@fitness/contract';
import {
  BOOKING_LIMIT,
  type ClassAction,
  cancelsLate,
  clashesWith,
  hasStarted,
  isShortNotice,
  type SwapLapse,
  type Viewer,
  windowErrorCode,
} from '@fitness/rules';
import { sentences } from '@fitness/text';
import { dayLabel, inDublin } from '@fitness/time';
import type { CalloutProps } from '@fitness/ui';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import { bookingLabel, clashLabel, deadlineLabel } from '@/components/classes/labels';
import type { Situation } from './situation';

const AT_LIMIT = `You already hold ${BOOKING_LIMIT} bookings`;

const PASSED_OVER = {
  booking_limit: `While you hold ${BOOKING_LIMIT} bookings, a free space passes you by. You keep your place.`,
  membership_required: 'Without a membership, a free space passes you by. You keep your place.',
};

const LAPSES: Record<SwapLapse, string> = {
  'short-notice': 'starts soon, so you keep it',
  started: 'has started',
  cancelled: 'was cancelled',
};

function offers({ buttons }: Situation, action: ClassAction): boolean {
  return buttons.some((button) => button.action === action);
}

/** The member's other classes at the same time, by name, or empty. One that they give up is none. */
export function clashOf({ session, member, link, classTypes }: Situation): string {
  const kept = member.bookings.filter((booking) => link?.lapsed || booking !== link?.booking);
  return clashLabel(clashesWith(session, kept), classTypes);
}

/** When the member can no longer be promoted: at `lateFrom`, or as their membership ends. */
function promotionDeadline({ paidUntil }: Viewer, lateFrom: string, now: number): string {
  return paidUntil && paidUntil < inDublin(lateFrom).date
    ? `the end of ${dayLabel(paidUntil)}, when your membership ends`
    : deadlineLabel(lateFrom, now);
}

/** The same for a move, which stops two hours before the earlier class. */
export function moveDeadline(
  member: Viewer,
  from: OwnBooking,
  toLateFrom: string,
  now: number,
): string {
  const { lateFrom } = from.session;
  const earlier = Date.parse(lateFrom) < Date.parse(toLateFrom) ? lateFrom : toLateFrom;
  return promotionDeadline(member, earlier, now);
}

/** What a swap's link means for this class, or that it has lapsed. */
function linkNote({ link, held, member, classTypes, now }: Situation): string | undefined {
  if (!link || hasStarted(link.entry.session, now)) return undefined;
  const { entry } = link;
  const isEntry = held === entry;
  if (link.lapsed) {
    if (!isEntry) {
      return `It starts soon, so you won’t be moved to ${bookingLabel(entry, classTypes)}. You are still on that waitlist.`;
    }
    const old = link.booking ? bookingLabel(link.booking, classTypes) : 'The booking to give up';
    return `${old} ${LAPSES[link.lapsed]}. This is now an ordinary waitlist place.`;
  }
  const other = bookingLabel(isEntry ? link.booking : entry, classTypes);
  if (!member.paidUp || isShortNotice(entry.session, now)) {
    return isEntry
      ? `Taking a space here gives up ${other}.`
      : `Taking a space in ${other} gives up this booking.`;
  }
  const when = `If your turn comes by ${moveDeadline(member, link.booking, entry.session.lateFrom, now)}`;
  return isEntry
    ? `${when}, you move here from ${other}.`
    : `${when}, you move from here to ${other}.`;
}

function waitlistOutlook({ session, member, obstacle, link, now }: Situation): string | undefined {
  if (windowErrorCode(session, now) === 'booking_closed') {
    return 'Booking has closed for this class.';
  }
  if (obstacle) return PASSED_OVER[obstacle];
  if (isShortNotice(session, now)) {
    return 'This close to the start, a free space goes to whoever takes it first.';
  }
  if (link && !link.lapsed) return undefined;
  return `If your turn comes by ${promotionDeadline(member, session.lateFrom, now)}, you’re booked in automatically.`;
}

function bookedAdvice(held: OwnBooking, situation: Situation): CalloutProps {
  const { session, now } = situation;
  const clash = clashOf(situation);
  let cancelling = `Cancel by ${deadlineLabel(session.lateFrom, now)}, or it is marked late.`;
  if (cancelsLate(held, session, now)) cancelling = 'Cancelling now is marked late.';
  if (held.lateWaived) cancelling = 'This class was moved, so cancelling is never marked late.';
  const detail = sentences(linkNote(situation), cancelling, !!clash && `It clashes with ${clash}.`);
  return { tone: 'good', title: 'You have a space', detail };
}

/** For a waiting member who can have a space now. */
function freeSpaceAdvice(situation: Situation): CalloutProps | undefined {
  const how =
    (offers(situation, 'take') && 'It goes to whoever takes it first.') ||
    (offers(situation, 'swap') && `${AT_LIMIT}, so swap one to take it.`);
  if (!how) return undefined;
  return { tone: 'accent', title: 'A space is free', detail: sentences(how, linkNote(situation)) };
}

function waitingAdvice(held: OwnBooking, situation: Situation): CalloutProps {
  const { write } = situation;
  const place = `You’re number ${held.waitlistPosition} on the waitlist`;
  // They asked for a space, so a place on the waitlist means that someone else was quicker.
  const justMissed = write?.status === 'done' && ['book', 'take'].includes(write.request.action);
  return (
    freeSpaceAdvice(situation) ?? {
      tone: 'caution',
      title: justMissed ? `The last space just went. ${place}` : place,
      detail: sentences(linkNote(situation), waitlistOutlook(situation)),
    }
  );
}

/** The one thing that the member most needs to know before pressing the class's button. */
export function classAdvice(situation: Situation): CalloutProps | undefined {
  const { session, held, obstacle, now } = situation;
  if (session.status === 'cancelled' || hasStarted(session, now)) return undefined;
  if (held) {
    const advise = held.status === 'waitlisted' ? waitingAdvice : bookedAdvice;
    return { ...advise(held, situation), announce: true };
  }
  if (offers(situation, 'pay')) {
    const detail = 'You can book as soon as your membership is paid for.';
    return { tone: 'caution', title: 'Your payment is awaited', detail };
  }
  if (offers(situation, 'wait')) {
    return {
      tone: obstacle ? 'caution' : 'neutral',
      title: `You’d be number ${session.waitlistCount + 1} on the waitlist`,
      detail: waitlistOutlook(situation),
    };
  }
  if (!offers(situation, 'book')) return undefined;
  if (obstacle) {
    return { tone: 'caution', title: AT_LIMIT, detail: 'You can swap one of them for this class.' };
  }
  const clash = clashOf(situation);
  if (clash) return { tone: 'caution', title: `Clashes with ${clash}` };
  return isShortNotice(session, now)
    ? { title: 'It starts soon, so cancelling would be marked late' }
    : undefined;
}

/** The part of the advice that a card in My bookings does not already show. */
export function cardAdvice(situation: Situation): CalloutProps | undefined {
  const { link, obstacle } = situation;
  const note = linkNote(situation);
  const detail = sentences(note, obstacle && PASSED_OVER[obstacle]);
  const free = freeSpaceAdvice(situation);
  if (free || !detail) return free;
  if (!note) return { tone: 'caution', title: 'A space would pass you by', detail };
  const title = link?.lapsed ? 'The move is off' : 'Waiting to move';
  return { icon: ArrowRightLeft, title, detail };
}
