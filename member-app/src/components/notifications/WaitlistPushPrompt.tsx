import { ConfirmSheet, Sheet, Text } from '@fitness/ui';
import type { ReactNode } from 'react';
import { InstallSteps } from '@/components/account/InstallSteps';
import { useIsWaiting } from '@/hooks/bookings';
import { useWaitlistPushPrompt } from '@/hooks/push';

const TITLE = 'Hear when you get a space';

/** A phone shows its own prompt. A browser prompts only after a tap, so it is offered this first. */
export function WaitlistPushPrompt(): ReactNode {
  const { step, allow, close } = useWaitlistPushPrompt(useIsWaiting());
  if (step === 'install') {
    return (
      <Sheet title={TITLE} onClose={close}>
        <InstallSteps />
      </Sheet>
    );
  }
  return (
    step === 'tap' && (
      <ConfirmSheet
        title={TITLE}
        confirmLabel="Turn on notifications"
        keepLabel="Not now"
        onConfirm={allow}
        onClose={close}
      >
        <Text tone="secondary">
          You are on a waitlist. A notification tells you if you get a space, even when the app is
          closed.
        </Text>
      </ConfirmSheet>
    )
  );
}
