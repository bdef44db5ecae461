import { spacesLeft } from '@fitness/rules';
import { Button, Sheet, Text } from '@fitness/ui';
import type { ReactNode } from 'react';
import { bookingLabel } from '@/components/classes/labels';
import { submitBooking } from '@/hooks/booking-mutation';
import type { BookingRequest } from '@/lib/booking-request';
import type { Situation } from './situation';

interface UndoMoveProps {
  situation: Situation;
  offline: boolean;
  onClose: () => void;
}

/** Ends a swap's link, from either of its bookings. The waitlist place can stay or go. */
export function UndoMove({ situation, offline, onClose }: UndoMoveProps): ReactNode {
  const { link, classTypes } = situation;
  if (!link?.booking) {
    return (
      <Sheet title="There is no move to undo" onClose={onClose}>
        <Text>Your bookings changed while this was open.</Text>
      </Sheet>
    );
  }
  const { entry, booking } = link;
  const { sessionId } = entry;
  const wanted = bookingLabel(entry, classTypes);
  const submit = (request: BookingRequest): void => {
    onClose();
    submitBooking(request, wanted);
  };
  // With a space free, asking to stay on the waitlist would book it.
  const canStay = spacesLeft(entry.session) <= 0;
  return (
    <Sheet
      title="Undo this move?"
      onClose={onClose}
      footer={
        <>
          <Button
            label="Undo and leave the waitlist"
            disabled={offline}
            onPress={() => submit({ action: 'leave', sessionId, bookingId: entry.id })}
          />
          {canStay && (
            <Button
              kind="secondary"
              label="Undo and keep waiting"
              disabled={offline}
              onPress={() => submit({ action: 'unlink', sessionId })}
            />
          )}
        </>
      }
    >
      <Text variant="strong">{`You keep ${bookingLabel(booking, classTypes)}.`}</Text>
      <Text tone="secondary">
        {`You are number ${entry.waitlistPosition} on the waitlist for ${wanted}.`}
        {canStay && ' If you keep waiting, a space there would be an extra booking.'}
      </Text>
    </Sheet>
  );
}
