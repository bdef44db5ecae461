import type { ClassSession, SwimSession } from '@fitness/contract';
import { dayLabel, inDublin, spanLabel } from '@fitness/time';

/** "Tue 12 Jan, 18:00–18:45 · Niamh Kelly". Never "Today", since a message may be read any day. */
export function sessionSummary(session: ClassSession | SwimSession, detail: string | null): string {
  const when = `${dayLabel(inDublin(session.startsAt).date)}, ${spanLabel(session)}`;
  const cancelled = session.cancelReason ? `Cancelled: ${session.cancelReason}` : 'Cancelled';
  return [session.status === 'cancelled' && cancelled, when, detail].filter(Boolean).join(' · ');
}
