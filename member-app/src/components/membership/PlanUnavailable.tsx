import { QueryBoundary } from '@fitness/client/react';
import { Button, EmptyView } from '@fitness/ui';
import IdCard from 'lucide-react-native/icons/id-card';
import type { ReactNode } from 'react';
import { DetailScreen } from '@/components/shell/DetailScreen';
import { SignInFirst } from '@/components/shell/SignInFirst';
import { useAccountQuery } from '@/hooks/account';
import { useConfigQuery } from '@/hooks/config';
import { useMembershipTypesQuery } from '@/hooks/memberships';
import { goBack } from '@/lib/navigation';

interface PlanUnavailableProps {
  verb: 'Join' | 'Renew';
  name: string | undefined;
  reason?: string;
}

/** In place of the form: while it loads, for a visitor, or when the plan cannot be bought. */
export function PlanUnavailable({ verb, name, reason }: PlanUnavailableProps): ReactNode {
  const types = useMembershipTypesQuery();
  const account = useAccountQuery();
  const config = useConfigQuery();
  const awaited = [types, account, config].find((query) => query.isEnabled && !query.data) ?? types;
  return (
    <DetailScreen
      parent="/memberships"
      label={verb}
      title={name ?? 'Membership'}
      queries={[types, account]}
    >
      <SignInFirst to={`${verb.toLowerCase()} a membership`}>
        <QueryBoundary<unknown> query={awaited}>
          {() => (
            <EmptyView icon={IdCard} title={reason ?? 'No longer on sale'}>
              <Button label="See memberships" onPress={() => goBack('/memberships')} />
            </EmptyView>
          )}
        </QueryBoundary>
      </SignInFirst>
    </DetailScreen>
  );
}
