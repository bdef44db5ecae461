import { canRenew, endDayLabel, paidUntil, renewalOpens } from '@fitness/rules';
import { dateLabel } from '@fitness/time';
import { Button, Callout } from '@fitness/ui';
import type { ReactNode } from 'react';
import { useHeldMemberships } from '@/hooks/memberships';
import { openMemberships } from '@/lib/navigation';

interface MembershipEndingProps {
  /** On a class's screen: its date, its path, and whether the member is booked or waiting. */
  forClass?: { date: string; path: string; isHeld: boolean };
}

/** Warns that the membership ends soon or before a class, with the way to renew it. */
export function MembershipEnding({ forClass }: MembershipEndingProps): ReactNode {
  const held = useHeldMemberships();
  if (!held) return null;
  const { today, membership, renewal } = held;
  const lastDay = paidUntil(held, today);
  const isPending = (renewal ?? membership)?.status === 'pending';
  const button = (label: string): ReactNode => (
    <Button
      compact
      kind="secondary"
      label={isPending ? 'See how to pay' : label}
      onPress={() => openMemberships(forClass?.path)}
    />
  );

  // A member who holds nothing in the class is offered Join by its own button.
  if (!lastDay) {
    return (
      forClass?.isHeld && (
        <Callout tone="caution" title="You have no active membership">
          {button('Join a membership')}
        </Callout>
      )
    );
  }
  // Staff have ended the one that a renewal was to follow.
  if (membership?.startDate && membership.startDate > today) {
    const title = `You can book from ${dateLabel(membership.startDate)}, when your membership starts`;
    return forClass && <Callout tone="caution" title={title} />;
  }
  const endsFirst = !!forClass && lastDay < forClass.date;
  const isRenewable = canRenew(held, today) || isPending;
  if (!endsFirst && !(isRenewable && today >= renewalOpens(lastDay))) return null;

  const ends = `Your membership ends ${endDayLabel(lastDay, today)}`;
  const advice = (): string => {
    if (isPending) return 'Your renewal is not paid for yet.';
    if (!isRenewable) return `You can renew from ${dateLabel(renewalOpens(lastDay))}.`;
    return endsFirst ? 'Renew to be covered on the day.' : 'Renew to keep booking classes.';
  };
  return (
    <Callout
      tone="caution"
      title={endsFirst ? `${ends}, before this class` : ends}
      detail={advice()}
    >
      {isRenewable && button('Renew')}
    </Callout>
  );
}
