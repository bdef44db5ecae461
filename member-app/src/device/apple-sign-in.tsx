import {
  beginWebSignIn,
  finishWebSignIn,
  HttpError,
  type SignedIn,
  WEB_SIGN_IN_EXPIRED,
  type WebSignInReturn,
} from '@fitness/contract';
import { call } from '@/lib/api';
import { newNonce, SignInCancelled } from '@/lib/sign-in';
import { AppleButton } from './AppleButton';
import type { AppleSignIn } from './apple-sign-in.types';
import { signInBrowser } from './sign-in-browser';

async function finish({ code, error }: WebSignInReturn): Promise<SignedIn> {
  if (error === 'cancelled') throw new SignInCancelled();
  if (error === 'refused') throw new HttpError('unauthorized', 'Apple could not sign you in');
  const nonce = await signInBrowser.readNonce();
  if (!code || !nonce) throw new HttpError('unauthorized', WEB_SIGN_IN_EXPIRED);
  return call(finishWebSignIn, { body: { code, nonce } });
}

/** Apple's own sheet exists only on iOS. Android and browsers go through its web page. */
export const appleSignIn: AppleSignIn = {
  needs: 'web',
  async signIn(from) {
    const { nonce, nonceHash } = await newNonce();
    const page = await call(beginWebSignIn, { body: { nonceHash, app: signInBrowser.app, from } });
    await signInBrowser.saveNonce(nonce);
    return finish(await signInBrowser.visit(page));
  },
  finish,
  Button: AppleButton,
};
