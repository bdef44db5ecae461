import { HttpError, type Membership } from '@fitness/contract';
import { Button, Callout } from '@fitness/ui';
import type { ReactNode } from 'react';
import type { OnlineMutation } from '@/hooks/endpoint';
import { PaymentNotice } from './PaymentNotice';

function Failure({ error }: { error: Error }): ReactNode {
  if (error instanceof HttpError) {
    return !error.fields && <Callout tone="bad" title={error.message} />;
  }
  return (
    <Callout
      tone="bad"
      title="Couldn’t confirm your membership"
      detail="Try again. You will not be charged twice."
    />
  );
}

interface PayBarProps {
  label: string;
  mutation: Pick<OnlineMutation<unknown>, 'error' | 'isPending' | 'offline'>;
  /** The member's last attempt, whose failure is shown. */
  attempt: Membership | null;
  onPress: () => void;
}

/** The button that joins or renews, under whatever went wrong last time. */
export function PayBar({ label, mutation, attempt, onPress }: PayBarProps): ReactNode {
  const { error, isPending, offline } = mutation;
  return (
    <>
      {error && <Failure error={error} />}
      {!error && !isPending && attempt?.status === 'failed' && (
        <PaymentNotice membership={attempt} />
      )}
      <Button label={label} busy={isPending} disabled={offline} onPress={onPress} />
    </>
  );
}
