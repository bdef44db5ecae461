import { Icon, type IconComponent, space, Text, type Tone, usePalette } from '@fitness/ui';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface BulletListProps {
  items: readonly string[];
  icon: IconComponent;
  tone: Tone;
}

/** A list, with the same mark before each line. */
export function BulletList({ items, icon, tone }: BulletListProps): ReactNode {
  const { text } = usePalette()[tone];
  return (
    <View role="list" style={styles.list}>
      {[...new Set(items)].map((item) => (
        <View key={item} role="listitem" style={styles.item}>
          <View style={styles.mark}>
            <Icon glyph={icon} size={17} color={text} />
          </View>
          <Text style={styles.text}>{item}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
  item: { flexDirection: 'row', gap: space.md },
  mark: { paddingTop: space.xs },
  text: { flex: 1 },
});
