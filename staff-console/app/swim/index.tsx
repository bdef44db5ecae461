import type { ReactNode } from 'react';
import { useWeekRange, WeekPage } from '@/components/timetable/WeekPage';
import { SWIMS } from '@/hooks/sessions';
import { useSwimTimesQuery } from '@/hooks/swim';

export default function SwimRoute(): ReactNode {
  return (
    <WeekPage
      title="Swim"
      kind={SWIMS}
      changeable={[{ name: 'poolArea', label: 'Pool or lanes' }]}
      query={useSwimTimesQuery(useWeekRange())}
      toTiles={({ sessions }) =>
        sessions.map((session) => ({
          session,
          name: session.poolArea,
          detail: session.cancelReason ?? session.note,
        }))
      }
    />
  );
}
