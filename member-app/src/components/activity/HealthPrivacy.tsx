import { Section, Text } from '@fitness/ui';
import type { ReactNode } from 'react';
import { PrivacyLink } from '@/components/centre/PrivacyLink';

/** Health Connect requires an app to say this, to visitors too. */
export function HealthPrivacy(): ReactNode {
  return (
    <Section title="Your health data">
      <Text variant="small" tone="secondary">
        The app reads your workouts to count your active minutes. It writes nothing to your health
        store, and the workouts stay on this phone. Only weekly totals go to the centre, and only
        while you choose to share them. Signing out disconnects. Deleting your account deletes the
        totals.
      </Text>
      <PrivacyLink />
    </Section>
  );
}
