import { Pill, type PillProps } from '@fitness/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';

/** A pill that is centred in its row. On its own it keeps to the top. */
export function RowPill(props: PillProps): ReactNode {
  return (
    <View>
      <Pill {...props} />
    </View>
  );
}
