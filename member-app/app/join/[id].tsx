import { QueryBoundary } from '@fitness/client/react';
import { Button, EmptyView, Text } from '@fitness/ui';
import { useLocalSearchParams } from 'expo-router';
import IdCard from 'lucide-react-native/icons/id-card';
import type { ReactNode } from 'react';
import { CurrentMembership } from '@/components/membership/CurrentMembership';
import { DoneButton } from '@/components/membership/DoneButton';
import { JoinForm } from '@/components/membership/JoinForm';
import { DetailScreen } from '@/components/shell/DetailScreen';
import { SignInFirst } from '@/components/shell/SignInFirst';
import { useAccountQuery } from '@/hooks/account';
import { useConfigQuery } from '@/hooks/config';
import { useCurrentMembership, useMembershipTypesQuery } from '@/hooks/memberships';
import { goBack, useReturnPath } from '@/lib/navigation';

export default function Join(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const types = useMembershipTypesQuery();
  const account = useAccountQuery();
  const current = useCurrentMembership();
  const classPath = useReturnPath();
  const config = useConfigQuery();
  const type = types.data?.membershipTypes.find((each) => each.id === id);
  const queries = [types, account];

  if (current) {
    const isActive = current.status === 'active';
    return (
      <DetailScreen
        parent="/memberships"
        title={isActive ? 'You’re a' : 'Nearly'}
        accent={isActive ? 'member' : 'there'}
        queries={queries}
        footer={<DoneButton membership={current} classPath={classPath} />}
      >
        <Text tone="secondary">
          {isActive ? 'You can book classes now.' : 'You can book classes once it is paid for.'}
        </Text>
        <CurrentMembership membership={current} />
      </DetailScreen>
    );
  }
  if (type && account.data && config.data) {
    return (
      <JoinForm
        type={type}
        account={account.data}
        payment={config.data.payment}
        queries={queries}
      />
    );
  }

  const awaited = [types, account, config].find((query) => query.isEnabled && !query.data) ?? types;
  return (
    <DetailScreen
      parent="/memberships"
      label="Join"
      title={type?.name ?? 'Membership'}
      queries={queries}
    >
      <SignInFirst to="join a membership">
        <QueryBoundary<unknown> query={awaited}>
          {() => (
            <EmptyView icon={IdCard} title="No longer on sale">
              <Button label="See memberships" onPress={() => goBack('/memberships')} />
            </EmptyView>
          )}
        </QueryBoundary>
      </SignInFirst>
    </DetailScreen>
  );
}
