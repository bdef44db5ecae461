import type { ReactNode } from 'react';
import { useWeekRange, WeekPage } from '@/components/timetable/WeekPage';
import { useSwimTimesQuery } from '@/hooks/swim';

export default function SwimRoute(): ReactNode {
  return (
    <WeekPage
      title="Swim"
      path="/swim"
      addLabel="Add swim session"
      query={useSwimTimesQuery(useWeekRange())}
      toTiles={({ sessions }) =>
        sessions.map((session) => ({ session, name: session.poolArea, detail: session.note }))
      }
    />
  );
}
