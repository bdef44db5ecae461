import { errorMessage } from '@fitness/client/react';
import { Callout, ConfirmSheet } from '@fitness/ui';
import type { ComponentProps, ReactNode } from 'react';

export interface MutationSheetProps extends Omit<ComponentProps<typeof ConfirmSheet>, 'busy'> {
  mutation: { isPending: boolean; error: Error | null };
  messageOf?: (error: Error) => string;
}

/** Stays open while the desk's request is under way, and shows why it failed. */
export function MutationSheet({
  mutation: { isPending, error },
  messageOf = errorMessage,
  children,
  onClose,
  ...sheet
}: MutationSheetProps): ReactNode {
  return (
    <ConfirmSheet {...sheet} busy={isPending} onClose={() => isPending || onClose()}>
      {children}
      {error && <Callout tone="bad" title={messageOf(error)} />}
    </ConfirmSheet>
  );
}
