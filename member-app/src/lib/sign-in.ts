import { type AppleCredential, type SignedIn, signInWithApple } from '@fitness/contract';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { call } from './api';

/** The member closed Apple's sheet or page. */
export class SignInCancelled extends Error {}

type Identify = (nonceHash: string) => Promise<Omit<AppleCredential, 'nonce'>>;

/** Apple is given only the nonce's hash, so a stolen identity token is no use without this phone. */
export async function newNonce(): Promise<{ nonce: string; nonceHash: string }> {
  const nonce = randomUUID();
  return { nonce, nonceHash: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce) };
}

export async function signInWithIdentity(identify: Identify): Promise<SignedIn> {
  const { nonce, nonceHash } = await newNonce();
  const identity = await identify(nonceHash);
  return call(signInWithApple, { body: { ...identity, nonce } });
}
