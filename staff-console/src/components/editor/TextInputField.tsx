import { dateInput } from '@fitness/contract';
import { fullDayLabel } from '@fitness/time';
import { FormText } from '@fitness/ui';
import type { ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Draft, TextKind } from '@/forms/fields';

interface TextInputFieldProps {
  control: Control<Draft>;
  name: string;
  kind: TextKind;
  label: string;
  hint?: string;
  style: StyleProp<ViewStyle>;
  onEnter?: () => void;
}

const KEYPADS: Partial<Record<TextKind, 'numeric' | 'decimal'>> = {
  integer: 'numeric',
  euro: 'decimal',
};

const LINE_LENGTH = 80;
const MAX_LINES = 16;

/** About how tall a box must be to show this text. */
function linesIn(text: string): number {
  const wrapped = text.split('\n').map(({ length }) => Math.floor(length / LINE_LENGTH) + 1);
  return Math.min(
    MAX_LINES,
    wrapped.reduce((sum, lines) => sum + lines),
  );
}

/** A text field. A date is read back in words, so that a slip shows before it is saved. */
export function TextInputField({ kind, hint, onEnter, ...bound }: TextInputFieldProps): ReactNode {
  const typed = useWatch({ control: bound.control, name: bound.name });
  const date = kind === 'date' ? dateInput.safeParse(typed).data : undefined;
  const multiline = kind === 'multiline' || kind === 'lines';
  return (
    <FormText
      {...bound}
      hint={date ? `${fullDayLabel(date)} ${date.slice(0, 4)}` : hint}
      placeholder={kind === 'date' ? 'dd/mm/yyyy' : undefined}
      inputMode={KEYPADS[kind]}
      autoComplete="off"
      multiline={multiline}
      numberOfLines={multiline ? linesIn(typed ?? '') : undefined}
      blurOnSubmit={false}
      onSubmitEditing={multiline ? undefined : onEnter}
    />
  );
}
