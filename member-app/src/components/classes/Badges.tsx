import { Pill, type PillProps, space } from '@fitness/ui';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export function Badges({ badges }: { badges: PillProps[] }): ReactNode {
  return (
    <View style={styles.row}>
      {badges.map((badge) => (
        <Pill key={badge.label} {...badge} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs + 2, flexShrink: 1 },
});
