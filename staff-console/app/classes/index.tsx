import type { ReactNode } from 'react';
import { classTiles } from '@/components/classes/class-tiles';
import { useWeekRange, WeekPage } from '@/components/timetable/WeekPage';
import { useTimetableQuery } from '@/hooks/classes';

export default function ClassesRoute(): ReactNode {
  return (
    <WeekPage
      title="Classes"
      path="/classes"
      addLabel="Add class"
      query={useTimetableQuery(useWeekRange())}
      toTiles={classTiles}
    />
  );
}
