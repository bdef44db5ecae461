import type { ClassSession } from '@fitness/contract';
import { openingReminderAt } from '@fitness/rules';
import { momentLabel } from '@fitness/time';
import { Button, Callout, useTapGuard } from '@fitness/ui';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { useOpeningReminderMutation, useOpeningRemindersQuery } from '@/hooks/opening-reminders';
import { usePushPermission } from '@/hooks/push';
import { openSignIn } from '@/lib/navigation';
import { useSignedIn } from '@/stores/token';

/** For a class that is not open yet: asks for a push five minutes before it opens. */
export function OpeningReminder({ session }: { session: ClassSession }): ReactNode {
  const signedIn = useSignedIn();
  const isSet = useOpeningRemindersQuery().data?.sessionIds.includes(session.id);
  const { mutate, isPending, offline } = useOpeningReminderMutation(session.id);
  const permission = usePushPermission();
  const state = { busy: useTapGuard(isPending), disabled: offline };

  if (!isSet) {
    const ask = (): void => {
      permission.request();
      mutate(true);
    };
    return (
      <Button icon={BellRing} label="Remind me" {...state} onPress={signedIn ? ask : openSignIn} />
    );
  }
  const silent = permission.allowed === false;
  return (
    <Callout
      announce
      tone={silent ? 'caution' : 'good'}
      icon={silent ? BellOff : BellRing}
      title={`Reminder set for ${momentLabel(openingReminderAt(session))}`}
      detail={silent ? 'Notifications are off here, so it won’t reach this device.' : undefined}
    >
      <Button
        compact
        kind="secondary"
        label="Cancel reminder"
        {...state}
        onPress={() => mutate(false)}
      />
    </Callout>
  );
}
