import { blocksJoining } from '@fitness/rules';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { JoinForm } from '@/components/membership/JoinForm';
import { PlanUnavailable } from '@/components/membership/PlanUnavailable';
import { PurchaseResult } from '@/components/membership/PurchaseResult';
import { useAccountQuery } from '@/hooks/account';
import { useConfigQuery } from '@/hooks/config';
import { useHeldMemberships, useMembershipTypesQuery } from '@/hooks/memberships';

export default function Join(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const types = useMembershipTypesQuery();
  const account = useAccountQuery();
  const held = useHeldMemberships();
  const config = useConfigQuery().data;
  const type = types.data?.membershipTypes.find((each) => each.id === id);
  const queries = [types, account];

  if (held?.membership && blocksJoining(held.membership, held.today)) {
    return <PurchaseResult membership={held.membership} queries={queries} />;
  }
  if (!type || !account.data || !held || !config) {
    return <PlanUnavailable verb="Join" name={type?.name} />;
  }
  return <JoinForm {...{ type, held, config, queries }} user={account.data.user} />;
}
