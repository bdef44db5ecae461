import { issueSampleIdentity } from '@fitness/contract';
import { expect, jest, test } from '@jest/globals';
import { signInAsync } from 'expo-apple-authentication';
import { appleSignIn } from '@/device/apple-sign-in.ios';
import { call } from '@/lib/api';
import { SignInCancelled } from '@/lib/sign-in';
import { centre } from './support/app';

jest.mock('expo-apple-authentication', () => ({
  signInAsync: jest.fn(),
  AppleAuthenticationScope: { FULL_NAME: 0, EMAIL: 1 },
}));

/** Apple's sheet, which signs the nonce just as it is given. */
function answerSheet(fullName: object | null) {
  jest.mocked(signInAsync).mockImplementationOnce(async (options) => {
    const request = { params: { id: 'no-membership' }, body: { nonceHash: options?.nonce ?? '' } };
    const { identityToken } = await call(issueSampleIdentity, request);
    return { user: 'apple-user', identityToken, authorizationCode: null, fullName } as never;
  });
}

test('the name that Apple gives once survives a failed first try', async () => {
  await centre.fail({ path: '/api/auth/apple', fault: '500', times: 1 });
  answerSheet({ givenName: 'Síle', familyName: 'Ní Bhriain' });
  await expect(appleSignIn.signIn()).rejects.toMatchObject({ reason: 'server' });

  answerSheet(null);
  expect((await appleSignIn.signIn()).user.name).toBe('Síle Ní Bhriain');
});

test('closing the sheet is a cancellation, not a failure', async () => {
  jest.mocked(signInAsync).mockRejectedValueOnce({ code: 'ERR_REQUEST_CANCELED' });
  await expect(appleSignIn.signIn()).rejects.toBeInstanceOf(SignInCancelled);
});
