import { QueryBoundary, useNow } from '@fitness/client/react';
import type { ClassSession, Timetable } from '@fitness/contract';
import { closureLabel, closuresBetween, hasEnded, hasStarted } from '@fitness/rules';
import { addDays, fullDayLabel, inDublin } from '@fitness/time';
import { Callout, EmptyView, RowGroup, Section } from '@fitness/ui';
import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { ClassRow } from '@/components/classes/ClassRow';
import { classNameOf } from '@/components/classes/class-tiles';
import { Page } from '@/components/shell/Page';
import { useCentreQuery } from '@/hooks/centre';
import { useTimetableQuery } from '@/hooks/classes';

function TodaysClasses({ sessions, classTypes, now }: Timetable & { now: number }): ReactNode {
  const today = inDublin(now).date;
  const on = (date: string): ClassSession[] =>
    sessions.filter(({ startsAt }) => inDublin(startsAt).date === date);
  const isRunning = (session: ClassSession): boolean =>
    hasStarted(session, now) && !hasEnded(session, now);
  const next = on(today).filter((session) => !hasStarted(session, now));
  const sections = Object.entries({
    'On now': sessions.filter(isRunning),
    Next: next,
    'Earlier today': on(today).filter((session) => hasEnded(session, now)),
    Tomorrow: next.length > 0 ? [] : on(addDays(today, 1)),
  }).filter(([, listed]) => listed.length > 0);

  if (sections.length === 0) {
    return (
      <EmptyView
        icon={CalendarDays}
        title="No classes today or tomorrow"
        detail="Choose Classes to see the week."
      />
    );
  }
  return sections.map(([title, listed]) => (
    <Section key={title} title={title}>
      <RowGroup>
        {listed.map((session) => (
          <ClassRow
            key={session.id}
            session={session}
            name={classNameOf(session, classTypes)}
            onPress={() => router.push(`/classes/${session.id}`)}
          />
        ))}
      </RowGroup>
    </Section>
  ));
}

export function TodayPage(): ReactNode {
  const now = useNow();
  const today = inDublin(now).date;
  const tomorrow = addDays(today, 1);
  // Yesterday's last class may run past midnight.
  const timetable = useTimetableQuery({ from: addDays(today, -1), to: tomorrow });
  const centre = useCentreQuery().data?.centre;
  return (
    <Page narrow label={fullDayLabel(today)} title="Today">
      {closuresBetween(centre, today, tomorrow).map((closure) => (
        <Callout
          key={closure.from}
          tone="caution"
          title={closureLabel(closure, now)}
          detail={closure.reason ?? undefined}
        />
      ))}
      <QueryBoundary query={timetable}>
        {(data) => <TodaysClasses {...data} now={now} />}
      </QueryBoundary>
    </Page>
  );
}
