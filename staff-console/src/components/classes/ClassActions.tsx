import { useNow } from '@fitness/client/react';
import type { ClassSession } from '@fitness/contract';
import { hasEnded } from '@fitness/rules';
import { Button } from '@fitness/ui';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { SeriesActions } from '@/components/timetable/SeriesActions';
import { CLASSES } from '@/hooks/sessions';
import { CancelClass } from './CancelClass';

interface ClassActionsProps {
  session: ClassSession;
  name: string;
  /** Nobody has ever booked it. */
  deletable: boolean;
}

/** The desk's buttons on a class's page. */
export function ClassActions({ session, name, deletable }: ClassActionsProps): ReactNode {
  const now = useNow();
  const [cancelling, setCancelling] = useState(false);
  const scheduled = session.status === 'scheduled';
  const open = (page: string): void => router.push(`/classes/${session.id}/${page}`);
  return (
    <>
      {scheduled && (
        <Button label="Edit or move" kind="secondary" compact onPress={() => open('edit')} />
      )}
      <Button label="Duplicate" kind="secondary" compact onPress={() => open('duplicate')} />
      <SeriesActions kind={CLASSES} session={session} name={name} deletable={deletable} />
      {scheduled && !hasEnded(session, now) && (
        <Button label="Cancel class" kind="danger" compact onPress={() => setCancelling(true)} />
      )}
      {cancelling && (
        <CancelClass session={session} name={name} onClose={() => setCancelling(false)} />
      )}
    </>
  );
}
