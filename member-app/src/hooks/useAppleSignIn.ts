import type { WebSignInReturn } from '@fitness/contract';
import { Link, useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { appleSignIn } from '@/device/apple-sign-in';
import { ownPath } from '@/lib/navigation';
import type { SignInWay } from './useSignIn';
import type { Write } from './useWrite';

/** The address of the screen under this one, unless that is a tab. */
function usePathBelow(): string | undefined {
  const below = useNavigation().getState()?.routes.at(-2);
  return (
    below && ownPath(Link.resolveHref({ pathname: `/${below.name}`, params: { ...below.params } }))
  );
}

/** Returns how to start. A sign-in that reaches this screen by its return address is finished. */
export function useAppleSignIn(write: Write<SignInWay>): () => void {
  const { code, error, from } = useLocalSearchParams<WebSignInReturn>();
  const origin = usePathBelow() ?? ownPath(from);

  const resume = useEffectEvent((returned: WebSignInReturn) => {
    const { finish } = appleSignIn;
    if (finish) write.mutate({ id: 'apple', signIn: () => finish(returned) });
  });
  useEffect(() => {
    if (code || error) resume({ code, error });
  }, [code, error]);

  return () => write.mutate({ id: 'apple', signIn: () => appleSignIn.signIn(origin) });
}
