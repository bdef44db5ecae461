import { QueryBoundary } from '@fitness/client/react';
import { getSampleMembers } from '@fitness/contract';
import { Pill, Row, RowGroup, Section, Skeleton, Text } from '@fitness/ui';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useRead } from '@/hooks/useRead';
import type { SignInWay } from '@/hooks/useSignIn';
import type { Write } from '@/hooks/useWrite';
import { signInAsSample } from '@/lib/sign-in';

export function SampleMembers({ write }: { write: Write<SignInWay> }): ReactNode {
  const read = useRead(getSampleMembers);
  const working = (
    <View>
      <Pill label="Signing in…" />
    </View>
  );
  return (
    <Section title="Try a sample member">
      <QueryBoundary query={read} skeleton={<Skeleton rows={3} height={60} />}>
        {({ members }) => (
          <RowGroup>
            {members.map(({ id, name, about }) => (
              <Row
                key={id}
                role="button"
                icon={UserRound}
                title={name}
                detail={about}
                end={write.isPending && write.variables?.id === id ? working : undefined}
                onPress={() => write.mutate({ id, signIn: () => signInAsSample(id) })}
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
