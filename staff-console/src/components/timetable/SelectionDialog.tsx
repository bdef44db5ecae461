import { QueryBoundary } from '@fitness/client/react';
import { pluralise } from '@fitness/text';
import { Callout, ConfirmSheet, Skeleton, Text, TextField, toast } from '@fitness/ui';
import { type ReactNode, useState } from 'react';
import { OverlapCallout } from '@/components/classes/OverlapWarning';
import { MemberReachSummary } from '@/components/members/MemberReachSummary';
import { useClassEditsPreviewQuery } from '@/hooks/classes';
import { CLASSES, type SessionKind, useEditSelectedMutation } from '@/hooks/sessions';
import { CancelReasonField, FailureCallout, MarksWarning, NoMemberTold } from './dialog-parts';
import { SessionList } from './SessionList';
import type { Tile } from './SessionTile';

/** A field that several sessions can be given at once. */
export interface ChangeableField {
  name: string;
  label: string;
}

interface SelectionDialogProps {
  kind: SessionKind;
  /** Without it, the sessions are cancelled. */
  field: ChangeableField | undefined;
  tiles: Tile[];
  onDone: () => void;
  onClose: () => void;
}

const MAX_LENGTH = 120;

export function SelectionDialog({
  kind,
  field,
  tiles,
  onDone,
  onClose,
}: SelectionDialogProps): ReactNode {
  const [typed, setTyped] = useState('');
  // A new value is previewed once it is entered. A cancellation's preview needs no reason.
  const [entered, setEntered] = useState<string>();
  const ready = !field || (entered === typed && typed.trim() !== '');
  const ids = tiles.map(({ session }) => session.id);
  const edit = field ? { ids, [field.name]: typed } : { ids, status: 'cancelled' as const };
  const booked = kind === CLASSES;
  const preview = useClassEditsPreviewQuery(edit, booked && ready);
  const mutation = useEditSelectedMutation(kind, {
    onSuccess: ({ sessions }) => {
      toast.success(`${field ? 'Changed' : 'Cancelled'} ${pluralise(sessions.length, kind.noun)}`);
      onDone();
    },
    onError: () => {},
  });
  const count = pluralise(tiles.length, kind.noun);
  const verb = field ? 'Change' : 'Cancel';
  return (
    <ConfirmSheet
      destructive={!field}
      title={field ? `New ${field.label.toLowerCase()} for ${count}` : `Cancel ${count}?`}
      confirmLabel={ready ? `${verb} ${count}` : 'Continue'}
      keepLabel="Go back"
      busy={mutation.isPending}
      disabled={booked && ready && !preview.data}
      onConfirm={() =>
        ready ? mutation.mutate(field ? edit : { ...edit, cancelReason: typed }) : setEntered(typed)
      }
      onClose={onClose}
    >
      <FailureCallout error={mutation.error} />
      {field ? (
        <TextField
          autoFocus
          label={field.label}
          maxLength={MAX_LENGTH}
          error={entered === typed && !ready ? 'Required' : undefined}
          value={typed}
          onChangeText={setTyped}
          blurOnSubmit={false}
          onSubmitEditing={() => setEntered(typed)}
        />
      ) : (
        <CancelReasonField value={typed} onChange={setTyped} />
      )}
      <SessionList sessions={tiles.map(({ session, name }) => ({ ...session, name }))} />
      {!booked && <NoMemberTold />}
      {booked && !field && (
        <Text>Every booking and waitlist place is cancelled too. This cannot be undone.</Text>
      )}
      {booked && ready && (
        <QueryBoundary query={preview} skeleton={<Skeleton rows={1} height={62} />}>
          {({ classes, marked, overlaps, reach }) => (
            <>
              {classes < tiles.length && (
                <Callout
                  title={`${tiles.length - classes} of them can no longer be changed, and will be left`}
                />
              )}
              {!field && <MarksWarning marked={marked} />}
              {overlaps.total > 0 && <OverlapCallout {...overlaps} />}
              <MemberReachSummary reach={reach} />
            </>
          )}
        </QueryBoundary>
      )}
    </ConfirmSheet>
  );
}
