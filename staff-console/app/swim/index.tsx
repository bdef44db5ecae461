import { getSwimTimes } from '@fitness/contract';
import type { ReactNode } from 'react';
import { WeekPage } from '@/components/timetable/WeekPage';

export default function SwimRoute(): ReactNode {
  return (
    <WeekPage
      title="Swim"
      path="/swim"
      addLabel="Add swim session"
      endpoint={getSwimTimes}
      tilesOf={({ sessions }) =>
        sessions.map((session) => ({ session, name: session.poolArea, detail: session.note }))
      }
    />
  );
}
