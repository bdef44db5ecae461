import { blocksJoining, paidUntil } from '@fitness/rules';
import { dateLabel } from '@fitness/time';
import { Callout } from '@fitness/ui';
import type { ReactNode } from 'react';
import { useHeldMemberships } from '@/hooks/memberships';

/** What deleting the account would cost a member who has paid, or may be paying. */
export function DeletionWarning(): ReactNode {
  const held = useHeldMemberships();
  if (!held?.membership || !blocksJoining(held.membership, held.today)) return null;
  const lastDay = paidUntil(held, held.today);
  const { name } = held.renewal?.status === 'active' ? held.renewal : held.membership;
  return (
    <Callout
      tone="caution"
      title="You will lose your membership"
      detail={
        lastDay
          ? `${name} is paid for until ${dateLabel(lastDay)}. Deleting your account does not refund it.`
          : `${name} is awaiting payment. If you have already paid, ask at reception first.`
      }
    />
  );
}
