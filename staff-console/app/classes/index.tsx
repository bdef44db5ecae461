import type { ReactNode } from 'react';
import { classTiles } from '@/components/classes/class-tiles';
import { useWeekRange, WeekPage } from '@/components/timetable/WeekPage';
import { useTimetableQuery } from '@/hooks/classes';
import { CLASSES } from '@/hooks/sessions';

export default function ClassesRoute(): ReactNode {
  return (
    <WeekPage
      title="Classes"
      kind={CLASSES}
      changeable={[
        { name: 'instructorName', label: 'Instructor' },
        { name: 'room', label: 'Room' },
      ]}
      query={useTimetableQuery(useWeekRange())}
      toTiles={classTiles}
    />
  );
}
