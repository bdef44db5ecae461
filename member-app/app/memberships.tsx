import { QueryBoundary } from '@fitness/client/react';
import { Callout, Skeleton } from '@fitness/ui';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { CurrentMembership } from '@/components/membership/CurrentMembership';
import { DoneButton } from '@/components/membership/DoneButton';
import { PaymentNotice } from '@/components/membership/PaymentNotice';
import { Plans } from '@/components/membership/Plans';
import { DetailScreen } from '@/components/shell/DetailScreen';
import { useAccountQuery } from '@/hooks/account';
import { useCurrentMembership, useMembershipTypesQuery } from '@/hooks/memberships';
import { useReturnPath } from '@/lib/navigation';
import { useSignedIn } from '@/stores/token';

export default function Memberships(): ReactNode {
  const types = useMembershipTypesQuery();
  const account = useAccountQuery();
  const current = useCurrentMembership();
  const classPath = useReturnPath();
  const latest = account.data?.membership;
  const { after } = useLocalSearchParams();
  // A phone's payment page ends here too, in a browser where the member is not signed in.
  const paidFromPhone = !useSignedIn() && after === 'payment';
  return (
    <DetailScreen
      parent={classPath ?? '/account'}
      label="Compare and join"
      title="Memberships"
      queries={[types, account]}
      footer={current && classPath && <DoneButton membership={current} classPath={classPath} />}
    >
      {paidFromPhone && (
        <Callout title="You can close this page" detail="The app shows how your payment went." />
      )}
      {current && <CurrentMembership membership={current} />}
      {latest?.status === 'failed' && <PaymentNotice membership={latest} />}
      <QueryBoundary query={types} skeleton={<Skeleton rows={3} height={240} />}>
        {({ membershipTypes }) => (
          <Plans
            types={membershipTypes}
            canJoin={!current && !paidFromPhone}
            classPath={classPath}
          />
        )}
      </QueryBoundary>
    </DetailScreen>
  );
}
