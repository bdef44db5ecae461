import type { Membership } from '@fitness/contract';
import type { PillProps } from '@fitness/ui';
import type { ReactNode } from 'react';
import { RowPill } from '@/components/shell/RowPill';

const STATES: Record<Membership['status'], PillProps> = {
  pending: { label: 'Payment pending', tone: 'caution' },
  active: { label: 'Active', tone: 'good' },
  expired: { label: 'Expired' },
  failed: { label: 'Payment failed', tone: 'bad' },
};

export function MembershipPill({ membership }: { membership: Membership | null }): ReactNode {
  return <RowPill {...(membership ? STATES[membership.status] : { label: 'No membership' })} />;
}
