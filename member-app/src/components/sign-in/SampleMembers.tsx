import { QueryBoundary } from '@fitness/client/react';
import { Pill, Row, RowGroup, Section, Skeleton, Text } from '@fitness/ui';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { type SignInMutation, signInAsSample, useSampleMembersQuery } from '@/hooks/sign-in';

export function SampleMembers({ mutation }: { mutation: SignInMutation }): ReactNode {
  const query = useSampleMembersQuery();
  const working = (
    <View>
      <Pill label="Signing in…" />
    </View>
  );
  return (
    <Section title="Try a sample member">
      <QueryBoundary query={query} skeleton={<Skeleton rows={3} height={60} />}>
        {({ members }) => (
          <RowGroup>
            {members.map(({ id, name, about }) => (
              <Row
                key={id}
                role="button"
                icon={UserRound}
                title={name}
                detail={about}
                end={mutation.isPending && mutation.variables?.id === id ? working : undefined}
                onPress={() => mutation.mutate({ id, signIn: () => signInAsSample(id) })}
              />
            ))}
          </RowGroup>
        )}
      </QueryBoundary>
      <Text variant="small" tone="secondary">
        At a real centre, members sign in with Apple.
      </Text>
    </Section>
  );
}
