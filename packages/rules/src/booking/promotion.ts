import type { Booking, ClassSession } from '@fitness/contract';
import type { Ledger } from './ledger';
import { givenUpFor, obstacleFor } from './member';
import { countsToLimit, isOpenToFirstComer, isShortNotice, overlaps, spacesLeft } from './policy';

/** Gives the entry a space if its member may take one. Returns the classes that they left for it. */
function promoteEntry(ledger: Ledger, entry: Booking, session: ClassSession): ClassSession[] {
  const { userId } = entry;
  const member = ledger.member(userId);
  const givesUp = givenUpFor(entry, member.bookings, ledger.now);
  const obstacle = obstacleFor(member, givesUp, ledger.now);
  if (obstacle) {
    ledger.tell({ kind: 'passed-over', userId, session, obstacle });
    return [];
  }

  for (const { id } of givesUp) ledger.setStatus(ledger.booking(id), 'cancelled');
  ledger.setStatus(entry, 'booked');
  const gaveUp = givesUp.map((booking) => booking.session);
  const clash = member.bookings.find(
    (other) =>
      countsToLimit(other, other.session, ledger.now) &&
      !givesUp.includes(other) &&
      overlaps(other.session, session),
  );
  ledger.tell({ kind: 'promoted', userId, session, gaveUp, clash: clash?.session });
  return gaveUp;
}

/**
 * The one promotion routine: until two hours before the start, each free space goes to the first
 * waiting member who may take it. A space that they give up for it is handed on in turn. Each step
 * takes an entry off a waitlist, so every chain ends.
 */
export function promote(ledger: Ledger, first: ClassSession): void {
  const queue = [first];
  for (const session of queue) {
    if (session.waitlistCount === 0 || spacesLeft(session) <= 0) continue;
    if (isShortNotice(session, ledger.now)) continue;
    for (const entry of ledger.waitlist(session)) {
      if (spacesLeft(session) > 0) queue.push(...promoteEntry(ledger, entry, session));
    }
  }
}

/** Promotes into a free space, or at short notice tells those waiting while they can still book. */
export function offerSpace(ledger: Ledger, session: ClassSession, justFreed = true): void {
  promote(ledger, session);
  if (!isOpenToFirstComer(session, ledger.now)) return;
  for (const { userId } of ledger.waitlist(session)) {
    ledger.tell({ kind: 'space-free', userId, session, justFreed });
  }
}

/** The member may now take a space for which they were passed over, soonest class first. */
export function promoteMember(ledger: Ledger, userId: string): void {
  const waitingOn = ledger
    .heldBy(userId)
    .filter(({ status }) => status === 'waitlisted')
    .map(({ sessionId }) => ledger.session(sessionId))
    .sort((a, b) => Date.parse(a.startsAt) - Date.parse(b.startsAt));
  for (const session of waitingOn) promote(ledger, session);
}
