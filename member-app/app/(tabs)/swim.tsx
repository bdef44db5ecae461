import { useNow } from '@fitness/client/react';
import { fullDayLabel } from '@fitness/time';
import { DateStrip, Text } from '@fitness/ui';
import type { ReactNode } from 'react';
import { ClosureCallout } from '@/components/centre/ClosureCallout';
import { DayBoundary } from '@/components/shell/DayBoundary';
import { TabScreen } from '@/components/shell/TabScreen';
import { useDateStrip } from '@/components/shell/useDateStrip';
import { DaySwims } from '@/components/swim/DaySwims';
import { useSwimTimesQuery } from '@/hooks/swim';

export default function Swim(): ReactNode {
  const now = useNow();
  const times = useSwimTimesQuery();
  const strip = useDateStrip(now);
  return (
    <TabScreen
      label="The pool"
      title="Go for a"
      accent="swim"
      queries={[times]}
      pinned={<DateStrip {...strip} />}
    >
      <Text variant="strong" level={2}>
        {fullDayLabel(strip.value)}
      </Text>
      <ClosureCallout from={strip.value} now={now} />
      <DayBoundary query={times} date={strip.value}>
        {({ sessions }) => <DaySwims sessions={sessions} date={strip.value} now={now} />}
      </DayBoundary>
    </TabScreen>
  );
}
