import { QueryBoundary } from '@fitness/client/react';
import { Skeleton } from '@fitness/ui';
import type { ReactNode } from 'react';
import { AccountLinks } from '@/components/account/AccountLinks';
import { MemberCard } from '@/components/account/MemberCard';
import { VisitorCard } from '@/components/account/VisitorCard';
import { PrivacyLink } from '@/components/centre/PrivacyLink';
import { TabScreen } from '@/components/shell/TabScreen';
import { useAccountQuery } from '@/hooks/account';
import { useSignedIn } from '@/stores/token';

export default function Account(): ReactNode {
  const account = useAccountQuery();
  const signedIn = useSignedIn();
  return (
    <TabScreen label="Membership" title="Your" accent="account" queries={[account]}>
      {signedIn ? (
        <QueryBoundary query={account} skeleton={<Skeleton rows={1} height={150} />}>
          {({ user }) => <MemberCard user={user} />}
        </QueryBoundary>
      ) : (
        <VisitorCard />
      )}
      <AccountLinks />
      <PrivacyLink />
    </TabScreen>
  );
}
