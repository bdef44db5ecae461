import type { ServerConfig, SignedIn, WebSignInReturn } from '@fitness/contract';
import type { ComponentType } from 'react';

/** Sign in with Apple, as this platform does it. */
export interface AppleSignIn {
  /** The server setting that this flow needs. */
  needs: keyof ServerConfig['signIn'];
  /** Rejects with `SignInCancelled` if the member backs out. `from` is the screen to come back to. */
  signIn: (from?: string) => Promise<SignedIn>;
  /** Completes a sign-in that came back by a link, after the app itself had been closed. */
  finish?: (returned: WebSignInReturn) => Promise<SignedIn>;
  Button: ComponentType<{ onPress: () => void; busy: boolean }>;
}
