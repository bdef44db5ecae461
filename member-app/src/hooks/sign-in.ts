import {
  getSampleMembers,
  issueSampleIdentity,
  type SignedIn,
  type WebSignInReturn,
} from '@fitness/contract';
import { Link, useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { appleSignIn } from '@/device/apple-sign-in';
import { call } from '@/lib/api';
import { ownPath } from '@/lib/navigation';
import { signInWithIdentity } from '@/lib/sign-in';
import { saveToken } from '@/stores/token';
import {
  type EndpointQuery,
  type OnlineMutation,
  useEndpointQuery,
  useOnlineMutation,
} from './endpoint';

interface SignInMethod {
  /** Tells the screen which of its buttons is busy. */
  id: string;
  signIn: () => Promise<SignedIn>;
}

export type SignInMutation = OnlineMutation<SignInMethod>;

/** The screen shows a failure itself, beside a way to try again. */
export function useSignInMutation(): SignInMutation {
  return useOnlineMutation({
    mutationFn: async ({ signIn }: SignInMethod) => saveToken((await signIn()).token),
    onError: () => {},
  });
}

export function useSampleMembersQuery(): EndpointQuery<typeof getSampleMembers> {
  return useEndpointQuery(getSampleMembers);
}

/** The demo's stand-in signs the identity token, and the real verifier checks it. */
export function signInAsSample(id: string): Promise<SignedIn> {
  return signInWithIdentity((nonceHash) =>
    call(issueSampleIdentity, { params: { id }, body: { nonceHash } }),
  );
}

/** The address of the screen under this one, unless that is a tab. */
function usePathBelow(): string | undefined {
  const below = useNavigation().getState()?.routes.at(-2);
  return (
    below && ownPath(Link.resolveHref({ pathname: `/${below.name}`, params: { ...below.params } }))
  );
}

/** Returns how to start. A sign-in that reaches this screen by its return address is finished. */
export function useAppleSignIn(mutation: SignInMutation): () => void {
  const { code, error, from } = useLocalSearchParams<WebSignInReturn>();
  const origin = usePathBelow() ?? ownPath(from);

  const resume = useEffectEvent((returned: WebSignInReturn) => {
    const { finish } = appleSignIn;
    if (finish) mutation.mutate({ id: 'apple', signIn: () => finish(returned) });
  });
  useEffect(() => {
    if (code || error) resume({ code, error });
  }, [code, error]);

  return () => mutation.mutate({ id: 'apple', signIn: () => appleSignIn.signIn(origin) });
}
