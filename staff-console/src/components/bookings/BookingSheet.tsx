import { useNow } from '@fitness/client/react';
import { hasEnded, isLive } from '@fitness/rules';
import { Button, Sheet, Text } from '@fitness/ui';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { ClassPickerSheet } from './ClassPickerSheet';
import { ConfirmBooking } from './ConfirmBooking';
import { ConfirmCancelBooking, ConfirmMoveBooking, type MemberBooking } from './GiveUpBooking';
import { classLabel, nameOf } from './labels';

/** The desk may move or cancel a booking until its class ends. */
export function isChangeable(
  { booking, session }: Pick<MemberBooking, 'booking' | 'session'>,
  now: number,
): boolean {
  return isLive(booking) && !booking.released && !hasEnded(session, now);
}

interface BookingSheetProps extends MemberBooking {
  /** The page, of the member or of the class, that the sheet was not opened from. */
  link: { label: string; href: string };
  /** Offered for a no-show in a full class. */
  onGiveAway?: () => void;
  onClose: () => void;
}

/** What the desk can do with one booking. */
export function BookingSheet({ link, onGiveAway, onClose, ...held }: BookingSheetProps): ReactNode {
  const [step, setStep] = useState<'admit' | 'move' | 'cancel'>();
  const changeable = isChangeable(held, useNow());
  const waiting = held.booking.status === 'waitlisted';
  const stepProps = { ...held, onBack: () => setStep(undefined), onDone: onClose };

  if (step === 'admit') return <ConfirmBooking {...stepProps} />;
  if (step === 'cancel') return <ConfirmCancelBooking {...stepProps} />;
  if (step === 'move') {
    return (
      <ClassPickerSheet
        title="Move to which class?"
        insteadOf={held.session}
        onClose={stepProps.onBack}
      >
        {(to, onBack) => <ConfirmMoveBooking {...stepProps} to={to} onBack={onBack} />}
      </ClassPickerSheet>
    );
  }
  const actions = (
    <>
      {changeable && (
        <>
          {onGiveAway && <Button label="Give the space away" onPress={onGiveAway} />}
          {waiting && <Button label="Admit to the class" onPress={() => setStep('admit')} />}
          <Button label="Move to another class" kind="secondary" onPress={() => setStep('move')} />
          <Button
            label={waiting ? 'Take off waitlist' : 'Cancel booking'}
            kind="danger"
            onPress={() => setStep('cancel')}
          />
        </>
      )}
      <Button label={link.label} kind="quiet" onPress={() => router.push(link.href)} />
    </>
  );
  return (
    <Sheet title={nameOf(held.member)} footer={actions} onClose={onClose}>
      <Text>{classLabel(held)}</Text>
    </Sheet>
  );
}
