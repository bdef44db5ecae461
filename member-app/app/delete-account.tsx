import { QueryBoundary } from '@fitness/client/react';
import { Section, Text } from '@fitness/ui';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { DeleteButton } from '@/components/account/DeleteButton';
import { DeletionWarning } from '@/components/account/DeletionWarning';
import { BulletList } from '@/components/shell/BulletList';
import { DetailScreen } from '@/components/shell/DetailScreen';
import { SignInFirst } from '@/components/shell/SignInFirst';
import { useAccountQuery } from '@/hooks/account';

const REMOVED = [
  'Your name, contact details and date of birth',
  'Your bookings and waitlist places, which go to other members',
  'Your weekly activity totals',
  'Your sign-in and notifications on every device',
];

export default function DeleteAccount(): ReactNode {
  const account = useAccountQuery();
  return (
    <DetailScreen
      parent="/account"
      title="Delete"
      accent="account"
      queries={[account]}
      footer={account.data && <DeleteButton />}
    >
      <SignInFirst to="delete your account">
        <QueryBoundary query={account}>
          {() => (
            <>
              <DeletionWarning />
              <Section title="What is removed">
                <BulletList items={REMOVED} icon={X} tone="bad" />
              </Section>
              <Section title="What is kept">
                <Text>The centre keeps a record of each payment, with no link to you.</Text>
              </Section>
            </>
          )}
        </QueryBoundary>
      </SignInFirst>
    </DetailScreen>
  );
}
