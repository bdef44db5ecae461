import { Button, Notice } from '@fitness/ui';
import type { ReactNode } from 'react';
import { useOwnBookings } from '@/hooks/useMember';

/** Stands in for a class's buttons until the member's bookings are known, as "Book" might be a lie. */
export function UnknownStanding(): ReactNode {
  const { errorUpdateCount, isFetching, refetch } = useOwnBookings();
  if (errorUpdateCount === 0) {
    return <Button busy disabled label="Checking your bookings" onPress={refetch} />;
  }
  return (
    <>
      <Notice tone="bad" title="Couldn’t check your bookings" />
      <Button kind="secondary" label="Try again" busy={isFetching} onPress={refetch} />
    </>
  );
}
