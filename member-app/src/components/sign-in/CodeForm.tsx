import { errorMessage } from '@fitness/client/react';
import { type CodePreview, HttpError, typedCode } from '@fitness/contract';
import { Button, Callout, FormText, Text, toast } from '@fitness/ui';
import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { hasWayBack } from '@/components/account/way-back';
import { DetailScreen } from '@/components/shell/DetailScreen';
import { useCodeSignInMutation, usePreviewCodeMutation } from '@/hooks/sign-in-codes';
import { goBack } from '@/lib/navigation';
import { useSignedIn } from '@/stores/token';
import { ConfirmAccountChange } from './ConfirmAccountChange';

/** Nothing is sent until the button is pressed, since mail scanners open links. */
export function CodeForm({ linked }: { linked: string }): ReactNode {
  const signedIn = useSignedIn();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(typedCode),
    defaultValues: { code: linked },
  });
  const [preview, setPreview] = useState<CodePreview & { code: string; canReturn: boolean }>();
  const finish = (): void => {
    setPreview(undefined);
    toast.success('You’re signed in');
    // A link opens on top of whatever the app last showed, which may have been another member's.
    if (linked) router.dismissTo('/account');
    else goBack('/account');
  };
  const signIn = useCodeSignInMutation(finish);
  const check = usePreviewCodeMutation(async (found, code) =>
    setPreview({ ...found, code, canReturn: await hasWayBack() }),
  );
  const { mutate, error, offline } = signedIn ? check : signIn;
  const submit = handleSubmit(({ code }) => {
    setPreview(undefined);
    if (!offline) mutate(code);
  });
  const wrongCode = error instanceof HttpError && (error.fields?.code ?? error.message);

  const footer = (
    <>
      {error && !wrongCode && (
        <Callout tone="bad" title="Couldn’t check the code" detail={errorMessage(error)} />
      )}
      {offline && <Callout title="Reconnect to use this code" />}
      <Button
        label={signedIn ? 'Continue' : 'Sign in'}
        busy={signIn.isPending || check.isPending}
        disabled={offline}
        onPress={submit}
      />
    </>
  );
  return (
    <DetailScreen parent="/account" title="Your" accent="code" footer={footer}>
      {!!linked && <Text tone="secondary">Your link has filled in the code.</Text>}
      <FormText
        control={control}
        name="code"
        label="Sign-in code"
        hint="16 letters and digits. Capitals and hyphens do not matter"
        {...(wrongCode && { error: wrongCode })}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      {preview?.offer === 'own' && (
        <Callout announce tone="good" title="You’re already signed in to this account">
          <Button compact label="Go to my account" onPress={() => router.dismissTo('/account')} />
        </Callout>
      )}
      <Text variant="small" tone="secondary">
        A code works once. Reception can give you a new one, and so can a device where you are
        signed in, under Account.
      </Text>
      {preview && preview.offer !== 'own' && (
        <ConfirmAccountChange {...preview} onDone={finish} onClose={() => setPreview(undefined)} />
      )}
    </DetailScreen>
  );
}
