import type { ServerConfig, SignedIn } from '@fitness/contract';
import type { ComponentType } from 'react';

/** Sign in with Apple, as this platform does it. */
export interface AppleSignIn {
  /** The server setting that this way needs. */
  needs: keyof ServerConfig['signIn'];
  /** Rejects with `SignInCancelled` if the member backs out. */
  signIn: () => Promise<SignedIn>;
  Button: ComponentType<{ onPress: () => void; busy: boolean }>;
}
