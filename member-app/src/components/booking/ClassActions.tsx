import { openingReminderAt, type Viewer } from '@fitness/rules';
import { useLargeText } from '@fitness/ui';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import type { ClassDetails } from '@/hooks/classes';
import { problemOf } from '@/lib/booking-messages';
import { BookingButtons } from './BookingButtons';
import { BookingStatus } from './BookingProblem';
import { classAdvice } from './class-advice';
import { OpeningReminder } from './OpeningReminder';
import { useSituation } from './situation';

interface ClassActionsProps extends ClassDetails {
  member: Viewer;
  now: number;
  /** The class is being shown from the cache, because the server did not respond. */
  stale: boolean;
}

/** The bar under a class: where the member stands, and the buttons that the rules allow. */
export function ClassActions(props: ClassActionsProps): ReactNode {
  const { session, classType, member, now, stale } = props;
  const situation = useSituation(session, classType.name, member, now);
  const { write } = situation;
  const { height } = useWindowDimensions();
  const advice = useLargeText() ? undefined : classAdvice(situation);
  const canRemind =
    session.status === 'scheduled' && !situation.held && now < openingReminderAt(session);
  return (
    <>
      {/* With large text it scrolls, so that the buttons stay on the screen. */}
      {(advice || (write && problemOf(write))) && (
        <ScrollView style={{ maxHeight: height / 4 }}>
          <BookingStatus write={write} advice={advice} />
        </ScrollView>
      )}
      {canRemind && <OpeningReminder session={session} />}
      <BookingButtons situation={situation} stale={stale} />
    </>
  );
}
