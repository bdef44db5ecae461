import { space } from '@fitness/ui';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

/** Buttons side by side, wrapping where there is no room. */
export function Actions(props: ViewProps): ReactNode {
  return <View {...props} style={styles.row} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    flexShrink: 1,
  },
});
