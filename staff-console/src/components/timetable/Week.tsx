import { type Hours, hoursOn, openSpanLabel } from '@fitness/rules';
import { addDays, dayLabel, fullDayLabel, inDublin } from '@fitness/time';
import { Pill, RoundButton, space, Text, type Tone, themed } from '@fitness/ui';
import { router } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useIsPhone } from '@/lib/layout';
import { useIsDesk } from '@/stores/session';
import { SessionTile, type Tile } from './SessionTile';
import type { Selection } from './useSelection';

/** From this width the days fit side by side. */
const COLUMNS_FROM = 1200;

interface WeekProps {
  monday: string;
  today: string;
  /** The section's path, such as `/classes`. */
  path: string;
  tiles: Tile[];
  hours: Hours | null | undefined;
  selection: Selection | undefined;
}

/** Marks a date that is closed or has hours of its own. */
function DayMark({ hours, date }: { hours: Hours; date: string }): ReactNode {
  const {
    spans: [span],
    exception,
  } = hoursOn(hours, date);
  if (span && !exception?.open) return null;
  const closed: Tone = exception?.closed ? 'bad' : 'neutral';
  return (
    <>
      <Pill label={span ? openSpanLabel(span) : 'Closed'} tone={span ? 'caution' : closed} />
      {!!exception?.note && (
        <Text variant="small" tone="secondary" numberOfLines={3}>
          {exception.note}
        </Text>
      )}
    </>
  );
}

export function Week({ monday, today, path, tiles, hours, selection }: WeekProps): ReactNode {
  const styles = useStyles();
  const columns = useWindowDimensions().width >= COLUMNS_FROM;
  const dates = Array.from({ length: 7 }, (_, day) => addDays(monday, day));
  const isPhone = useIsPhone();
  const isDesk = useIsDesk();
  const tilesOn = (date: string): Tile[] =>
    tiles.filter(({ session }) => inDublin(session.startsAt).date === date);
  return (
    <View style={[styles.week, columns && styles.across]}>
      {dates.map((date) => (
        <View
          key={date}
          role="group"
          aria-label={fullDayLabel(date)}
          style={[styles.day, columns && styles.column]}
        >
          <View style={[styles.head, date === today && styles.today]}>
            <Text
              variant="smallStrong"
              level={2}
              tone={date === today ? 'accent' : undefined}
              style={styles.date}
            >
              {date === today ? 'Today' : dayLabel(date)}
            </Text>
            {selection && (
              <RoundButton
                icon={ListChecks}
                label={`Select all on ${fullDayLabel(date)}`}
                onPress={() => selection.toggle(tilesOn(date).filter(({ coming }) => coming))}
              />
            )}
            {isDesk && !selection && (
              <RoundButton
                icon={Plus}
                label={`Add on ${fullDayLabel(date)}`}
                onPress={() => router.push(`${path}/new?date=${date}`)}
              />
            )}
          </View>
          {hours && <DayMark hours={hours} date={date} />}
          <View style={[styles.tiles, !columns && styles.wrapping]}>
            {tilesOn(date).map((tile) => (
              <SessionTile
                key={tile.session.id}
                {...tile}
                path={path}
                checkbox={
                  selection && {
                    checked: selection.has(tile),
                    toggle: () => selection.toggle([tile]),
                  }
                }
                style={!columns && (isPhone ? styles.halfTile : styles.tile)}
              />
            ))}
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = themed((palette) => ({
  week: { gap: space.sm },
  across: { flexDirection: 'row' },
  day: { gap: space.sm },
  column: { flex: 1 },
  head: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    paddingBottom: space.xs,
    borderBottomWidth: 2,
    borderColor: palette.border,
  },
  today: { borderColor: palette.accentFill },
  date: { flex: 1 },
  tiles: { gap: space.sm },
  wrapping: { flexDirection: 'row', flexWrap: 'wrap' },
  tile: { width: 184 },
  halfTile: { width: '48%' },
}));
