import { useNow } from '@fitness/client/react';
import type { Membership } from '@fitness/contract';
import { blocksJoining } from '@fitness/rules';
import { dateLabel, inDublin } from '@fitness/time';
import { Callout } from '@fitness/ui';
import type { ReactNode } from 'react';

/** What deleting the account would cost a member who has paid, or may be paying. */
export function DeletionWarning({ membership }: { membership: Membership | null }): ReactNode {
  const today = inDublin(useNow()).date;
  if (!membership || !blocksJoining(membership, today)) return null;
  const { name, endDate } = membership;
  return (
    <Callout
      tone="caution"
      title="You will lose your membership"
      detail={
        endDate
          ? `${name} is paid for until ${dateLabel(endDate)}. Deleting your account does not refund it.`
          : `${name} is awaiting payment. If you have already paid, ask at reception first.`
      }
    />
  );
}
