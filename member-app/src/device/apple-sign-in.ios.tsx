import { useScheme } from '@fitness/ui';
import * as Apple from 'expo-apple-authentication';
import { StyleSheet } from 'react-native';
import { SignInCancelled, signInWithIdentity } from '@/lib/sign-in';
import type { AppleSignIn } from './apple-sign-in.types';

const { FULL_NAME, EMAIL } = Apple.AppleAuthenticationScope;
const HEIGHT = 52;

// Apple gives the name only the first time, so it is kept for a retry if the server was not reached.
const namesByUser = new Map<string, string>();

export const appleSignIn: AppleSignIn = {
  needs: 'native',
  signIn: () =>
    signInWithIdentity(async (nonce) => {
      const { user, fullName, identityToken, authorizationCode } = await Apple.signInAsync({
        nonce,
        requestedScopes: [FULL_NAME, EMAIL],
      }).catch((error: { code?: string }) => {
        throw error.code === 'ERR_REQUEST_CANCELED' ? new SignInCancelled() : error;
      });
      if (!identityToken) throw new Error('Apple sent no identity token');
      const name = [fullName?.givenName, fullName?.familyName].filter(Boolean).join(' ');
      if (name) namesByUser.set(user, name);
      return { identityToken, authorizationCode, name: namesByUser.get(user) };
    }),
  Button: function AppleButton({ onPress, busy }) {
    const { WHITE, BLACK } = Apple.AppleAuthenticationButtonStyle;
    return (
      <Apple.AppleAuthenticationButton
        buttonType={Apple.AppleAuthenticationButtonType.SIGN_IN}
        buttonStyle={useScheme() === 'dark' ? WHITE : BLACK}
        cornerRadius={HEIGHT / 2}
        onPress={onPress}
        style={[styles.button, busy && styles.busy]}
      />
    );
  },
};

const styles = StyleSheet.create({ button: { height: HEIGHT }, busy: { opacity: 0.5 } });
