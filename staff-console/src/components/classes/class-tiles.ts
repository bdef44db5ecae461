import type { ClassSession, ClassType, Timetable } from '@fitness/contract';
import { spacesLeft } from '@fitness/rules';
import type { PillProps } from '@fitness/ui';
import type { Tile } from '@/components/timetable/SessionTile';

export function occupancy(session: ClassSession): PillProps {
  const { bookedCount, capacity, waitlistCount } = session;
  const full = spacesLeft(session) <= 0;
  const label = full ? 'Full' : `${bookedCount} of ${capacity}`;
  if (waitlistCount > 0) return { label: `${label} +${waitlistCount}`, tone: 'caution' };
  return { label, tone: full ? 'caution' : 'neutral' };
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
