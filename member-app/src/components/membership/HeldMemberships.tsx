import { blocksJoining, canRenew, renewalOpens } from '@fitness/rules';
import { dateLabel } from '@fitness/time';
import { Text } from '@fitness/ui';
import type { ReactNode } from 'react';
import type { Held } from '@/hooks/memberships';
import { CurrentMembership } from './CurrentMembership';
import { PaymentNotice } from './PaymentNotice';

/** The member's membership and renewal, or why the last attempt at either failed. */
export function HeldMemberships({ held }: { held: Held }): ReactNode {
  const { membership, renewal, today } = held;
  const opens = membership?.status === 'active' && renewalOpens(membership.endDate ?? today);
  return (
    <>
      {[membership, renewal].map((each) => {
        if (each?.status === 'failed') return <PaymentNotice key={each.id} membership={each} />;
        if (!each || !blocksJoining(each, today)) return null;
        return <CurrentMembership key={each.id} membership={each} isRenewal={each === renewal} />;
      })}
      {opens && opens > today && !renewal && (
        <Text tone="secondary">You can renew from {dateLabel(opens)}.</Text>
      )}
      {canRenew(held, today) && (
        <Text tone="secondary">Choose a membership to follow this one.</Text>
      )}
    </>
  );
}
