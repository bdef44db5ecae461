import { useNow } from '@fitness/client/react';
import type { MemberDetails } from '@fitness/contract';
import { canRenew } from '@fitness/rules';
import { inDublin } from '@fitness/time';
import { Button, Callout, Section, Text } from '@fitness/ui';
import { type ReactNode, useState } from 'react';
import { Actions } from '@/components/shell/Actions';
import { MembershipCard, type OpenSheet } from './MembershipCard';
import type { Rejection } from './MembershipForm';
import { GrantSheet, RenewSheet } from './PaymentSheets';

export function MembershipSection({ member }: { member: MemberDetails }): ReactNode {
  const today = inDublin(useNow()).date;
  // Both are held here, so that they outlast a refetch that brings another desk's change.
  const [sheet, setSheet] = useState<OpenSheet>();
  const [rejection, setRejection] = useState<Rejection>();
  const open = (next: OpenSheet): void => setSheet(() => next);

  const held = [member.membership, member.renewal].filter((each) => each !== null);
  const canGrant =
    member.renewal?.status !== 'active' && held.every(({ status }) => status !== 'pending');
  return (
    <Section title="Membership">
      {rejection && (
        <Callout tone="bad" {...rejection}>
          <Button
            compact
            kind="secondary"
            label="Dismiss"
            onPress={() => setRejection(undefined)}
          />
        </Callout>
      )}
      {held.length === 0 && (
        <Text tone="secondary">None yet. They can join in the app, or you can grant one.</Text>
      )}
      {held.map((membership) => (
        <MembershipCard key={membership.id} {...{ member, membership, today }} onOpen={open} />
      ))}
      {canGrant && (
        <Actions>
          {canRenew(member, today) && (
            <Button
              compact
              label="Renew"
              onPress={() => open((host) => <RenewSheet {...{ ...host, member, today }} />)}
            />
          )}
          <Button
            compact
            kind="secondary"
            label="Grant a membership"
            onPress={() => open((host) => <GrantSheet {...{ ...host, member, today }} />)}
          />
        </Actions>
      )}
      {sheet?.({
        onClose: () => setSheet(undefined),
        onRejected: (next) => {
          setSheet(undefined);
          setRejection(next);
        },
      })}
    </Section>
  );
}
