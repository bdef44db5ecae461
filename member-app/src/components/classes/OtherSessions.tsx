import type { ClassSession } from '@fitness/contract';
import {
  hasStarted,
  heldOn,
  type Member,
  nextWeeksSession,
  sessionsWithSpace,
  spacesLeft,
} from '@fitness/rules';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useCachedTimetable } from '@/hooks/classes';
import { SessionList } from './SessionList';

const MOST_SHOWN = 3;

interface OtherSessionsProps {
  session: ClassSession;
  member: Member;
  now: number;
}

/** Under a booked or past class, next week's. Under a full or cancelled one, those with space. */
export function OtherSessions({ session, member, now }: OtherSessionsProps): ReactNode {
  const timetable = useCachedTimetable().data?.sessions ?? [];
  const list = { member, now, onPress: ({ id }: ClassSession) => router.push(`/class/${id}`) };
  const isPast = hasStarted(session, now);
  const held = heldOn(member.bookings, session.id);

  if (isPast || (held && held.status !== 'waitlisted')) {
    const next = nextWeeksSession(session, timetable, now);
    const title = isPast ? 'Next time' : 'Next week';
    return next && <SessionList {...list} title={title} sessions={[next]} />;
  }
  if (session.status !== 'cancelled' && spacesLeft(session) > 0) return null;
  const nearest = sessionsWithSpace(session, timetable, member, now).slice(0, MOST_SHOWN);
  const inOrder = timetable.filter((other) => nearest.includes(other));
  return <SessionList {...list} title="Other times with space" sessions={inOrder} />;
}
