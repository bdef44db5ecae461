import type { ClassSession, ClassType, Timetable } from '@fitness/contract';
import { spacesLeft } from '@fitness/rules';
import type { PillProps } from '@fitness/ui';
import type { Tile } from '@/components/timetable/SessionTile';

export function occupancy(session: ClassSession): PillProps {
  const { bookedCount, capacity, waitlistCount } = session;
  if (spacesLeft(session) > 0) return { label: `${bookedCount} of ${capacity}` };
  return { label: waitlistCount > 0 ? `Full +${waitlistCount}` : 'Full', tone: 'caution' };
}

export function classNameOf({ classTypeId }: ClassSession, classTypes: ClassType[]): string {
  return classTypes.find(({ id }) => id === classTypeId)?.name ?? '';
}

export function classTiles({ sessions, classTypes }: Timetable): Tile[] {
  return sessions.map((session) => ({
    session,
    name: classNameOf(session, classTypes),
    detail: `${session.room}\n${session.instructorName}`,
    state: occupancy(session),
  }));
}
