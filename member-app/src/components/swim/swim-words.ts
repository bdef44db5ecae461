import type { SwimSession } from '@fitness/contract';
import type { PillProps } from '@fitness/look';
import { dayLabel, endOf, hasStarted, inDublin, spanLabel } from '@fitness/rules';
import type { Shareable } from '@/hooks/useShare';

/** A session that is still to come needs none. */
export function swimBadge(session: SwimSession, now: number): PillProps | undefined {
  if (session.status === 'cancelled') return { label: 'Cancelled', tone: 'bad' };
  if (!hasStarted(session, now)) return undefined;
  return now < endOf(session) ? { label: 'On now', tone: 'good' } : { label: 'Finished' };
}

export function sharedSwim(session: SwimSession): Shareable {
  const when = `${dayLabel(inDublin(session.startsAt).date)}, ${spanLabel(session)}`;
  const cancelled = session.status === 'cancelled' && 'Cancelled';
  return {
    title: session.poolArea,
    summary: [cancelled, when, session.note].filter(Boolean).join(' · '),
    path: `/swim/${session.id}`,
  };
}
