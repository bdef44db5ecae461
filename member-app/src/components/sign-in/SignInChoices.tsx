import { errorMessage } from '@fitness/client/react';
import { HttpError, type ServerConfig } from '@fitness/contract';
import { Button, Callout } from '@fitness/ui';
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

  const choices = (): ReactNode => {
    if (config.demo) return <SampleMembers mutation={mutation} />;
    if (config.signIn[appleSignIn.needs]) {
      return <appleSignIn.Button busy={mutation.isPending} onPress={startApple} />;
    }
    return (
      <Callout
        title="Sign-in isn’t set up for this device"
        detail="You can still browse the timetables. Ask at reception about booking."
      />
    );
  };
  return (
    <>
      {error && input && (
        <Failure error={error} onRetry={config.demo ? () => mutation.mutate(input) : startApple} />
      )}
      {choices()}
    </>
  );
}
