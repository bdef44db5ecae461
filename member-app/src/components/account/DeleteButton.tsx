import { errorMessage } from '@fitness/client/react';
import { Button, Callout, ConfirmSheet, Text } from '@fitness/ui';
import { type ReactNode, useState } from 'react';
import { useDeleteAccountMutation } from '@/hooks/account';
import { DeletionWarning } from './DeletionWarning';

export function DeleteButton(): ReactNode {
  const [asking, setAsking] = useState(false);
  const { mutate: run, reset, isPending: busy, error, offline } = useDeleteAccountMutation();
  const ask = (): void => {
    reset();
    setAsking(true);
  };
  return (
    <>
      <Button label="Delete my account" kind="danger" disabled={offline} onPress={ask} />
      {asking && (
        <ConfirmSheet
          destructive
          title="Delete your account?"
          confirmLabel="Delete for good"
          keepLabel="Keep my account"
          busy={busy}
          disabled={offline}
          onConfirm={() => run()}
          onClose={() => busy || setAsking(false)}
        >
          <Text tone="secondary">This cannot be undone.</Text>
          <DeletionWarning />
          {error && (
            <Callout
              tone="bad"
              title="Couldn’t confirm the deletion"
              detail={errorMessage(error)}
            />
          )}
        </ConfirmSheet>
      )}
    </>
  );
}
