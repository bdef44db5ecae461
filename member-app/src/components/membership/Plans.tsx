import type { MembershipType } from '@fitness/contract';
import { canRenew, nextPeriod } from '@fitness/rules';
import { EmptyView } from '@fitness/ui';
import { router } from 'expo-router';
import IdCard from 'lucide-react-native/icons/id-card';
import type { ComponentProps, ReactNode } from 'react';
import type { Held } from '@/hooks/memberships';
import { returnQuery } from '@/lib/navigation';
import { PlanCard } from './PlanCard';

interface PlansProps {
  types: MembershipType[];
  canJoin: boolean;
  held: Held | undefined;
  classPath: string | undefined;
}

export function Plans({ types, canJoin, held, classPath }: PlansProps): ReactNode {
  if (types.length === 0) {
    return (
      <EmptyView
        icon={IdCard}
        title="No memberships on sale"
        detail="Ask at reception about joining or renewing."
      />
    );
  }
  const actionFor = (type: MembershipType): ComponentProps<typeof PlanCard>['action'] => {
    const opens = (screen: string) => (): void =>
      router.push(`/${screen}/${type.id}${returnQuery(classPath)}`);
    if (canJoin)
      return { label: 'Join', 'aria-label': `Join ${type.name}`, onPress: opens('join') };
    if (!held || !canRenew(held, held.today) || !nextPeriod(type, held, held.today)) return;
    return { label: 'Renew', 'aria-label': `Renew with ${type.name}`, onPress: opens('renew') };
  };
  return types.map((type) => <PlanCard key={type.id} type={type} action={actionFor(type)} />);
}
