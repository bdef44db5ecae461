import type {
  getMemberBookings,
  getRoster,
  MemberDetails,
  OwnBooking,
  ResponseOf,
} from '@fitness/contract';
import { HttpError } from '@fitness/contract';
import { decideBook, heldOn, holdsSpace, isPaidUp, overlaps, spacesLeft } from '@fitness/rules';
import { pluralise } from '@fitness/text';
import { inDublin, momentLabel } from '@fitness/time';
import { classNameOf } from '@/components/classes/class-tiles';
import { bookingErrorMessage } from '@/lib/booking-errors';
import { nameOf } from './labels';

interface BookingFacts {
  member: MemberDetails;
  held: ResponseOf<typeof getMemberBookings>;
  roster: ResponseOf<typeof getRoster>;
  /** The no-show whose space staff chose to give. */
  releasing: string | undefined;
}

type BookingPlan =
  { obstacle: string } | { waits: boolean; releasing?: string; warnings: string[] };

/** What the desk's Book would do, by the rules that the server applies. */
export function planBooking(
  { member, held, roster, releasing }: BookingFacts,
  now: number,
): BookingPlan {
  const { session } = roster;
  const noShow =
    spacesLeft(session) > 0
      ? undefined
      : roster.bookings.find(
          (entry) =>
            entry.status === 'noShow' && !entry.released && entry.id === (releasing ?? entry.id),
        );
  const covers = (date: string): boolean =>
    [member.membership, member.renewal].some((period) => isPaidUp(period, date));
  const decision = decideBook(
    { paidUp: covers(inDublin(now).date), bookings: held.bookings },
    {
      session: noShow ? { ...session, bookedCount: session.bookedCount - 1 } : session,
      actor: 'desk',
    },
    now,
  );
  if (decision.action === 'refuse')
    return { obstacle: bookingErrorMessage(new HttpError(decision.code, decision.message)) };

  const position = heldOn(held.bookings, session.id)?.waitlistPosition;
  if (decision.action === 'keep') {
    return {
      obstacle: position
        ? `The class is full, and they are already waiting, at position ${position}`
        : 'They already have a space in this class',
    };
  }

  const waits = decision.action === 'wait';
  const ahead = position ? position - 1 : session.waitlistCount;
  const describe = (booking: OwnBooking): string =>
    `${classNameOf(booking.session, held.classTypes)}, ${momentLabel(booking.session.startsAt)}`;
  const clashes = held.bookings.filter(
    (booking) =>
      holdsSpace(booking) &&
      overlaps(booking.session, session) &&
      !decision.givesUp.includes(booking),
  );
  const warnings = [
    waits && `The class is full. They will wait at position ${ahead + 1}.`,
    noShow && `They get the space of ${nameOf(noShow)}, who stays a no-show.`,
    !waits && ahead > 0 && `This puts them ahead of ${pluralise(ahead, 'member')} waiting.`,
    ...decision.givesUp.map((booking) => `As they asked, it replaces their ${describe(booking)}.`),
    ...clashes.map((booking) => `It clashes with their ${describe(booking)}.`),
    !covers(inDublin(session.startsAt).date) && 'Their membership ends before this class.',
  ];
  return {
    waits,
    releasing: noShow?.id,
    warnings: warnings.filter((line) => typeof line === 'string'),
  };
}
