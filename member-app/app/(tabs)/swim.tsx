import { useNow } from '@fitness/client/react';
import { fullDayLabel } from '@fitness/time';
import { Text } from '@fitness/ui';
import type { ReactNode } from 'react';
import { ClosureCallout } from '@/components/centre/ClosureCallout';
import { DayBoundary } from '@/components/shell/DayBoundary';
import { DayScreen } from '@/components/shell/DayScreen';
import { DaySwims } from '@/components/swim/DaySwims';
import { useSwimTimesQuery } from '@/hooks/swim';

export default function Swim(): ReactNode {
  const now = useNow();
  const times = useSwimTimesQuery();
  return (
    <DayScreen label="The pool" title="Go for a" accent="swim" queries={[times]} now={now}>
      {({ date }) => (
        <>
          <Text variant="strong" level={2}>
            {fullDayLabel(date)}
          </Text>
          <ClosureCallout from={date} now={now} />
          <DayBoundary query={times} date={date}>
            {({ sessions }) => <DaySwims sessions={sessions} date={date} now={now} />}
          </DayBoundary>
        </>
      )}
    </DayScreen>
  );
}
