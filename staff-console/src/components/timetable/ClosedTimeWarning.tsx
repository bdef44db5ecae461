import { useNow } from '@fitness/client/react';
import { closureLabel, closuresBetween, isClosedAt } from '@fitness/rules';
import { inDublin } from '@fitness/time';
import { Callout } from '@fitness/ui';
import type { ReactNode } from 'react';
import { useCentreQuery } from '@/hooks/centre';
import { joinDetails } from '@/lib/format';

/** Shown if a session starts while the centre is closed, which staff are free to arrange. */
export function ClosedTimeWarning({ startsAt }: { startsAt: string }): ReactNode {
  const centre = useCentreQuery().data?.centre;
  const now = useNow();
  if (!isClosedAt(centre, startsAt)) return null;
  const { date } = inDublin(startsAt);
  const [closure] = closuresBetween(centre, date, date);
  return (
    <Callout
      announce
      tone="caution"
      title="The centre is closed at this time"
      detail={
        closure
          ? joinDetails(closureLabel(closure, now), closure.reason)
          : 'It is outside the opening hours.'
      }
    />
  );
}
