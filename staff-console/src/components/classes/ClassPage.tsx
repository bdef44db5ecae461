import { QueryBoundary, useNow } from '@fitness/client/react';
import type { ClassSession, ClassType } from '@fitness/contract';
import { endOf } from '@fitness/rules';
import { Button, Callout, Text } from '@fitness/ui';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Register } from '@/components/register/Register';
import { Actions } from '@/components/shell/Actions';
import { Page } from '@/components/shell/Page';
import { weekOf } from '@/components/timetable/scheduling';
import { useRosterQuery } from '@/hooks/roster';
import { formatSlot, joinDetails } from '@/lib/format';
import { useIsPhone } from '@/lib/layout';
import { useIsDesk } from '@/stores/session';
import { CancelClass } from './CancelClass';

export function ClassPage({
  session,
  classType,
}: {
  session: ClassSession;
  classType: ClassType;
}): ReactNode {
  const now = useNow();
  const isDesk = useIsDesk();
  // On a phone the register comes first.
  const isPhone = useIsPhone();
  const roster = useRosterQuery(session.id);
  const [cancelling, setCancelling] = useState(false);
  const scheduled = session.status === 'scheduled';
  const actions = (
    <>
      <Button
        label="Back to the week"
        kind="quiet"
        compact
        onPress={() => router.push(weekOf('/classes', session.startsAt))}
      />
      {isDesk && scheduled && (
        <Button
          label="Edit or move"
          kind="secondary"
          compact
          onPress={() => router.push(`/classes/${session.id}/edit`)}
        />
      )}
      {isDesk && scheduled && now < endOf(session) && (
        <Button label="Cancel class" kind="danger" compact onPress={() => setCancelling(true)} />
      )}
    </>
  );
  return (
    <Page narrow label={formatSlot(session)} title={classType.name} actions={!isPhone && actions}>
      <Text tone="secondary">
        {joinDetails(session.room, session.instructorName, session.seriesId && 'Weekly')}
      </Text>
      {!scheduled && (
        <Callout
          tone="bad"
          title="This class was cancelled"
          detail="Its bookings were cancelled with it."
        />
      )}
      <QueryBoundary query={roster}>
        {(register) => <Register {...register} className={classType.name} />}
      </QueryBoundary>
      {isPhone && <Actions>{actions}</Actions>}
      {cancelling && (
        <CancelClass session={session} name={classType.name} onClose={() => setCancelling(false)} />
      )}
    </Page>
  );
}
