import type { SignedIn } from '@fitness/contract';
import { beginSession } from '@/stores/session';
import { useWrite, type Write } from './useWrite';

export interface SignInWay {
  /** Tells the screen which of its buttons is busy. */
  id: string;
  signIn: () => Promise<SignedIn>;
}

/** The screen shows a failure itself, beside a way to try again. */
export function useSignIn(): Write<SignInWay> {
  return useWrite({
    mutationFn: async ({ signIn }: SignInWay) => beginSession((await signIn()).token),
    onError: () => {},
  });
}
