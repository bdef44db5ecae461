import { type ClassAction, clashesWith, classChoices, heldOn, type Member } from '@fitness/rules';
import { Button, type ButtonKind, Callout, ConfirmSheet, space, Text } from '@fitness/ui';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { clashLabel } from '@/components/classes/labels';
import { useBookingMutation, useBookingsQuery } from '@/hooks/bookings';
import type { ClassDetails } from '@/hooks/classes';
import { useWaitlistPushPrompt } from '@/hooks/push';
import { openSignIn } from '@/lib/navigation';
import { useSignedIn } from '@/stores/token';
import { BookingFailure } from './BookingFailure';
import { ConfirmCancel } from './ConfirmCancel';
import { classAdvice } from './class-advice';

type Question = Exclude<ClassAction, 'change' | 'join'>;

const KINDS: Partial<Record<ClassAction, ButtonKind>> = {
  cancel: 'danger',
  leave: 'danger',
  change: 'secondary',
};

interface ClassActionsProps extends ClassDetails {
  member: Member;
  now: number;
  /** The class is being shown from the cache, because the server did not respond. */
  stale: boolean;
}

/** The bar under a class: where the member stands, and the buttons that the rules allow. */
export function ClassActions(props: ClassActionsProps): ReactNode {
  const { session, classType, member, now } = props;
  const signedIn = useSignedIn();
  const mutation = useBookingMutation();
  const [question, setQuestion] = useState<Question>();
  const classTypes = useBookingsQuery().data?.classTypes ?? [];

  const held = heldOn(member.bookings, session.id);
  useWaitlistPushPrompt(held?.status === 'waitlisted');
  const choices = classChoices(session, member, now);
  const clash = clashLabel(clashesWith(session, member.bookings), classTypes);
  const justMissed = mutation.variables?.action === 'book' || mutation.variables?.action === 'take';
  const advice = classAdvice({ ...choices, session, held, clash, justMissed, now });
  const offline = mutation.offline || props.stale;

  const closeQuestion = (): void => setQuestion(undefined);
  const ask = (action: 'book' | 'wait' | 'take'): void => {
    closeQuestion();
    mutation.mutate({ action, sessionId: session.id });
  };
  const press = (action: ClassAction): void => {
    if (!signedIn) openSignIn();
    else if (action === 'join') router.push({ pathname: '/memberships', params: thenHere });
    else if (action === 'change') router.push(`/change/${held?.id}`);
    else if (action === 'cancel' || action === 'leave' || clash) setQuestion(action);
    else ask(action);
  };
  // biome-ignore lint/suspicious/noThenProperty: the name of a query parameter
  const thenHere = { then: `/class/${session.id}` };

  return (
    <>
      {mutation.error && mutation.variables ? (
        <BookingFailure error={mutation.error} request={mutation.variables} />
      ) : (
        advice && <Callout {...advice} />
      )}
      <View style={styles.buttons}>
        {choices.buttons.map(({ action, label }) => {
          const busy = mutation.isPending && mutation.variables?.action === action;
          return (
            <Button
              key={label}
              label={label}
              kind={action && KINDS[action]}
              busy={busy}
              disabled={!busy && (!action || offline || mutation.isPending)}
              onPress={() => action && press(action)}
              style={styles.button}
            />
          );
        })}
      </View>
      {offline && !mutation.error && (
        <Text variant="small" tone="secondary" style={styles.centred}>
          Reconnect to book, change or cancel.
        </Text>
      )}
      {held && (question === 'cancel' || question === 'leave') && (
        <ConfirmCancel
          action={question}
          booking={held}
          session={session}
          name={classType.name}
          now={now}
          mutation={mutation}
          onClose={closeQuestion}
        />
      )}
      {question && question !== 'cancel' && question !== 'leave' && (
        <ConfirmSheet
          title="These classes clash"
          confirmLabel={question === 'wait' ? 'Join anyway' : 'Book anyway'}
          keepLabel="Not now"
          disabled={offline}
          onConfirm={() => ask(question)}
          onClose={closeQuestion}
        >
          <Text>{`You are booked into ${clash}, which overlaps ${classType.name}. That booking stays unless you cancel it.`}</Text>
        </ConfirmSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1, flexShrink: 1 },
  centred: { textAlign: 'center' },
});
