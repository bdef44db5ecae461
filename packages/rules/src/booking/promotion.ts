import type { ClassSession } from '@fitness/contract';
import { canTakeSpace } from './decisions';
import type { Ledger } from './ledger';
import { hasStarted, isShortNotice, overlaps, spacesLeft, windowErrorCode } from './policy';

/**
 * The one promotion routine: until two hours before the start, each free space goes to the first
 * waiting member who may take it. Says whether anyone was promoted.
 */
export function promote(ledger: Ledger, session: ClassSession): boolean {
  const waiting = session.waitlistCount;
  if (waiting === 0 || spacesLeft(session) <= 0 || isShortNotice(session, ledger.now)) return false;
  for (const entry of ledger.waitlist(session)) {
    const { userId } = entry;
    if (spacesLeft(session) === 0 || !canTakeSpace(ledger.eligibility(userId))) continue;
    const clash = ledger.bookedAhead(userId).find((other) => overlaps(other, session));
    ledger.setStatus(entry, 'booked');
    ledger.events.push({ kind: 'promoted', userId, session, clash });
  }
  return session.waitlistCount < waiting;
}

/** A space has come free: promote, or at short notice tell those waiting while they can still book. */
export function offerSpace(ledger: Ledger, session: ClassSession): void {
  if (!isShortNotice(session, ledger.now)) {
    promote(ledger, session);
  } else if (spacesLeft(session) > 0 && !windowErrorCode(session, ledger.now)) {
    for (const { userId } of ledger.waitlist(session)) {
      ledger.events.push({ kind: 'space-free', userId, session });
    }
  }
}

/**
 * The member may now take a space for which they were passed over, soonest class first. Returns
 * the classes that changed.
 */
export function promoteMember(ledger: Ledger, userId: string): ClassSession[] {
  return ledger
    .heldBy(userId)
    .filter(({ status }) => status === 'waitlisted')
    .map(({ sessionId }) => ledger.session(sessionId))
    .filter((session) => !hasStarted(session, ledger.now))
    .sort((a, b) => Date.parse(a.startsAt) - Date.parse(b.startsAt))
    .filter((session) => promote(ledger, session));
}
