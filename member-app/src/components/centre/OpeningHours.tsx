import { comingHours, type DayHours, type Hours, openSpanLabel } from '@fitness/rules';
import { dayLabel, inDublin, WEEKDAYS, weekdayOf } from '@fitness/time';
import { Card, Pill, radius, Section, space, Text, themed } from '@fitness/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';

function Day({ day, name, today }: { day: DayHours; name: string; today?: boolean }): ReactNode {
  const styles = useStyles();
  const { spans, exception } = day;
  const variant = today ? 'strong' : 'body';
  return (
    <View accessible role="listitem" style={[styles.day, today && styles.today]}>
      <View style={styles.line}>
        <View style={styles.name}>
          <Text variant={variant}>{name}</Text>
          {today && <Pill label="Today" tone="accent" />}
        </View>
        <Text
          variant={variant}
          tone={spans.length > 0 ? undefined : 'secondary'}
          style={styles.times}
        >
          {spans.map(openSpanLabel).join('\n') || 'Closed'}
        </Text>
      </View>
      {exception && (
        <Text variant="smallStrong" tone="caution">
          {exception.note || 'Not the usual hours'}
        </Text>
      )}
    </View>
  );
}

/** The next seven days as they will really be, then the exceptions after those. */
export function OpeningHours({ hours, now }: { hours: Hours; now: number }): ReactNode {
  const styles = useStyles();
  const { overnight, week, later } = comingHours(hours, now);
  const today = inDublin(now).date;
  const list = (days: DayHours[], first?: ReactNode): ReactNode => (
    <Card flush>
      <View role="list" style={styles.list}>
        {first}
        {days.map((day) => (
          <Day
            key={day.date}
            day={day}
            today={day.date === today}
            name={day.exception ? dayLabel(day.date, today) : (WEEKDAYS[weekdayOf(day.date)] ?? '')}
          />
        ))}
      </View>
    </Card>
  );
  return (
    <>
      <Section title="Opening hours">
        {list(week, overnight && <Day day={overnight} name="Since yesterday" />)}
      </Section>
      {later.length > 0 && <Section title="Holidays and changes">{list(later)}</Section>}
    </>
  );
}

const useStyles = themed((palette) => ({
  list: { padding: 6 },
  day: { paddingHorizontal: 10, paddingVertical: space.sm, borderRadius: radius.field },
  today: { paddingVertical: space.md, backgroundColor: palette.well },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', columnGap: space.sm },
  name: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  times: { flexGrow: 1, textAlign: 'right', fontVariant: ['tabular-nums'] },
}));
