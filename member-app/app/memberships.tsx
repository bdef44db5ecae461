import { QueryBoundary } from '@fitness/client/react';
import { blocksJoining, canRenew } from '@fitness/rules';
import { Callout, Skeleton } from '@fitness/ui';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { DoneButton } from '@/components/membership/DoneButton';
import { HeldMemberships } from '@/components/membership/HeldMemberships';
import { Plans } from '@/components/membership/Plans';
import { DetailScreen } from '@/components/shell/DetailScreen';
import { useAccountQuery } from '@/hooks/account';
import { useHeldMemberships, useMembershipTypesQuery } from '@/hooks/memberships';
import { useReturnPath } from '@/lib/navigation';
import { useSignedIn } from '@/stores/token';

export default function Memberships(): ReactNode {
  const types = useMembershipTypesQuery();
  const account = useAccountQuery();
  const held = useHeldMemberships();
  const current = held && blocksJoining(held.membership, held.today) && held.membership;
  const classPath = useReturnPath();
  const { after } = useLocalSearchParams();
  // A phone's payment page ends here too, in a browser where the member is not signed in.
  const paidFromPhone = !useSignedIn() && after === 'payment';
  return (
    <DetailScreen
      parent={classPath ?? '/account'}
      label="Compare and join"
      title="Memberships"
      queries={[types, account]}
      footer={
        current &&
        classPath &&
        !canRenew(held, held.today) && <DoneButton membership={current} classPath={classPath} />
      }
    >
      {paidFromPhone && (
        <Callout title="You can close this page" detail="The app shows how your payment went." />
      )}
      {held && <HeldMemberships held={held} />}
      <QueryBoundary query={types} skeleton={<Skeleton rows={3} height={240} />}>
        {({ membershipTypes }) => (
          <Plans
            types={membershipTypes}
            canJoin={!current && !paidFromPhone}
            held={held}
            classPath={classPath}
          />
        )}
      </QueryBoundary>
    </DetailScreen>
  );
}
