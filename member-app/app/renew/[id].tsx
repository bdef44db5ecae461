import { blocksJoining, nextPeriod, renewalProblem } from '@fitness/rules';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { PlanUnavailable } from '@/components/membership/PlanUnavailable';
import { PurchaseResult } from '@/components/membership/PurchaseResult';
import { RenewForm } from '@/components/membership/RenewForm';
import { useAccountQuery } from '@/hooks/account';
import { useConfigQuery } from '@/hooks/config';
import { useHeldMemberships, useMembershipTypesQuery } from '@/hooks/memberships';

export default function Renew(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const types = useMembershipTypesQuery();
  const queries = [types, useAccountQuery()];
  const held = useHeldMemberships();
  const config = useConfigQuery().data;
  const type = types.data?.membershipTypes.find((each) => each.id === id);

  if (held?.renewal && blocksJoining(held.renewal, held.today)) {
    return <PurchaseResult isRenewal membership={held.renewal} queries={queries} />;
  }
  if (!held || !type || !config) return <PlanUnavailable verb="Renew" name={type?.name} />;
  const problem = renewalProblem(held, held.today);
  const dates = nextPeriod(type, held, held.today);
  if (problem || !dates) {
    const reason = problem ?? 'It would end no later than your membership';
    return <PlanUnavailable verb="Renew" name={type.name} reason={reason} />;
  }
  return <RenewForm {...{ type, dates, config, queries }} attempt={held.renewal} />;
}
