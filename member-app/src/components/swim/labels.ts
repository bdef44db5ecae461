import type { SwimSession } from '@fitness/contract';
import { closuresBetween, endOf, type Hours, hasStarted, isClosedAt } from '@fitness/rules';
import { inDublin } from '@fitness/time';
import type { PillProps } from '@fitness/ui';
import { sessionSummary } from '@/components/share/session-summary';
import type { Shareable } from '@/components/share/useShare';

/** A session that is still to come needs none. */
export function swimBadge(
  session: SwimSession,
  hours: Hours | null | undefined,
  now: number,
): PillProps | undefined {
  if (session.status === 'cancelled') return { label: 'Cancelled', tone: 'bad' };
  if (!hasStarted(session, now)) return undefined;
  if (now >= endOf(session)) return { label: 'Finished' };
  const today = inDublin(now).date;
  const closed = closuresBetween(hours, today, today).length > 0 && isClosedAt(hours, now);
  return closed ? { label: 'Centre closed', tone: 'bad' } : { label: 'On now', tone: 'good' };
}

export function sharedSwim(session: SwimSession): Shareable {
  return {
    title: session.poolArea,
    summary: sessionSummary(session, session.note),
    path: `/swim/${session.id}`,
  };
}
