import { type ClassSession, editClass, getClassReach } from '@fitness/contract';
import { Confirm, Notice, Text, toast } from '@fitness/look';
import { messageOf } from '@fitness/queries';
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
    send: (query: { scope: Scope }, idempotencyKey) =>
      call(editClass, {
        params,
        query,
        body: { status: 'cancelled' },
        ifMatch: session.version,
        idempotencyKey,
      }),
    onDone: (_, query) => {
      toast.done(query.scope === 'one' ? 'Class cancelled' : 'Classes cancelled');
      onClose();
    },
    onFailed: (error) => setFailure(messageOf(error)),
  });
  return (
    <Confirm
      destructive
      title="Cancel this class?"
      confirmLabel="Cancel class"
      keepLabel="Keep class"
      busy={cancel.busy}
      disabled={!reach.data}
      onConfirm={() => cancel.run({ scope })}
      onClose={onClose}
    >
      <Text variant="strong">
        {name}, {datedSlot(session)}
      </Text>
      <Text>Every booking and waitlist place is cancelled too. This cannot be undone.</Text>
      <ScopeChoice session={session} value={scope} onChange={setScope} />
      <Reach read={reach} verb="cancels" tells />
      {failure && <Notice tone="bad" title={failure} />}
    </Confirm>
  );
}
