import { errorMessage, useNow } from '@fitness/client/react';
import type { IssuedCode } from '@fitness/contract';
import { inDublin } from '@fitness/time';
import { Button, Callout, Card, QrCode, space, Text } from '@fitness/ui';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { copy } from '@/device/clipboard';
import { useDeviceCodeMutation } from '@/hooks/sign-in-codes';

export function DeviceCode(): ReactNode {
  const [issued, setIssued] = useState<IssuedCode>();
  const { mutate, isPending, error, offline } = useDeviceCodeMutation(setIssued);
  const expiresAt = issued?.expiresAt ?? undefined;
  const now = useNow(expiresAt);
  const isLive = issued && expiresAt && now < Date.parse(expiresAt);
  const make = (): void => {
    // The server voids the last code even if the new one never arrives.
    setIssued(undefined);
    mutate();
  };
  return (
    <>
      <Text tone="secondary">
        Scan the code with the other device’s camera, or choose “I have a code” on its Sign in
        screen. Whoever has the code can sign in as you.
      </Text>
      {isLive && (
        <Card style={styles.card}>
          <QrCode text={issued.link} label="QR code of the sign-in link" />
          <Text selectable variant="strong" style={styles.centred}>
            {issued.code}
          </Text>
          <Text variant="small" tone="secondary" style={styles.centred}>
            It works once, until {inDublin(expiresAt).time}.
          </Text>
          <Button kind="secondary" label="Copy link" onPress={() => copy('Link', issued.link)} />
        </Card>
      )}
      {issued && !isLive && <Callout announce title="That code has expired" />}
      {error && <Callout tone="bad" title="Couldn’t make a code" detail={errorMessage(error)} />}
      {offline && <Callout title="Reconnect to make a code" />}
      <Button
        kind={isLive ? 'quiet' : 'primary'}
        label={issued ? 'Make a new code' : 'Make a code'}
        busy={isPending}
        disabled={offline}
        onPress={make}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, padding: space.gutter },
  centred: { textAlign: 'center' },
});
