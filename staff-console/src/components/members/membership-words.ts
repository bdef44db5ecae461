import type { Membership } from '@fitness/contract';
import type { PillProps } from '@fitness/ui';

const STATES: Record<Membership['status'], PillProps> = {
  pending: { label: 'Payment pending', tone: 'caution' },
  active: { label: 'Active', tone: 'good' },
  expired: { label: 'Expired' },
  failed: { label: 'Payment failed', tone: 'bad' },
};

export function standingOf(membership: Membership | null): PillProps {
  return membership ? STATES[membership.status] : { label: 'No membership' };
}
