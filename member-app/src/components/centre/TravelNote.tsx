import type { Centre, GettingHereMode } from '@fitness/contract';
import { Icon, radius, space, Text, themed, usePalette } from '@fitness/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TRAVEL_LABELS } from './travel-modes';

export function noteFor({ gettingHere }: Centre, mode: GettingHereMode): string {
  return gettingHere
    .filter((note) => note.mode === mode)
    .map(({ text }) => text)
    .join('\n');
}

/** What staff wrote about the entrance or step-free access, if anything. */
export function TravelNote({ centre, mode }: { centre: Centre; mode: GettingHereMode }): ReactNode {
  const styles = useStyles();
  const { neutral } = usePalette();
  const note = noteFor(centre, mode);
  if (!note) return null;
  return (
    <View style={styles.note}>
      <View style={styles.badge}>
        <Icon glyph={TRAVEL_LABELS[mode].icon} size={18} color={neutral.text} />
      </View>
      <View style={styles.text}>
        <Text variant="strong" level={2}>
          {TRAVEL_LABELS[mode].label}
        </Text>
        <Text selectable tone="secondary">
          {note}
        </Text>
      </View>
    </View>
  );
}

const useStyles = themed((palette) => ({
  note: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md, paddingBottom: space.xs },
  badge: { padding: 9, borderRadius: radius.pill, backgroundColor: palette.neutral.tint },
  text: { flex: 1 },
}));
