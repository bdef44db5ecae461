import type { SwimSession } from '@fitness/contract';
import { closureLabel, closuresBetween, isClosedAt } from '@fitness/rules';
import { inDublin } from '@fitness/time';
import { Callout } from '@fitness/ui';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import type { ReactNode } from 'react';
import { useCentreQuery } from '@/hooks/centre';

/** More would push a screen's own content out of sight. The Centre tab lists them all. */
const MAX_SHOWN = 2;

interface ClosureCalloutProps {
  from: string;
  /** Inclusive. The default is `from`. */
  to?: string;
  now: number;
  /** A sentence to follow the reason. */
  note?: string;
}

/** The closures and changed hours on these dates, if there are any. */
export function ClosureCallout({ from, to = from, now, note }: ClosureCalloutProps): ReactNode {
  const centre = useCentreQuery().data?.centre;
  return closuresBetween(centre, from, to)
    .slice(0, MAX_SHOWN)
    .map((closure) => (
      <Callout
        key={closure.from}
        tone={closure.open ? 'caution' : 'bad'}
        announce={false}
        icon={DoorClosed}
        title={closureLabel(closure, now)}
        detail={[closure.reason, note].filter(Boolean).join('\n')}
      />
    ));
}

interface SessionClosureProps {
  session: Pick<SwimSession, 'startsAt' | 'status'>;
  now: number;
}

/** The closure on a session's date. Staff can keep a session in closed time, and then it says so. */
export function SessionClosure({ session, now }: SessionClosureProps): ReactNode {
  const centre = useCentreQuery().data?.centre;
  const kept = session.status === 'scheduled' && isClosedAt(centre, session.startsAt);
  const note = kept ? 'This session has not been cancelled.' : undefined;
  return <ClosureCallout from={inDublin(session.startsAt).date} now={now} note={note} />;
}
