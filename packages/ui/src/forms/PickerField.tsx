import { type ReactNode, useId } from 'react';
import type { ChoiceProps } from '../components/Segmented';
import { FormField, type FormFieldProps, fieldAriaProps } from './FormField';
import { Select } from './Select';

export interface PickerFieldProps<Value extends string> extends FormFieldProps, ChoiceProps<Value> {
  disabled?: boolean;
}

export function PickerField<Value extends string>(props: PickerFieldProps<Value>): ReactNode {
  const { hint, error, style, ...select } = props;
  const noteId = useId();
  return (
    <FormField label={props.label} hint={hint} error={error} style={style} noteId={noteId}>
      <Select {...select} ariaProps={fieldAriaProps(props, noteId)} />
    </FormField>
  );
}
