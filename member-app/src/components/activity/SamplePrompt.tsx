import { ConfirmSheet, Text } from '@fitness/ui';
import type { ReactNode } from 'react';
import { useSamplePrompt } from '@/device/health-fake';

export function SamplePrompt(): ReactNode {
  const { resolve } = useSamplePrompt();
  return (
    resolve && (
      <ConfirmSheet
        title="Allow access to workouts?"
        confirmLabel="Allow"
        keepLabel="Don’t allow"
        onConfirm={() => resolve(true)}
        onClose={() => resolve(false)}
      >
        <Text tone="secondary">
          At a real centre, your phone asks this. The sample centre reads made-up workouts.
        </Text>
      </ConfirmSheet>
    )
  );
}
