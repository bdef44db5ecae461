import { useNow } from '@fitness/client/react';
import { getMembershipTypes, type Membership, type ResponseOf } from '@fitness/contract';
import { blocksJoining, inDublin } from '@fitness/rules';
import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { ownPath } from '@/lib/navigation';
import { type Account, useAccount } from './useAccount';
import { useRead } from './useRead';

interface MembershipChoice {
  types: UseQueryResult<ResponseOf<typeof getMembershipTypes>>;
  account: UseQueryResult<Account>;
  /** The pending or active membership that rules out joining another. */
  held: Membership | undefined;
  /** The class whose "Join a membership to book" led here. */
  classPath: string | undefined;
}

export function useMembershipChoice(): MembershipChoice {
  const account = useAccount();
  const today = inDublin(useNow()).date;
  const membership = account.data?.membership;
  return {
    types: useRead(getMembershipTypes),
    account,
    held: membership && blocksJoining(membership, today) ? membership : undefined,
    classPath: ownPath(useLocalSearchParams().then),
  };
}
