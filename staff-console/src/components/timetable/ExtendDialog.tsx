import { errorMessage } from '@fitness/client/react';
import { dateInput, HttpError } from '@fitness/contract';
import { pluralise } from '@fitness/text';
import { inDublin } from '@fitness/time';
import { ConfirmSheet, Text, TextField, toast } from '@fitness/ui';
import { type ReactNode, useState } from 'react';
import { OverlapCallout } from '@/components/classes/OverlapWarning';
import { type SessionKind, useExtendMutation, useExtensionQuery } from '@/hooks/sessions';
import { FailureCallout, SkippedDates } from './dialog-parts';
import { seriesLabel } from './scheduling';

interface ExtendDialogProps {
  kind: SessionKind;
  id: string;
  onClose: () => void;
}

export function ExtendDialog({ kind, id, onClose }: ExtendDialogProps): ReactNode {
  const [typed, setTyped] = useState('');
  const [entered, setEntered] = useState<string>();
  const parsed = entered === typed ? dateInput.safeParse(typed) : undefined;
  const until = parsed?.data;
  const preview = useExtensionQuery(kind, id, until);
  const mutation = useExtendMutation(kind, id, {
    onSuccess: ({ sessions }) => {
      toast.success(`Added ${pluralise(sessions.length, kind.noun)}`);
      onClose();
    },
    onError: () => {},
  });
  const { data, error } = preview;
  const refused =
    error && ((error instanceof HttpError && error.fields?.until) || errorMessage(error));
  const enter = (): void => (until ? void preview.refetch() : setEntered(typed));
  return (
    <ConfirmSheet
      title="Extend the series"
      confirmLabel={data ? `Add ${pluralise(data.starts.length, kind.noun)}` : 'Continue'}
      keepLabel="Go back"
      busy={mutation.isPending || preview.isLoading}
      onConfirm={() => (data && until ? mutation.mutate(until) : enter())}
      onClose={onClose}
    >
      <FailureCallout error={mutation.error} />
      <TextField
        autoFocus
        label="Repeat weekly until"
        hint="The new last date, included"
        placeholder="dd/mm/yyyy"
        error={parsed?.error?.issues[0]?.message ?? refused ?? undefined}
        value={typed}
        onChangeText={setTyped}
        blurOnSubmit={false}
        onSubmitEditing={enter}
      />
      {data && (
        <>
          <Text>{seriesLabel(data.starts, inDublin(data.starts[0] ?? 0).time)}</Text>
          <SkippedDates starts={data.skipped} />
          {data.overlaps && <OverlapCallout {...data.overlaps} />}
        </>
      )}
    </ConfirmSheet>
  );
}
