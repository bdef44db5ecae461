import { Pill } from '@fitness/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useConfig } from '@/hooks/useConfig';

/** So that nobody takes the demo for their own centre. */
export function SampleMark(): ReactNode {
  return (
    useConfig().data?.demo && (
      <View>
        <Pill label="Sample centre" tone="caution" />
      </View>
    )
  );
}
