import { type ReactNode, useId } from 'react';
import type { ChoiceProps } from '../parts/Segmented';
import { described, Labelled, type LabelledProps } from './Labelled';
import { Select } from './Select';

export interface PickerFieldProps<Value extends string> extends LabelledProps, ChoiceProps<Value> {
  disabled?: boolean;
}

export function PickerField<Value extends string>(props: PickerFieldProps<Value>): ReactNode {
  const { hint, error, style, ...select } = props;
  const noteId = useId();
  return (
    <Labelled label={props.label} hint={hint} error={error} style={style} noteId={noteId}>
      <Select {...select} access={described(props, noteId)} />
    </Labelled>
  );
}
