import { Button, Sheet, Text } from '@fitness/ui';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { copy } from '@/device/clipboard';
import { useCopyFallback } from '@/stores/copy-fallback';

function close(): void {
  useCopyFallback.setState({ fallback: null });
}

/** Appears over any screen when a call, an e-mail or directions could not be opened. */
export function CopyFallbackSheet(): ReactNode {
  const { fallback } = useCopyFallback();
  if (!fallback) return null;
  const { title, what, value } = fallback;
  const take = (): void => {
    close();
    void copy(what, value);
  };
  return (
    <Sheet
      title={title}
      onClose={close}
      footer={<Button icon={Copy} label={`Copy ${what.toLowerCase()}`} onPress={take} />}
    >
      <Text tone="secondary">You can copy this and use it somewhere else.</Text>
      <Text selectable variant="heading">
        {value}
      </Text>
    </Sheet>
  );
}
