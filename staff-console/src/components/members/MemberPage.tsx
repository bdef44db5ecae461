import type { MemberDetails } from '@fitness/contract';
import { Button } from '@fitness/ui';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { MemberBookings } from '@/components/bookings/MemberBookings';
import { MembershipSection } from '@/components/memberships/MembershipSection';
import { RefundsDue } from '@/components/memberships/RefundsDue';
import { Page } from '@/components/shell/Page';
import { SignInSection } from '@/components/sign-in-codes/SignInSection';
import { NO_NAME } from '@/lib/format';
import { MemberFacts } from './MemberFacts';

export function MemberPage({ member }: { member: MemberDetails }): ReactNode {
  const edit = (): void => router.push(`/members/${member.id}/edit`);
  return (
    <Page
      narrow
      label="Member"
      title={member.name ?? NO_NAME}
      actions={<Button compact kind="secondary" label="Edit details" onPress={edit} />}
    >
      <MemberFacts member={member} />
      <MembershipSection member={member} />
      <RefundsDue userId={member.id} />
      <SignInSection member={member} />
      <MemberBookings member={member} />
    </Page>
  );
}
