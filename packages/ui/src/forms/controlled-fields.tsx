import type { ReactNode } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { PickerField, type PickerFieldProps } from './PickerField';
import { SwitchRow, type SwitchRowProps } from './SwitchRow';
import { TextField, type TextFieldProps } from './TextField';

// The fields, bound to react-hook-form: `<FormText control={form.control} name="room" label="Room" />`

type Controlled<Props, Values extends FieldValues, Output> = Omit<Props, 'value' | 'onChange'> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

export function FormText<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Controlled<TextFieldProps, Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={String(field.value ?? '')}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

export function FormPicker<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Controlled<PickerFieldProps<string>, Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <PickerField
      value={field.value ?? ''}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

export function FormSwitch<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Controlled<SwitchRowProps, Values, Output>): ReactNode {
  const { field } = useController({ control, name });
  return <SwitchRow flush value={!!field.value} onChange={field.onChange} {...props} />;
}
