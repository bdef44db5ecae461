import { errorMessage } from '@fitness/client/react';
import type { Membership } from '@fitness/contract';
import { Button, Callout, ConfirmSheet, Text } from '@fitness/ui';
import { type ReactNode, useState } from 'react';
import { useWithdrawMutation } from '@/hooks/memberships';

/** Takes back a choice that is not paid for. */
export function WithdrawButton({ membership }: { membership: Membership }): ReactNode {
  const [asking, setAsking] = useState(false);
  const { mutate, reset, isPending, error, offline } = useWithdrawMutation(membership.id);
  const ask = (): void => {
    reset();
    setAsking(true);
  };
  return (
    <>
      <Button kind="secondary" label="Withdraw this choice" disabled={offline} onPress={ask} />
      {asking && (
        <ConfirmSheet
          title={`Withdraw ${membership.name}?`}
          confirmLabel="Withdraw"
          keepLabel="Keep it"
          busy={isPending}
          disabled={offline}
          onConfirm={() => mutate()}
          onClose={() => isPending || setAsking(false)}
        >
          <Text tone="secondary">You can then choose again.</Text>
          {membership.payingOnline && (
            <Callout
              tone="caution"
              title="You began paying by card"
              detail="Don’t finish that payment. If it goes through anyway, reception will refund it."
            />
          )}
          {error && <Callout tone="bad" title={errorMessage(error)} />}
        </ConfirmSheet>
      )}
    </>
  );
}
