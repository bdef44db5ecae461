import type { MembershipType, ServerConfig, User } from '@fitness/contract';
import { nextPeriod } from '@fitness/rules';
import { Text } from '@fitness/ui';
import type { ReactNode } from 'react';
import { PrivacyLink } from '@/components/centre/PrivacyLink';
import { DetailScreen } from '@/components/shell/DetailScreen';
import type { Queries } from '@/components/shell/OfflineBanner';
import type { Held } from '@/hooks/memberships';
import { JoinFields } from './JoinFields';
import { PayBar } from './PayBar';
import { Price } from './Price';
import { type PayingBy, payingBy, payLabel } from './pay-label';
import { useJoinForm } from './useJoinForm';

const STARTS: Record<PayingBy, string> = {
  nothing: 'It starts today',
  reception: 'It starts when you pay by card at reception',
  gateway: 'It starts as soon as you pay',
  'test-cards': 'No real money moves. It starts today',
};

interface JoinFormProps {
  type: MembershipType;
  user: User;
  held: Held;
  config: ServerConfig;
  queries: Queries;
}

export function JoinForm({ type, user, held, config, queries }: JoinFormProps): ReactNode {
  const by = payingBy(type, config);
  const endDate = nextPeriod(type, held, held.today)?.endDate;
  const choice = { membershipTypeId: type.id, priceCents: type.priceCents, endDate };
  const { control, submit, mutation } = useJoinForm(choice, user);
  const footer = (
    <PayBar
      label={payLabel('Join', by, type.priceCents)}
      mutation={mutation}
      attempt={held.membership}
      onPress={submit}
    />
  );
  return (
    <DetailScreen
      parent="/memberships"
      label="Join"
      title={type.name}
      queries={queries}
      footer={footer}
    >
      <Price type={type} />
      <JoinFields control={control} hasTestCards={by === 'test-cards'} onSubmit={submit} />
      <Text variant="small" tone="secondary">
        {STARTS[by]}, and does not renew by itself.
      </Text>
      <Text variant="small" tone="secondary">
        The centre asks for your date of birth to check who you are at reception, and for your phone
        number to reach you about your bookings and membership.
      </Text>
      <PrivacyLink />
    </DetailScreen>
  );
}
