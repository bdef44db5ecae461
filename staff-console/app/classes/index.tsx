import { getTimetable } from '@fitness/contract';
import type { ReactNode } from 'react';
import { classTiles } from '@/components/classes/class-tiles';
import { WeekPage } from '@/components/timetable/WeekPage';

export default function ClassesRoute(): ReactNode {
  return (
    <WeekPage
      title="Classes"
      path="/classes"
      addLabel="Add class"
      endpoint={getTimetable}
      tilesOf={classTiles}
    />
  );
}
