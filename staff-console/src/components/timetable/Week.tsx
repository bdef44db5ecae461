import { addDays, dayLabel, fullDayLabel, inDublin } from '@fitness/time';
import { RoundButton, space, Text, themed } from '@fitness/ui';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { SessionTile, type Tile } from './SessionTile';

/** From this width the days fit side by side. */
const COLUMNS_FROM = 1200;

interface WeekProps {
  monday: string;
  today: string;
  /** The section's path, such as `/classes`. */
  path: string;
  tiles: Tile[];
}

export function Week({ monday, today, path, tiles }: WeekProps): ReactNode {
  const styles = useStyles();
  const columns = useWindowDimensions().width >= COLUMNS_FROM;
  const dates = Array.from({ length: 7 }, (_, day) => addDays(monday, day));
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
            <RoundButton
              icon={Plus}
              label={`Add on ${fullDayLabel(date)}`}
              onPress={() => router.push(`${path}/new?date=${date}`)}
            />
          </View>
          <View style={[styles.tiles, !columns && styles.wrapping]}>
            {tiles
              .filter(({ session }) => inDublin(session.startsAt).date === date)
              .map((tile) => (
                <SessionTile
                  key={tile.session.id}
                  {...tile}
                  path={path}
                  style={!columns && styles.tile}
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
}));
