import { ConfirmSheet, Text } from '@fitness/ui';
import type { ReactNode } from 'react';

interface DiscardDialogProps {
  /** The title of each form whose text would go. */
  what: string;
  onDiscard: () => void;
  onClose: () => void;
}

export function DiscardDialog({ what, onDiscard, onClose }: DiscardDialogProps): ReactNode {
  return (
    <ConfirmSheet
      destructive
      title="Discard what you typed?"
      confirmLabel="Discard"
      keepLabel="Keep it"
      onConfirm={onDiscard}
      onClose={onClose}
    >
      <Text>Not saved yet: {what}.</Text>
    </ConfirmSheet>
  );
}
