import { errorMessage } from '@fitness/client/react';
import type { ClassSession, SeriesScope } from '@fitness/contract';
import { Callout, ConfirmSheet, Text, toast } from '@fitness/ui';
import { type ReactNode, useState } from 'react';
import { ScopeChoice } from '@/components/timetable/ScopeChoice';
import { useCancelClassMutation, useClassReachQuery } from '@/hooks/classes';
import { formatSlot } from '@/lib/format';
import { AffectedMembers } from './AffectedMembers';

interface CancelClassProps {
  session: ClassSession;
  name: string;
  onClose: () => void;
}

export function CancelClass({ session, name, onClose }: CancelClassProps): ReactNode {
  const [scope, setScope] = useState<SeriesScope>('one');
  const [failure, setFailure] = useState<string>();
  const reach = useClassReachQuery(session.id, scope);
  const cancel = useCancelClassMutation(session, {
    onSuccess: (_, cancelled) => {
      toast.success(cancelled === 'one' ? 'Class cancelled' : 'Classes cancelled');
      onClose();
    },
    onError: (error) => setFailure(errorMessage(error)),
  });
  return (
    <ConfirmSheet
      destructive
      title="Cancel this class?"
      confirmLabel="Cancel class"
      keepLabel="Keep class"
      busy={cancel.isPending}
      disabled={!reach.data}
      onConfirm={() => cancel.mutate(scope)}
      onClose={onClose}
    >
      <Text variant="strong">
        {name}, {formatSlot(session)}
      </Text>
      <Text>Every booking and waitlist place is cancelled too. This cannot be undone.</Text>
      <ScopeChoice session={session} value={scope} onChange={setScope} />
      <AffectedMembers query={reach} verb="cancels" notifies />
      {failure && <Callout tone="bad" title={failure} />}
    </ConfirmSheet>
  );
}
