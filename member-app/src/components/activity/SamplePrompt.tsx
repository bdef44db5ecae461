import { ConfirmSheet, Text } from '@fitness/ui';
import type { ReactNode } from 'react';
import { useSamplePrompt } from '@/device/health-fake';

export function SamplePrompt(): ReactNode {
  const { answer } = useSamplePrompt();
  return (
    answer && (
      <ConfirmSheet
        title="Allow access to workouts?"
        confirmLabel="Allow"
        keepLabel="Don’t allow"
        onConfirm={() => answer(true)}
        onClose={() => answer(false)}
      >
        <Text tone="secondary">
          At a real centre, your phone asks this. The sample centre reads made-up workouts.
        </Text>
      </ConfirmSheet>
    )
  );
}
