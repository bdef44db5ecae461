import { space } from '@fitness/ui';
import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsPhone } from '@/lib/layout';

/** Fields two to a line, or one on a phone. */
export function FieldGrid({ children }: { children: ReactNode }): ReactNode {
  const width = useIsPhone() ? '100%' : '50%';
  return (
    <View style={styles.grid}>
      {Children.map(
        children,
        (child) => child && <View style={[styles.cell, { width }]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.sm },
  cell: { padding: space.sm, gap: space.sm },
});
