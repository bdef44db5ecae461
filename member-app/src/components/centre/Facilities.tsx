import { Icon, Section, space, Text, usePalette } from '@fitness/ui';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export function Facilities({ facilities }: { facilities: string[] }): ReactNode {
  const { good } = usePalette();
  if (facilities.length === 0) return null;
  return (
    <Section title="Facilities">
      <View role="list" style={styles.list}>
        {[...new Set(facilities)].map((facility) => (
          <View key={facility} role="listitem" style={styles.item}>
            <Icon glyph={Check} size={18} color={good.text} />
            <Text style={styles.name}>{facility}</Text>
          </View>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
  item: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  name: { flex: 1, minWidth: 0 },
});
