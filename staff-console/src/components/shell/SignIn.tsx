import { errorMessage } from '@fitness/client/react';
import { HttpError } from '@fitness/contract';
import { Button, Callout, space, TextField, Title } from '@fitness/ui';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSignInMutation } from '@/hooks/staff-key';
import { useSessionStore } from '@/stores/session';

function signInError(error: Error): string {
  return error instanceof HttpError
    ? 'This is not a staff key, or it has been revoked'
    : errorMessage(error);
}

export function SignIn(): ReactNode {
  const revoked = useSessionStore(({ name }) => name);
  const [key, setKey] = useState('');
  const { mutate, isPending, error } = useSignInMutation();
  const submit = (): void => mutate(key.trim());
  return (
    <ScrollView role="main" contentContainerStyle={styles.page}>
      <View style={styles.form}>
        <Title label="Sports centre" title="Staff" accent="console" />
        {revoked !== null && (
          <Callout
            announce
            tone="caution"
            title={`The key “${revoked}” no longer works`}
            detail="Sign in with another. Anything that you were typing is kept."
          />
        )}
        <TextField
          autoFocus
          secureTextEntry
          autoComplete="off"
          label="Staff key"
          hint="Whoever runs the server makes one with “fitness-booking staff-key add”. It is kept until this tab is closed."
          error={error ? signInError(error) : undefined}
          value={key}
          onChangeText={setKey}
          blurOnSubmit={false}
          onSubmitEditing={submit}
        />
        <Button label="Sign in" busy={isPending} onPress={submit} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.xl },
  form: { width: '100%', maxWidth: 420, gap: space.gutter },
});
