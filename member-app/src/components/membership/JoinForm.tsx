import { HttpError, type MembershipType, type ServerConfig } from '@fitness/contract';
import { priceLabel } from '@fitness/rules';
import { Button, Callout, Text } from '@fitness/ui';
import type { ReactNode } from 'react';
import { PrivacyLink } from '@/components/centre/PrivacyLink';
import { DetailScreen } from '@/components/shell/DetailScreen';
import type { Queries } from '@/components/shell/OfflineBanner';
import type { Account } from '@/hooks/account';
import { JoinFields } from './JoinFields';
import { PaymentNotice } from './PaymentNotice';
import { Price } from './Price';
import { useJoinForm } from './useJoinForm';

type PayingBy = ServerConfig['payment'] | 'nothing';

function textFor(by: PayingBy, price: string): { action: string; terms: string } {
  return {
    nothing: { action: 'Join', terms: 'It starts today' },
    reception: {
      action: 'Join and pay at reception',
      terms: 'It starts when you pay by card at reception',
    },
    gateway: { action: `Pay ${price} by card`, terms: 'It starts as soon as you pay' },
    'test-cards': { action: `Pay ${price}`, terms: 'No real money moves. It starts today' },
  }[by];
}

function Failure({ error }: { error: Error }): ReactNode {
  if (error instanceof HttpError)
    return !error.fields && <Callout tone="bad" title={error.message} />;
  return (
    <Callout
      tone="bad"
      title="Couldn’t confirm your membership"
      detail="Try again. You will not be charged twice."
    />
  );
}

interface JoinFormProps {
  type: MembershipType;
  account: Account;
  payment: ServerConfig['payment'];
  queries: Queries;
}

export function JoinForm({ type, account, payment, queries }: JoinFormProps): ReactNode {
  const payingBy = type.priceCents === 0 ? 'nothing' : payment;
  const { control, submit, mutation } = useJoinForm(type, account.user);
  const { action, terms } = textFor(payingBy, priceLabel(type.priceCents));

  const problem = (): ReactNode => {
    if (mutation.error) return <Failure error={mutation.error} />;
    const { membership } = account;
    return (
      !mutation.isPending &&
      membership?.status === 'failed' && <PaymentNotice membership={membership} />
    );
  };
  const footer = (
    <>
      {problem()}
      <Button
        label={action}
        busy={mutation.isPending}
        disabled={mutation.offline}
        onPress={submit}
      />
    </>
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
      <JoinFields control={control} hasTestCards={payingBy === 'test-cards'} onSubmit={submit} />
      <Text variant="small" tone="secondary">
        {terms}, and does not renew by itself.
      </Text>
      <Text variant="small" tone="secondary">
        The centre asks for your date of birth to check who you are at reception, and for your phone
        number to reach you about your bookings and membership.
      </Text>
      <PrivacyLink />
    </DetailScreen>
  );
}
