import { serverNow } from '@fitness/client/react';
import type { ClassSession, SwimSession } from '@fitness/contract';
import { dayLabel, inDublin, spanLabel } from '@fitness/time';

/** "Tue 12 Jan, 18:00–18:45 · Niamh Kelly". Never "Today", since a message may be read any day. */
export function sessionSummary(session: ClassSession | SwimSession, detail: string | null): string {
  const day = dayLabel(inDublin(session.startsAt).date, inDublin(serverNow()).date);
  const when = `${day}, ${spanLabel(session)}`;
  // The date comes before any free text, since a long summary is cut.
  const parts =
    session.status === 'cancelled' ? ['Cancelled', when, session.cancelReason] : [when, detail];
  return parts.filter(Boolean).join(' · ');
}
