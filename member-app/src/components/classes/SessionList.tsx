import type { ClassSession } from '@fitness/contract';
import { heldOn, type Member } from '@fitness/rules';
import { inDublin, nearDayLabel } from '@fitness/time';
import { Section } from '@fitness/ui';
import type { ReactNode } from 'react';
import { ClassRow } from './ClassRow';
import { classBadges } from './labels';

interface SessionListProps {
  title: string;
  sessions: ClassSession[];
  member: Member;
  now: number;
  onPress: (session: ClassSession) => void;
}

/** Sessions of one class under a heading, each titled by its day. With none it draws nothing. */
export function SessionList(props: SessionListProps): ReactNode {
  const { title, sessions, member, now, onPress } = props;
  if (sessions.length === 0) return null;
  return (
    <Section title={title}>
      {sessions.map((session) => (
        <ClassRow
          key={session.id}
          session={session}
          title={nearDayLabel(inDublin(session.startsAt).date, now)}
          badges={classBadges(session, heldOn(member.bookings, session.id), now)}
          onPress={() => onPress(session)}
        />
      ))}
    </Section>
  );
}
