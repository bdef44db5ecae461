import { Button, Callout, Card, RoundButton, Section, space, Text } from '@fitness/ui';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { type Control, useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Actions } from '@/components/shell/Actions';
import { toDraft } from '@/forms/draft';
import type { Draft, RowsField } from '@/forms/fields';

interface RowsProps {
  control: Control<Draft>;
  field: RowsField;
  style: StyleProp<ViewStyle>;
  /** Draws the fields of the row at this path. */
  children: (path: string) => ReactNode;
}

/** A list within a form, such as the centre's contacts. */
export function Rows({ control, field, style, children }: RowsProps): ReactNode {
  const { name, label, hint, noun, next } = field;
  const { fields: rows, append, remove } = useFieldArray({ control, name });
  const last: Draft | undefined = useWatch({ control, name })?.at(-1);
  const error = useFormState({ control, name }).errors[name]?.root?.message;
  return (
    <View style={style}>
      <Section title={label}>
        {!!hint && (
          <Text variant="small" tone="secondary">
            {hint}
          </Text>
        )}
        {rows.map(({ id }, index) => (
          <Card key={id}>
            <View role="group" aria-label={`${noun} ${index + 1}`} style={styles.row}>
              <View style={styles.fields}>{children(`${name}.${index}`)}</View>
              <View style={styles.remove}>
                <RoundButton
                  icon={Trash}
                  label={`Remove ${noun} ${index + 1}`}
                  onPress={() => remove(index)}
                />
              </View>
            </View>
          </Card>
        ))}
        {typeof error === 'string' && <Callout tone="bad" title={error} />}
        <Actions>
          <Button
            label={`Add ${noun}`}
            kind="secondary"
            icon={Plus}
            compact
            onPress={() => append(toDraft(field.fields, next?.(last) ?? {}))}
          />
        </Actions>
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.lg },
  fields: { flex: 1 },
  remove: { paddingTop: space.xl + space.xs },
});
