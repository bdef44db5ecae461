import type { MembershipType } from '@fitness/contract';
import { EmptyView } from '@fitness/ui';
import { router } from 'expo-router';
import IdCard from 'lucide-react-native/icons/id-card';
import type { ReactNode } from 'react';
import { PlanCard } from './PlanCard';

interface PlansProps {
  types: MembershipType[];
  canJoin: boolean;
  classPath: string | undefined;
}

export function Plans({ types, canJoin, classPath }: PlansProps): ReactNode {
  if (types.length === 0) {
    return (
      <EmptyView
        icon={IdCard}
        title="No memberships on sale"
        detail="Ask at reception about joining."
      />
    );
  }
  const query = classPath ? `?then=${encodeURIComponent(classPath)}` : '';
  return types.map((type) => (
    <PlanCard
      key={type.id}
      type={type}
      onJoin={canJoin ? () => router.push(`/join/${type.id}${query}`) : undefined}
    />
  ));
}
