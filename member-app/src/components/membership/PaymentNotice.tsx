import type { Membership } from '@fitness/contract';
import { Button, Callout, toast } from '@fitness/ui';
import { openBrowserAsync } from 'expo-web-browser';
import type { ReactNode } from 'react';
import { usePaymentStatusQuery } from '@/hooks/memberships';

/** Why a membership has not started, and what the member can do about it. */
export function PaymentNotice({ membership }: { membership: Membership }): ReactNode {
  const { data, error, refetch } = usePaymentStatusQuery(membership);
  const { status, message, url } = data?.payment ?? {};

  if (membership.status === 'failed') {
    const reason = status === 'declined' ? message : undefined;
    return <Callout tone="bad" title="Payment failed. You can try again" detail={reason} />;
  }
  const open = (page: string): void => {
    openBrowserAsync(page).then(
      () => refetch(),
      () => toast.error('Couldn’t open the payment page'),
    );
  };
  const unknown = error ? 'Couldn’t check on the payment. Trying again…' : 'Checking the payment…';
  return (
    <Callout announce tone="caution" title="Awaiting payment" detail={message ?? unknown}>
      {url ? <Button label="Open payment page" onPress={() => open(url)} /> : undefined}
    </Callout>
  );
}
