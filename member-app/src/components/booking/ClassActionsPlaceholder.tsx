import { Button, Callout } from '@fitness/ui';
import type { ReactNode } from 'react';
import { useBookingsQuery } from '@/hooks/bookings';

/** Stands in for a class's buttons until the member's bookings are known, as "Book" might be a lie. */
export function ClassActionsPlaceholder(): ReactNode {
  const { errorUpdateCount, isFetching, refetch } = useBookingsQuery();
  if (errorUpdateCount === 0) {
    return <Button busy disabled label="Checking your bookings" onPress={refetch} />;
  }
  return (
    <>
      <Callout tone="bad" title="Couldn’t check your bookings" />
      <Button kind="secondary" label="Try again" busy={isFetching} onPress={refetch} />
    </>
  );
}
