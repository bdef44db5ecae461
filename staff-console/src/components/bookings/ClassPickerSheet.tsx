import { QueryBoundary, useNow } from '@fitness/client/react';
import type { ClassSession } from '@fitness/contract';
import { hasEnded } from '@fitness/rules';
import { addDays, inDublin } from '@fitness/time';
import { DateStrip, RowGroup, Sheet, Text } from '@fitness/ui';
import { type ReactNode, useState } from 'react';
import { ClassRow } from '@/components/classes/ClassRow';
import { classNameOf } from '@/components/classes/class-tiles';
import { useTimetableQuery } from '@/hooks/classes';
import type { NamedClass } from './labels';

const DAYS_OFFERED = 28;

interface ClassPickerSheetProps {
  title: string;
  /** Offer only the other classes of this one's type. */
  insteadOf?: ClassSession;
  /** Shown in place of the sheet once a class is picked. */
  children: (picked: NamedClass, onBack: () => void) => ReactNode;
  onClose: () => void;
}

export function ClassPickerSheet({
  title,
  insteadOf,
  children,
  onClose,
}: ClassPickerSheetProps): ReactNode {
  const now = useNow();
  const today = inDublin(now).date;
  const timetable = useTimetableQuery({ from: today, to: addDays(today, DAYS_OFFERED - 1) });
  const [chosenDate, setChosenDate] = useState<string>();
  const [picked, setPicked] = useState<NamedClass>();
  if (picked) return children(picked, () => setPicked(undefined));

  const isOffered = (session: ClassSession): boolean =>
    session.status === 'scheduled' &&
    !hasEnded(session, now) &&
    (!insteadOf || (session.classTypeId === insteadOf.classTypeId && session.id !== insteadOf.id));
  const dateOf = ({ startsAt }: ClassSession): string => inDublin(startsAt).date;
  return (
    <Sheet title={title} onClose={onClose}>
      <QueryBoundary query={timetable}>
        {({ sessions, classTypes }) => {
          const offered = sessions.filter(isOffered);
          const days = [...new Set(offered.map(dateOf))];
          const date = days.find((day) => day === chosenDate) ?? days[0];
          if (!date)
            return (
              <Text>There is no {insteadOf && 'other such '}class in the next four weeks.</Text>
            );
          return (
            <>
              <DateStrip dates={days} today={today} value={date} onChange={setChosenDate} />
              <RowGroup>
                {offered
                  .filter((session) => dateOf(session) === date)
                  .map((session) => ({ session, className: classNameOf(session, classTypes) }))
                  .map((named) => (
                    <ClassRow
                      key={named.session.id}
                      role="button"
                      session={named.session}
                      name={named.className}
                      onPress={() => setPicked(named)}
                    />
                  ))}
              </RowGroup>
            </>
          );
        }}
      </QueryBoundary>
    </Sheet>
  );
}
