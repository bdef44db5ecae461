import type { ClassSession, ClassType, OwnBooking } from '@fitness/contract';
import {
  buttonsFor,
  type ClassChoices,
  classChoices,
  entryReplacing,
  heldOn,
  type Swap,
  swapCandidates,
  swapOf,
  type Viewer,
} from '@fitness/rules';
import { useEffect, useRef } from 'react';
import { useBookingWrite } from '@/hooks/booking-mutation';
import { useBookingsQuery } from '@/hooks/bookings';
import { type BookingWrite, removeWrites } from '@/stores/booking-writes';

/** A waitlist entry and the booking that it gives up, seen from either. */
export type SwapLink = Swap & { entry: OwnBooking };

/** Where a member stands with one class. Its advice, buttons and sheets are all drawn from this. */
export interface Situation extends ClassChoices {
  session: ClassSession;
  name: string;
  member: Viewer;
  /** Those of the member's bookings. */
  classTypes: readonly ClassType[];
  held: OwnBooking | undefined;
  link: SwapLink | undefined;
  /** The latest write that touches the class. */
  write: BookingWrite | undefined;
  now: number;
}

export function useSituation(
  session: ClassSession,
  name: string,
  member: Viewer,
  now: number,
): Situation {
  const classTypes = useBookingsQuery().data?.classTypes ?? [];
  const write = useBookingWrite(session.id);
  const held = heldOn(member.bookings, session.id);
  const entry = held?.status === 'booked' ? entryReplacing(held, member.bookings, now) : held;
  const swap = swapOf(entry, member.bookings, now);
  const link = entry && swap && { ...swap, entry };
  const choices = classChoices(session, member, now);

  // The reason that a space was refused stops being true once nothing is in the way.
  const blocked = !!choices.obstacle || !choices.buttons.some(({ action }) => action);
  const refusal = !held && write?.error?.code ? write.id : undefined;
  const wasBlocked = useRef(blocked);
  useEffect(() => {
    if (wasBlocked.current && !blocked) removeWrites(({ id }) => id === refusal);
    wasBlocked.current = blocked;
  }, [blocked, refusal]);

  const offerSwap =
    write?.error?.code === 'booking_limit' &&
    choices.obstacle === 'booking_limit' &&
    choices.buttons.some(({ action }) => action === 'book') &&
    swapCandidates(session, member, now).length > 0;
  const buttons = offerSwap ? buttonsFor('swap') : choices.buttons;
  return { ...choices, buttons, session, name, member, classTypes, held, link, write, now };
}
