import { useNow } from '@fitness/client/react';
import type { Membership } from '@fitness/contract';
import { inDublin } from '@fitness/time';
import type { PillProps } from '@fitness/ui';
import type { ReactNode } from 'react';
import { RowPill } from '@/components/shell/RowPill';

const STATES: Record<Membership['status'], PillProps> = {
  pending: { label: 'Payment pending', tone: 'caution' },
  active: { label: 'Active', tone: 'good' },
  expired: { label: 'Expired' },
  failed: { label: 'Payment failed', tone: 'bad' },
};

function stateOf(membership: Membership | null, today: string): PillProps {
  if (!membership) return { label: 'No membership' };
  const { status, startDate, endedAs } = membership;
  if (endedAs) return { label: endedAs === 'ended' ? 'Ended' : 'Refunded' };
  if (status === 'active' && startDate && startDate > today) return { label: 'Yet to start' };
  return STATES[status];
}

export function MembershipPill({ membership }: { membership: Membership | null }): ReactNode {
  return <RowPill {...stateOf(membership, inDublin(useNow()).date)} />;
}
