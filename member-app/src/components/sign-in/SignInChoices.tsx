import { errorMessage } from '@fitness/client/react';
import { HttpError, type ServerConfig } from '@fitness/contract';
import { Button, Callout, Text } from '@fitness/ui';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { appleSignIn } from '@/device/apple-sign-in';
import { useAppleSignIn, useSignInMutation } from '@/hooks/sign-in';
import { SignInCancelled } from '@/lib/sign-in';
import { SampleMembers } from './SampleMembers';

function Failure({ error, onRetry }: { error: Error; onRetry: () => void }): ReactNode {
  if (error instanceof SignInCancelled) {
    return (
      <Callout announce title="Sign-in cancelled" detail="You can keep browsing as a visitor." />
    );
  }
  const title = error instanceof HttpError ? 'Sign-in was refused' : 'Couldn’t sign you in';
  return (
    <Callout tone="bad" title={title} detail={errorMessage(error)}>
      <Button compact kind="secondary" label="Try again" onPress={onRetry} />
    </Callout>
  );
}

export function SignInChoices({ config }: { config: ServerConfig }): ReactNode {
  const mutation = useSignInMutation();
  const { error, variables: input } = mutation;
  const startApple = useAppleSignIn(mutation);
  const hasApple = config.demo || config.signIn[appleSignIn.needs];

  const choices = (): ReactNode => {
    if (config.demo) return <SampleMembers mutation={mutation} />;
    return hasApple && <appleSignIn.Button busy={mutation.isPending} onPress={startApple} />;
  };
  return (
    <>
      {error && input && (
        <Failure error={error} onRetry={config.demo ? () => mutation.mutate(input) : startApple} />
      )}
      {choices()}
      <Button
        label="I have a code"
        kind={hasApple ? 'secondary' : 'primary'}
        onPress={() => router.push('/code')}
      />
      <Text variant="small" tone="secondary">
        {hasApple && 'Already a member of the centre, or no Apple account? '}
        Use the link that the centre sent you, or ask reception for a code.
      </Text>
    </>
  );
}
