import type { AppleSignIn } from './apple-sign-in.types';

/** Apple's own sheet exists only on iOS. */
export const appleSignIn: AppleSignIn | undefined = undefined;
