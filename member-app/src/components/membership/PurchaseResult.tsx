import type { Membership } from '@fitness/contract';
import { Text } from '@fitness/ui';
import type { ReactNode } from 'react';
import { DetailScreen } from '@/components/shell/DetailScreen';
import type { Queries } from '@/components/shell/OfflineBanner';
import { useReturnPath } from '@/lib/navigation';
import { CurrentMembership } from './CurrentMembership';
import { DoneButton } from './DoneButton';

const TEXT = {
  joined: { title: 'You’re a', accent: 'member', line: 'You can book classes now.' },
  joining: { title: 'Nearly', accent: 'there', line: 'You can book classes once it is paid for.' },
  renewed: { title: 'You’ve', accent: 'renewed', line: 'It follows on from your membership.' },
  renewing: { title: 'Nearly', accent: 'there', line: 'Your membership runs on meanwhile.' },
};

interface PurchaseResultProps {
  /** Pending or active. */
  membership: Membership;
  isRenewal?: boolean;
  queries: Queries;
}

export function PurchaseResult({ membership, isRenewal, queries }: PurchaseResultProps): ReactNode {
  const classPath = useReturnPath();
  const [paid, unpaid] = isRenewal ? [TEXT.renewed, TEXT.renewing] : [TEXT.joined, TEXT.joining];
  const { line, ...title } = membership.status === 'active' ? paid : unpaid;
  return (
    <DetailScreen
      {...title}
      parent="/memberships"
      queries={queries}
      footer={<DoneButton membership={membership} classPath={classPath} />}
    >
      <Text tone="secondary">{line}</Text>
      <CurrentMembership membership={membership} isRenewal={isRenewal} />
    </DetailScreen>
  );
}
