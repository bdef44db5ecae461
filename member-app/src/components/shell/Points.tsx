import { Icon, type IconComponent, space, Text, type Tone, usePalette } from '@fitness/ui';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface PointsProps {
  points: readonly string[];
  icon: IconComponent;
  tone: Tone;
}

/** A list, with the same mark before each line. */
export function Points({ points, icon, tone }: PointsProps): ReactNode {
  const { text } = usePalette()[tone];
  return (
    <View role="list" style={styles.list}>
      {[...new Set(points)].map((point) => (
        <View key={point} role="listitem" style={styles.point}>
          <View style={styles.mark}>
            <Icon glyph={icon} size={17} color={text} />
          </View>
          <Text style={styles.words}>{point}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
  point: { flexDirection: 'row', gap: space.md },
  mark: { paddingTop: space.xs },
  words: { flex: 1 },
});
