import { Button, Callout, type CalloutProps, space } from '@fitness/ui';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { openToRetry } from '@/hooks/booking-mutation';
import { problemOf } from '@/lib/booking-messages';
import { type BookingWrite, removeWrites, useBookingWrites } from '@/stores/booking-writes';

/** What went wrong with a write. `linked` adds the way to its class, for a screen about others. */
function BookingProblem({ write, linked }: { write: BookingWrite; linked?: boolean }): ReactNode {
  const problem = problemOf(write);
  const dismissable = write.status === 'failed' && !write.inView;
  const actions = (linked || dismissable) && (
    <View style={styles.actions}>
      {linked && (
        <Button compact kind="secondary" label="See the class" onPress={() => openToRetry(write)} />
      )}
      {dismissable && (
        <Button
          compact
          kind="secondary"
          label="Dismiss"
          onPress={() => removeWrites(({ id }) => id === write.id)}
        />
      )}
    </View>
  );
  // One that was sent from another screen has been announced by a toast.
  return (
    problem && (
      <Callout {...problem} announce={write.inView}>
        {actions}
      </Callout>
    )
  );
}

/** A class's one callout: what went wrong with its last write, or else the advice. */
export function BookingStatus(props: { write?: BookingWrite; advice?: CalloutProps }): ReactNode {
  const { write, advice } = props;
  if (write && problemOf(write)) return <BookingProblem write={write} />;
  return advice && <Callout {...advice} />;
}

/** Every write that failed or is in doubt, but for the classes that show their own. */
export function BookingProblems({ except = [] }: { except?: string[] }): ReactNode {
  return useBookingWrites()
    .writes.filter(({ request }) => !except.includes(request.sessionId))
    .map((write) => <BookingProblem key={write.id} write={write} linked />);
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
