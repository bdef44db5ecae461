import type { Membership, MembershipType, ServerConfig, TestCard } from '@fitness/contract';
import type { PeriodDates } from '@fitness/rules';
import { dateLabel } from '@fitness/time';
import { Facts, Text } from '@fitness/ui';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { type ReactNode, useState } from 'react';
import { DetailScreen } from '@/components/shell/DetailScreen';
import type { Queries } from '@/components/shell/OfflineBanner';
import { useRenewMutation } from '@/hooks/memberships';
import { PayBar } from './PayBar';
import { Price } from './Price';
import { payingBy, payLabel } from './pay-label';
import { TestCards } from './TestCards';

interface RenewFormProps {
  type: MembershipType;
  dates: PeriodDates;
  /** A renewal whose payment failed. */
  attempt: Membership | null;
  config: ServerConfig;
  queries: Queries;
}

export function RenewForm({ type, dates, attempt, config, queries }: RenewFormProps): ReactNode {
  const { id: membershipTypeId, priceCents } = type;
  const { startDate, endDate } = dates;
  const by = payingBy(type, config);
  const [testCard, setTestCard] = useState<TestCard>();
  const mutation = useRenewMutation();
  const footer = (
    <PayBar
      label={payLabel('Renew', by, priceCents)}
      mutation={mutation}
      attempt={attempt}
      onPress={() => mutation.mutate({ membershipTypeId, priceCents, endDate, testCard })}
    />
  );
  return (
    <DetailScreen
      parent="/memberships"
      label="Renew"
      title={type.name}
      queries={queries}
      footer={footer}
    >
      <Price type={type} />
      <Facts
        facts={[
          { icon: CalendarCheck, label: 'First day', value: dateLabel(startDate) },
          { icon: CalendarX, label: 'Last day', value: dateLabel(endDate) },
        ]}
      />
      {by === 'test-cards' && <TestCards value={testCard} onChange={setTestCard} />}
      <Text variant="small" tone="secondary">
        It starts the day after your membership ends, or on the day that you pay if that is later.
        It does not renew by itself.
      </Text>
    </DetailScreen>
  );
}
