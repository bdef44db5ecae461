import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Text } from '../components/Text';
import { space } from '../theme/tokens';

export interface FormFieldProps {
  label: string;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** A control with its label above, and its error or hint below. */
export function FormField(
  props: FormFieldProps & { noteId: string; children: ReactNode },
): ReactNode {
  const { label, hint, error, style, noteId, children } = props;
  return (
    <View style={[styles.field, style]}>
      <Text variant="smallStrong">{label}</Text>
      {children}
      {!!(error ?? hint) && (
        <Text
          id={noteId}
          variant="small"
          tone={error ? 'bad' : 'secondary'}
          role={error ? 'alert' : undefined}
        >
          {error ?? hint}
        </Text>
      )}
    </View>
  );
}

/** Ties a control to its label and note, for screen readers. */
export function fieldAriaProps({ label, hint, error }: FormFieldProps, noteId: string): object {
  const note = error ?? hint;
  return {
    accessibilityLabel: label,
    accessibilityHint: note,
    'aria-invalid': !!error,
    'aria-describedby': note ? noteId : undefined,
  };
}

const styles = StyleSheet.create({ field: { gap: space.xs + 2 } });
