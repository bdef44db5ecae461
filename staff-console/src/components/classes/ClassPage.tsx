import { QueryBoundary, useNow } from '@fitness/client/react';
import type { ClassSession, ClassType } from '@fitness/contract';
import { hasEnded } from '@fitness/rules';
import { Button, Callout, Text } from '@fitness/ui';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Register } from '@/components/register/Register';
import { Actions } from '@/components/shell/Actions';
import { Page } from '@/components/shell/Page';
import { ClosedTimeWarning } from '@/components/timetable/ClosedTimeWarning';
import { weekOf } from '@/components/timetable/scheduling';
import { useRosterQuery } from '@/hooks/roster';
import { formatSlot, joinDetails } from '@/lib/format';
import { useIsPhone } from '@/lib/layout';
import { useIsDesk } from '@/stores/session';
import { ClassActions } from './ClassActions';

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
  const scheduled = session.status === 'scheduled';
  const actions = (
    <>
      <Button
        label="Back to the week"
        kind="quiet"
        compact
        onPress={() => router.push(weekOf('/classes', session.startsAt))}
      />
      {isDesk && (
        <ClassActions
          session={session}
          name={classType.name}
          deletable={roster.data?.bookings.length === 0}
        />
      )}
    </>
  );
  return (
    <Page narrow label={formatSlot(session)} title={classType.name} actions={!isPhone && actions}>
      <Text tone="secondary">
        {joinDetails(session.room, session.instructorName, session.seriesId && 'Weekly')}
      </Text>
      {scheduled && !hasEnded(session, now) && <ClosedTimeWarning startsAt={session.startsAt} />}
      {!scheduled && (
        <Callout
          tone="bad"
          title="This class was cancelled"
          detail={joinDetails(session.cancelReason, 'Its bookings were cancelled with it.')}
        />
      )}
      <QueryBoundary query={roster}>
        {(register) => <Register {...register} className={classType.name} />}
      </QueryBoundary>
      {isPhone && <Actions>{actions}</Actions>}
    </Page>
  );
}
