import type { Category, OwnBooking, Timetable } from '@fitness/contract';
import { endOf, heldOn } from '@fitness/rules';
import { inDublin, nearDayLabel } from '@fitness/time';
import { Button, EmptyView, space } from '@fitness/ui';
import { router } from 'expo-router';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ClassRow } from './ClassRow';
import { CATEGORIES } from './categories';
import { classBadges, classNameOf } from './labels';

interface DayClassesProps {
  timetable: Timetable;
  bookings: readonly OwnBooking[];
  date: string;
  category: Category | undefined;
  now: number;
  onPickDate: (date: string) => void;
}

/** About a screenful. These rows are drawn first, and a long day's others just after. */
const FIRST_ROWS = 7;

/** One day's rows. Today's finished classes fold away, so that the next one is at the top. */
export function DayClasses(props: DayClassesProps): ReactNode {
  const { timetable, bookings, date, category, now, onPickDate } = props;
  const [showFinished, setShowFinished] = useState(false);
  const dated = useMemo(() => {
    const types = timetable.classTypes.filter((type) => !category || type.category === category);
    const wanted = new Set(types.map(({ id }) => id));
    return timetable.sessions
      .filter(({ classTypeId }) => wanted.has(classTypeId))
      .map((session) => ({ day: inDublin(session.startsAt).date, session }));
  }, [timetable, category]);

  const ofDay = dated.filter(({ day }) => day === date).map(({ session }) => session);
  const ahead = ofDay.filter((session) => endOf(session) > now);
  const finished = ofDay.length - ahead.length;
  const next =
    ahead.length === 0 &&
    dated.find(({ day, session }) => session.status === 'scheduled' && day > date)?.day;
  const kind = category ? `${CATEGORIES[category].label.toLowerCase()} classes` : 'classes';
  const advice = category ? 'Try another day or category.' : 'Try another day.';
  const rows = (showFinished ? ofDay : ahead).map((session, index) => {
    const held = heldOn(bookings, session.id);
    return (
      <ClassRow
        // By position, so that another day reuses these rows.
        key={index}
        session={session}
        title={classNameOf(session, timetable.classTypes)}
        badges={classBadges(session, held, now)}
        mine={held?.status === 'booked'}
        onPress={() => router.push(`/class/${session.id}`)}
      />
    );
  });
  const laterRows = useDeferredValue(rows.slice(FIRST_ROWS), []);

  return (
    <View style={styles.list}>
      {finished > 0 && (
        <Button
          compact
          kind="quiet"
          label={showFinished ? 'Hide finished classes' : `Show ${finished} finished`}
          onPress={() => setShowFinished(!showFinished)}
          style={styles.fold}
        />
      )}
      {rows.slice(0, FIRST_ROWS)}
      {laterRows}
      {ahead.length === 0 && (
        <EmptyView
          icon={CalendarOff}
          title={finished > 0 ? `No more ${kind} today` : `No ${kind} on this day`}
          detail={advice}
        >
          {next && (
            <Button
              kind="secondary"
              label={`Next: ${nearDayLabel(next, now)}`}
              onPress={() => onPickDate(next)}
            />
          )}
        </EmptyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm + 2 },
  fold: { alignSelf: 'center', marginVertical: -space.sm },
});
