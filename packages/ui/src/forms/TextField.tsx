import { type ReactNode, type Ref, useId } from 'react';
import type { TextInput as NativeInput } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { themed } from '../theme/themed';
import { radius, space } from '../theme/tokens';
import { FormField, type FormFieldProps, fieldAriaProps } from './FormField';

export interface TextFieldProps
  extends FormFieldProps,
    Omit<TextInputProps, keyof FormFieldProps | 'ref' | 'mode'> {
  ref?: Ref<NativeInput>;
}

export function TextField({ label, hint, error, style, ...input }: TextFieldProps): ReactNode {
  const styles = useStyles();
  const noteId = useId();
  const field = { label, hint, error };
  return (
    <FormField {...field} style={style} noteId={noteId}>
      <TextInput
        mode="outlined"
        dense
        error={!!error}
        style={styles.input}
        outlineStyle={styles.outline}
        contentStyle={input.multiline ? styles.manyLines : styles.oneLine}
        {...fieldAriaProps(field, noteId)}
        {...input}
      />
    </FormField>
  );
}

const useStyles = themed((palette) => ({
  input: { fontSize: 16, backgroundColor: palette.card },
  outline: { borderRadius: radius.field },
  oneLine: { minHeight: 48 },
  manyLines: { minHeight: 120, paddingTop: space.md, paddingBottom: space.md },
}));
