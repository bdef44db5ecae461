import { type ClassAction, swapCandidates } from '@fitness/rules';
import { Button, type ButtonKind, ConfirmSheet, space, Text, useTapGuard } from '@fitness/ui';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { subjectLabel } from '@/components/classes/labels';
import { submitBooking, useBookingOffline } from '@/hooks/booking-mutation';
import { openMemberships, openSignIn } from '@/lib/navigation';
import { useSignedIn } from '@/stores/token';
import { ConfirmCancel } from './ConfirmCancel';
import { ConfirmMove } from './ConfirmMove';
import { clashOf } from './class-advice';
import type { Situation } from './situation';
import { UndoMove } from './UndoMove';

const SECONDARY: ClassAction[] = ['cancel', 'leave', 'change', 'link', 'unlink'];

interface ActionSheetProps {
  /** Fixed when the sheet opens, so that a promotion meanwhile cannot turn Leave into Cancel. */
  action: ClassAction;
  situation: Situation;
  offline: boolean;
  onClose: () => void;
}

function ActionSheet({ action, ...sheet }: ActionSheetProps): ReactNode {
  const { situation, offline, onClose } = sheet;
  const { session, name, member, held, now } = situation;
  switch (action) {
    case 'cancel':
    case 'leave':
      return held && <ConfirmCancel {...sheet} action={action} booking={held} />;
    case 'unlink':
      return <UndoMove {...sheet} />;
    case 'swap':
    case 'link': {
      const from = swapCandidates(session, member, now);
      return (
        <ConfirmMove {...{ action, from, name, member, now, offline, onClose }} to={session} />
      );
    }
    case 'book':
    case 'wait':
    case 'take':
      return (
        <ConfirmSheet
          title="These classes clash"
          confirmLabel={action === 'wait' ? 'Join anyway' : 'Book anyway'}
          keepLabel="Not now"
          disabled={offline}
          onConfirm={() => {
            onClose();
            submitBooking({ action, sessionId: session.id }, subjectLabel(name, session));
          }}
          onClose={onClose}
        >
          <Text>{`You are booked into ${clashOf(situation)}, which overlaps ${name}. That booking stays unless you cancel it.`}</Text>
        </ConfirmSheet>
      );
  }
}

interface BookingButtonsProps {
  situation: Situation;
  /** In a list: names the class to a screen reader, and makes the buttons compact. */
  about?: string;
  /** The class is being shown from the cache, because the server did not respond. */
  stale?: boolean;
}

/** The buttons that the rules allow for a class, and the sheets that they open. */
export function BookingButtons({ situation, about, stale }: BookingButtonsProps): ReactNode {
  const { session, name, held, write, buttons } = situation;
  const signedIn = useSignedIn();
  const offline = useBookingOffline() || !!stale;
  const sending = write?.status === 'sending';
  const guarded = useTapGuard(sending);
  const [sheet, setSheet] = useState<ClassAction>();
  // Its subject has gone, so it must not open again by itself if the member rebooks.
  if (!held && (sheet === 'cancel' || sheet === 'leave' || sheet === 'unlink')) setSheet(undefined);

  const press = (action: ClassAction): void => {
    const asksForSpace = action === 'book' || action === 'wait' || action === 'take';
    if (!signedIn) openSignIn();
    else if (action === 'change') router.push(`/change/${held?.id}`);
    else if (action === 'join' || action === 'pay') {
      openMemberships(`/class/${session.id}`);
    } else if (asksForSpace && !clashOf(situation)) {
      submitBooking({ action, sessionId: session.id }, subjectLabel(name, session));
    } else setSheet(action);
  };

  return (
    <>
      <View style={[styles.buttons, guarded && styles.guarded]}>
        {buttons.map(({ action, label }) => {
          const busy = sending && write.request.action === action;
          const kind: ButtonKind = action && SECONDARY.includes(action) ? 'secondary' : 'primary';
          const ownRow = action === 'link' || action === 'unlink';
          return (
            <Button
              key={label}
              label={label}
              aria-label={about && `${label}: ${about}`}
              kind={kind}
              compact={!!about || ownRow}
              busy={busy}
              disabled={!busy && (!action || offline || sending)}
              onPress={() => action && press(action)}
              style={[styles.button, ownRow && styles.ownRow]}
            />
          );
        })}
      </View>
      {offline && !about && (
        <Text variant="small" tone="secondary" style={styles.centred}>
          Reconnect to book, change or cancel.
        </Text>
      )}
      {sheet && (
        <ActionSheet
          action={sheet}
          situation={situation}
          offline={offline}
          onClose={() => setSheet(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  guarded: { pointerEvents: 'none' },
  button: { flexGrow: 1, flexShrink: 1 },
  ownRow: { width: '100%' },
  centred: { textAlign: 'center' },
});
