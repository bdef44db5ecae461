import { QueryBoundary } from '@fitness/client/react';
import { Notice, Skeleton } from '@fitness/ui';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { HeldMembership } from '@/components/membership/HeldMembership';
import { OnwardButton } from '@/components/membership/OnwardButton';
import { PaymentNotice } from '@/components/membership/PaymentNotice';
import { Plans } from '@/components/membership/Plans';
import { DetailScreen } from '@/components/shell/DetailScreen';
import { useMembershipChoice } from '@/hooks/useMembershipChoice';
import { useSignedIn } from '@/stores/session';

export default function Memberships(): ReactNode {
  const { types, account, held, classPath } = useMembershipChoice();
  const latest = account.data?.membership;
  const { after } = useLocalSearchParams();
  // A phone's payment page ends here too, in a browser where the member is not signed in.
  const paidFromPhone = !useSignedIn() && after === 'payment';
  return (
    <DetailScreen
      parent={classPath ?? '/account'}
      label="Compare and join"
      title="Memberships"
      reads={[types, account]}
      footer={held && classPath && <OnwardButton membership={held} classPath={classPath} />}
    >
      {paidFromPhone && (
        <Notice title="You can close this page" detail="The app shows how your payment went." />
      )}
      {held && <HeldMembership membership={held} />}
      {latest?.status === 'failed' && <PaymentNotice membership={latest} />}
      <QueryBoundary query={types} skeleton={<Skeleton rows={3} height={240} />}>
        {({ membershipTypes }) => (
          <Plans types={membershipTypes} canJoin={!held && !paidFromPhone} classPath={classPath} />
        )}
      </QueryBoundary>
    </DetailScreen>
  );
}
