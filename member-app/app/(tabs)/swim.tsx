import { useNow } from '@fitness/client/react';
import { fullDayLabel } from '@fitness/rules';
import { DateStrip, Text } from '@fitness/ui';
import type { ReactNode } from 'react';
import { LoadedDay } from '@/components/shell/LoadedDay';
import { TabScreen } from '@/components/shell/TabScreen';
import { DaySwims } from '@/components/swim/DaySwims';
import { useDayStrip } from '@/hooks/useDayStrip';
import { useSwimTimes } from '@/hooks/useSwim';

export default function Swim(): ReactNode {
  const now = useNow();
  const times = useSwimTimes();
  const strip = useDayStrip(now);
  return (
    <TabScreen
      label="The pool"
      title="Go for a"
      accent="swim"
      reads={[times]}
      pinned={<DateStrip {...strip} />}
    >
      <Text variant="strong" level={2}>
        {fullDayLabel(strip.value)}
      </Text>
      <LoadedDay read={times} date={strip.value}>
        {({ sessions }) => <DaySwims sessions={sessions} date={strip.value} now={now} />}
      </LoadedDay>
    </TabScreen>
  );
}
