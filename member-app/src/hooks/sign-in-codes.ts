import {
  type CodePreview,
  createDeviceCode,
  type IssuedCode,
  linkAppleIdentity,
  previewCode,
  signInWithCode,
} from '@fitness/contract';
import { randomUUID } from 'expo-crypto';
import { call } from '@/lib/api';
import { queryClient } from '@/lib/query-client';
import { MEMBER_DATA } from '@/lib/query-keys';
import { saveToken } from '@/stores/token';
import { forgetSignIn } from './account';
import { type OnlineMutation, useOnlineMutation } from './endpoint';

// Each of these screens shows a failure itself.

/** Lets this run of the app use a code again if the response was lost. */
let nonce: string | undefined;

/** Any member who is signed in is signed out, once the code has worked. */
export function useCodeSignInMutation(onSuccess: () => void): OnlineMutation<string> {
  return useOnlineMutation({
    mutationFn: async (code: string) => {
      nonce ??= randomUUID();
      const { token } = await call(signInWithCode, { body: { code, nonce } });
      await forgetSignIn();
      await saveToken(token);
    },
    onSuccess,
    onError: () => {},
  });
}

export function usePreviewCodeMutation(
  onSuccess: (preview: CodePreview, code: string) => void,
): OnlineMutation<string> {
  return useOnlineMutation({
    mutationFn: (code: string) => call(previewCode, { body: { code } }),
    onSuccess,
    onError: () => {},
  });
}

/** The same token then belongs to the centre's record, so nothing cached for it still holds. */
export function useLinkIdentityMutation(onSuccess: () => void): OnlineMutation<string> {
  return useOnlineMutation({
    mutationFn: (code: string) =>
      call(linkAppleIdentity, { body: { code } }).finally(() => {
        void queryClient.resetQueries({ queryKey: MEMBER_DATA });
      }),
    onSuccess,
    onError: () => {},
  });
}

export function useDeviceCodeMutation(
  onSuccess: (issued: IssuedCode) => void,
): OnlineMutation<void> {
  return useOnlineMutation({
    mutationFn: () => call(createDeviceCode),
    onSuccess,
    onError: () => {},
  });
}
