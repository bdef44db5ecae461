import { type Centre, gettingHereMode } from '@fitness/contract';
import { Icon, radius, Section, space, Text, themed, usePalette } from '@fitness/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TRAVEL_LABELS } from './travel-modes';

/** The staff's notes, under one heading for each way of arriving. */
export function GettingHere({ notes }: { notes: Centre['gettingHere'] }): ReactNode {
  const styles = useStyles();
  const { neutral } = usePalette();
  if (notes.length === 0) return null;
  return (
    <Section title="Getting here">
      {gettingHereMode.options.map((mode) => {
        const texts = notes.filter((note) => note.mode === mode).map(({ text }) => text);
        return (
          texts.length > 0 && (
            <View key={mode} style={styles.note}>
              <View style={styles.badge}>
                <Icon glyph={TRAVEL_LABELS[mode].icon} size={18} color={neutral.text} />
              </View>
              <View style={styles.text}>
                <Text variant="strong" level={3}>
                  {TRAVEL_LABELS[mode].label}
                </Text>
                <Text selectable tone="secondary">
                  {texts.join('\n')}
                </Text>
              </View>
            </View>
          )
        );
      })}
    </Section>
  );
}

const useStyles = themed((palette) => ({
  note: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md, paddingBottom: space.xs },
  badge: { padding: 9, borderRadius: radius.pill, backgroundColor: palette.neutral.tint },
  text: { flex: 1 },
}));
