import type { ClassSession, SeriesScope } from '@fitness/contract';
import { ConfirmSheet, Text, toast } from '@fitness/ui';
import { type ReactNode, useState } from 'react';
import { CancelReasonField, FailureCallout } from '@/components/timetable/dialog-parts';
import { ScopeChoice } from '@/components/timetable/ScopeChoice';
import { useCancelClassMutation, useClassReachQuery } from '@/hooks/classes';
import { formatSlot } from '@/lib/format';
import { EditImpact } from './EditImpact';

interface CancelClassProps {
  session: ClassSession;
  name: string;
  onClose: () => void;
}

export function CancelClass({ session, name, onClose }: CancelClassProps): ReactNode {
  const [scope, setScope] = useState<SeriesScope>('one');
  const [cancelReason, setCancelReason] = useState('');
  const reach = useClassReachQuery(session.id, { scope });
  const cancel = useCancelClassMutation(session, {
    onSuccess: (_, cancelled) => {
      toast.success(cancelled.scope === 'one' ? 'Class cancelled' : 'Classes cancelled');
      onClose();
    },
    onError: () => {},
  });
  return (
    <ConfirmSheet
      destructive
      title="Cancel this class?"
      confirmLabel="Cancel class"
      keepLabel="Keep class"
      busy={cancel.isPending}
      disabled={!reach.data}
      onConfirm={() => cancel.mutate({ scope, cancelReason })}
      onClose={onClose}
    >
      <FailureCallout error={cancel.error} />
      <Text variant="strong">
        {name}, {formatSlot(session)}
      </Text>
      <Text>Every booking and waitlist place is cancelled too. This cannot be undone.</Text>
      <ScopeChoice session={session} value={scope} onChange={setScope} />
      <CancelReasonField value={cancelReason} onChange={setCancelReason} />
      <EditImpact query={reach} verb="cancels" />
    </ConfirmSheet>
  );
}
