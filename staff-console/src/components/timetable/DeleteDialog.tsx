import type { SeriesScope } from '@fitness/contract';
import { pluralise } from '@fitness/text';
import { ConfirmSheet, Text, toast } from '@fitness/ui';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { type SessionKind, useDeleteSessionMutation } from '@/hooks/sessions';
import { formatSlot } from '@/lib/format';
import { removeDraft } from '@/stores/drafts';
import { FailureCallout } from './dialog-parts';
import { ScopeChoice } from './ScopeChoice';
import type { Session } from './SessionTile';
import { weekOf } from './scheduling';

interface DeleteDialogProps {
  kind: SessionKind;
  session: Session;
  name: string;
  onClose: () => void;
}

export function DeleteDialog({ kind, session, name, onClose }: DeleteDialogProps): ReactNode {
  const [scope, setScope] = useState<SeriesScope>('one');
  const mutation = useDeleteSessionMutation(kind, session, {
    onSuccess: ({ deleted }) => {
      toast.success(`Deleted ${pluralise(deleted, kind.noun)}`);
      for (const page of ['', '/edit', '/duplicate'])
        removeDraft(`${kind.path}/${session.id}${page}`);
      router.replace(weekOf(kind.path, session.startsAt));
    },
    onError: () => {},
  });
  return (
    <ConfirmSheet
      destructive
      title={`Delete this ${kind.noun}?`}
      confirmLabel="Delete"
      keepLabel="Go back"
      busy={mutation.isPending}
      onConfirm={() => mutation.mutate(scope)}
      onClose={onClose}
    >
      <Text variant="strong">
        {name}, {formatSlot(session)}
      </Text>
      <Text>
        This is for one added by mistake. It leaves the timetable without a trace, and nobody is
        told.
      </Text>
      <ScopeChoice session={session} value={scope} onChange={setScope} />
      <FailureCallout error={mutation.error} />
    </ConfirmSheet>
  );
}
