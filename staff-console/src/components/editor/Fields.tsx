import { FormPicker, FormSwitch, space } from '@fitness/ui';
import { Fragment, type ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { type Draft, type Field, visibleFields } from '@/forms/fields';
import { Rows } from './Rows';
import { TextInputField } from './TextInputField';

interface FieldsProps {
  control: Control<Draft>;
  fields: Field[];
  /** The path of the row that these fields are in. */
  row?: string;
  onEnter?: () => void;
}

export function Fields({ control, fields, row, onEnter }: FieldsProps): ReactNode {
  const visibleNames = useWatch({
    control,
    name: row as string,
    compute: (draft: Draft | undefined) =>
      visibleFields(draft ?? {}, fields).map(({ name }) => name),
  });

  function input(field: Field): ReactNode {
    const { label, hint } = field;
    const name = row ? `${row}.${field.name}` : field.name;
    const style = styles[field.width ?? 'full'];
    const bound = { control, name, label };
    switch (field.kind) {
      case 'rows':
        return (
          <Rows control={control} field={field} style={style}>
            {(path) => <Fields control={control} fields={field.fields} row={path} />}
          </Rows>
        );
      case 'switch':
        return (
          <View style={styles.switch}>
            <FormSwitch {...bound} />
          </View>
        );
      case 'select':
      case 'numberSelect':
        return <FormPicker {...bound} hint={hint} options={field.options} style={style} />;
      case 'dateTime': {
        const half = { control, onEnter, style: styles.half };
        return (
          <>
            <TextInputField {...half} kind="date" name={`${name}.date`} label={label} hint={hint} />
            <TextInputField
              {...half}
              kind="text"
              name={`${name}.time`}
              label={field.timeLabel}
              hint="Dublin time, such as 18:00 or 6pm"
            />
          </>
        );
      }
      default:
        return (
          <TextInputField
            {...bound}
            kind={field.kind}
            hint={hint}
            style={style}
            onEnter={onEnter}
          />
        );
    }
  }

  return (
    <View style={styles.grid}>
      {fields
        .filter(({ name }) => visibleNames.includes(name))
        .map((field) => (
          <Fragment key={field.name}>{input(field)}</Fragment>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.lg },
  full: { width: '100%' },
  half: { flexGrow: 1, flexShrink: 1, flexBasis: '40%', minWidth: 220 },
  narrow: { flexGrow: 1, flexShrink: 1, flexBasis: 130, minWidth: 0 },
  // Level with the inputs beside it, which have a label above them.
  switch: { width: 140, paddingTop: space.gutter },
});
