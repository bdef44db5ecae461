import type { ReactNode } from 'react';
import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';

interface ConfirmSheetProps extends Omit<SheetProps, 'footer'> {
  confirmLabel: string;
  /** What closing the sheet means, such as "Keep booking". */
  keepLabel: string;
  onConfirm: () => void;
  destructive?: boolean;
  busy?: boolean;
  disabled?: boolean;
}

/** Asks for confirmation. Its children state the consequence. */
export function ConfirmSheet(props: ConfirmSheetProps): ReactNode {
  const { confirmLabel, keepLabel, onConfirm, destructive, busy, disabled, ...sheet } = props;
  return (
    <Sheet
      {...sheet}
      footer={
        <>
          <Button
            label={confirmLabel}
            kind={destructive ? 'destructive' : 'primary'}
            busy={busy}
            disabled={disabled}
            onPress={onConfirm}
          />
          <Button label={keepLabel} kind="secondary" disabled={busy} onPress={sheet.onClose} />
        </>
      }
    />
  );
}
