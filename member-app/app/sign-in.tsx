import { QueryBoundary } from '@fitness/client/react';
import { Skeleton, Text } from '@fitness/ui';
import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useCallback } from 'react';
import { PrivacyLink } from '@/components/centre/PrivacyLink';
import { DetailScreen } from '@/components/shell/DetailScreen';
import { Hero } from '@/components/shell/Hero';
import { SignInChoices } from '@/components/sign-in/SignInChoices';
import { useConfigQuery } from '@/hooks/config';
import { goBack, ownPath } from '@/lib/navigation';
import { useSignedIn } from '@/stores/token';

export default function SignIn(): ReactNode {
  const config = useConfigQuery();
  const signedIn = useSignedIn();
  // A browser loses the screens behind this one on its way through Apple's page.
  const parent = ownPath(useLocalSearchParams().from) ?? '/account';
  useFocusEffect(
    useCallback(() => {
      if (signedIn) goBack(parent);
    }, [signedIn, parent]),
  );
  return (
    <DetailScreen
      parent={parent}
      title="Sign"
      accent="in"
      hero={<Hero motif="track" tone="accent" />}
    >
      <Text tone="secondary">
        Members book classes, join waitlists and keep their plans in one place. New here? Sign in
        first, then choose a membership.
      </Text>
      <QueryBoundary query={config} skeleton={<Skeleton rows={1} height={52} />}>
        {(data) => <SignInChoices config={data} />}
      </QueryBoundary>
      <PrivacyLink />
    </DetailScreen>
  );
}
