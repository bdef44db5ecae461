import { QueryBoundary } from '@fitness/client/react';
import { Button, EmptyView, Text } from '@fitness/ui';
import { useLocalSearchParams } from 'expo-router';
import IdCard from 'lucide-react-native/icons/id-card';
import type { ReactNode } from 'react';
import { HeldMembership } from '@/components/membership/HeldMembership';
import { JoinForm } from '@/components/membership/JoinForm';
import { OnwardButton } from '@/components/membership/OnwardButton';
import { DetailScreen } from '@/components/shell/DetailScreen';
import { SignInFirst } from '@/components/shell/SignInFirst';
import { useConfig } from '@/hooks/useConfig';
import { useMembershipChoice } from '@/hooks/useMembershipChoice';
import { goBack } from '@/lib/navigation';

export default function Join(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { types, account, held, classPath } = useMembershipChoice();
  const config = useConfig();
  const type = types.data?.membershipTypes.find((each) => each.id === id);
  const reads = [types, account];

  if (held) {
    const isActive = held.status === 'active';
    return (
      <DetailScreen
        parent="/memberships"
        title={isActive ? 'You’re a' : 'Nearly'}
        accent={isActive ? 'member' : 'there'}
        reads={reads}
        footer={<OnwardButton membership={held} classPath={classPath} />}
      >
        <Text tone="secondary">
          {isActive ? 'You can book classes now.' : 'You can book classes once it is paid for.'}
        </Text>
        <HeldMembership membership={held} />
      </DetailScreen>
    );
  }
  if (type && account.data && config.data) {
    return (
      <JoinForm type={type} account={account.data} payment={config.data.payment} reads={reads} />
    );
  }

  const awaited = [types, account, config].find((read) => read.isEnabled && !read.data) ?? types;
  return (
    <DetailScreen
      parent="/memberships"
      label="Join"
      title={type?.name ?? 'Membership'}
      reads={reads}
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
