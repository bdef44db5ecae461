import type { IssuedCode } from '@fitness/contract';
import { Button, QrCode, Sheet, Text, toast } from '@fitness/ui';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Actions } from '@/components/shell/Actions';
import { formatDateTime } from '@/lib/format';

async function copy(what: string, text: string): Promise<void> {
  try {
    await navigator.clipboard.writeText(text);
    toast.success(`${what} copied`);
  } catch {
    toast.error('Couldn’t copy. Select it and copy it by hand');
  }
}

interface CodeSheetProps {
  title: string;
  issued: IssuedCode;
  onClose: () => void;
}

/** A new code as a QR code, as text and as a link. */
export function CodeSheet({ title, issued, onClose }: CodeSheetProps): ReactNode {
  const { code, link, expiresAt } = issued;
  const life = expiresAt
    ? `It works once, until ${formatDateTime(expiresAt)}.`
    : 'It works any number of times, until you revoke it.';
  return (
    <Sheet title={title} onClose={onClose} footer={<Button label="Done" onPress={onClose} />}>
      <QrCode text={link} label="QR code of the sign-in link" />
      <Text selectable variant="heading" style={styles.centred}>
        {code}
      </Text>
      <Text selectable variant="small" tone="secondary" style={styles.centred}>
        {link}
      </Text>
      <Actions>
        <Button compact kind="secondary" label="Copy code" onPress={() => copy('Code', code)} />
        <Button compact kind="secondary" label="Copy link" onPress={() => copy('Link', link)} />
      </Actions>
      <Text variant="small" tone="secondary">
        {`${life} Whoever has it can sign in. It cannot be shown again.`}
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({ centred: { textAlign: 'center' } });
