import type { SwimSession } from '@fitness/contract';
import { endOf, hasStarted } from '@fitness/rules';
import type { PillProps } from '@fitness/ui';
import { sessionSummary } from '@/components/share/session-summary';
import type { Shareable } from '@/components/share/useShare';

/** A session that is still to come needs none. */
export function swimBadge(session: SwimSession, now: number): PillProps | undefined {
  if (session.status === 'cancelled') return { label: 'Cancelled', tone: 'bad' };
  if (!hasStarted(session, now)) return undefined;
  return now < endOf(session) ? { label: 'On now', tone: 'good' } : { label: 'Finished' };
}

export function sharedSwim(session: SwimSession): Shareable {
  return {
    title: session.poolArea,
    summary: sessionSummary(session, session.note),
    path: `/swim/${session.id}`,
  };
}
