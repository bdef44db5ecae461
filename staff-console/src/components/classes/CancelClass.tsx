import { errorMessage } from '@fitness/client/react';
import { type ClassSession, editClass, getClassReach } from '@fitness/contract';
import { ConfirmSheet, Notice, Text, toast } from '@fitness/ui';
import { type ReactNode, useState } from 'react';
import { ScopeChoice } from '@/components/timetable/ScopeChoice';
import type { Scope } from '@/hooks/useEditor';
import { useStaffRead } from '@/hooks/useStaffRead';
import { useStaffWrite } from '@/hooks/useStaffWrite';
import { call } from '@/lib/api';
import { datedSlot } from '@/lib/words';
import { Reach } from './Consequence';

interface CancelClassProps {
  session: ClassSession;
  name: string;
  onClose: () => void;
}

export function CancelClass({ session, name, onClose }: CancelClassProps): ReactNode {
  const [scope, setScope] = useState<Scope>('one');
  const [failure, setFailure] = useState<string>();
  const params = { id: session.id };
  const reach = useStaffRead(getClassReach, { params, query: { scope } });
  const cancel = useStaffWrite({
    mutationFn: (query: { scope: Scope }, idempotencyKey) =>
      call(editClass, {
        params,
        query,
        body: { status: 'cancelled' },
        ifMatch: session.version,
        idempotencyKey,
      }),
    onSuccess: (_, query) => {
      toast.success(query.scope === 'one' ? 'Class cancelled' : 'Classes cancelled');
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
      onConfirm={() => cancel.mutate({ scope })}
      onClose={onClose}
    >
      <Text variant="strong">
        {name}, {datedSlot(session)}
      </Text>
      <Text>Every booking and waitlist place is cancelled too. This cannot be undone.</Text>
      <ScopeChoice session={session} value={scope} onChange={setScope} />
      <Reach read={reach} verb="cancels" tells />
      {failure && <Notice tone="bad" title={failure} />}
    </ConfirmSheet>
  );
}
