import {
  type ImportField,
  type ImportKind,
  type ImportLayout,
  importFieldsOf,
  type TablePlace,
  takesOneValue,
} from '@fitness/contract';
import { PickerField, Section, Text, TextField } from '@fitness/ui';
import { Fragment, type ReactNode } from 'react';
import { type ChoiceErrors, type Choices, NO_COLUMN, ONE_VALUE, sourceOf } from './choices';
import { FieldGrid } from './FieldGrid';

const HEADER_ROWS_OFFERED = 20;

interface ColumnChoicesProps {
  kind: ImportKind;
  layout: ImportLayout;
  choices: Choices;
  errors: ChoiceErrors;
  onChange: (choices: Choices) => void;
  onMove: (place: TablePlace) => void;
}

function TablePlaceFields({ layout, onMove }: ColumnChoicesProps): ReactNode {
  const { sheets, sheet, headerRow } = layout;
  const rows = Array.from({ length: Math.max(headerRow, HEADER_ROWS_OFFERED) + 1 }, (_, row) => ({
    value: String(row),
    label: row === 0 ? 'There are no headings' : `Row ${row}`,
  }));
  return (
    <FieldGrid>
      {sheets.length > 1 && (
        <PickerField
          label="Sheet"
          options={sheets.map((name) => ({ value: name, label: name }))}
          value={sheet ?? ''}
          onChange={(name) => onMove({ sheet: name })}
        />
      )}
      <PickerField
        label="Headings"
        options={rows}
        value={String(headerRow)}
        onChange={(row) => onMove({ sheet, headerRow: Number(row) })}
      />
    </FieldGrid>
  );
}

/** Which column is taken for what, for staff to correct. */
export function ColumnChoices(props: ColumnChoicesProps): ReactNode {
  const { kind, layout, choices, errors, onChange } = props;
  const fields = importFieldsOf(kind);
  const set = (part: 'sources' | 'values', field: ImportField, text: string): void =>
    onChange({ ...choices, [part]: { ...choices[part], [field]: text } });
  const columns = layout.columns.map(({ letter, heading, example }) => ({
    value: letter,
    label: `${letter}: ${heading || example}`,
  }));
  const taken = fields.map(([field]) => sourceOf(field, layout, choices));
  const unused = columns.filter(({ value }) => !taken.includes(value));

  return (
    <Section title="Columns">
      <TablePlaceFields {...props} />
      <FieldGrid>
        {fields.map(([field, label], index) => {
          const source = taken[index] ?? NO_COLUMN;
          const example = layout.columns.find(({ letter }) => letter === source)?.example;
          return (
            <Fragment key={field}>
              <PickerField
                label={label}
                hint={example ? `Such as ${example}` : undefined}
                options={[
                  { value: NO_COLUMN, label: 'No column' },
                  ...columns,
                  ...(takesOneValue(field)
                    ? [{ value: ONE_VALUE, label: 'One value for every row' }]
                    : []),
                ]}
                value={source}
                onChange={(letter) => set('sources', field, letter)}
              />
              {source === ONE_VALUE && (
                <TextField
                  label={`${label} for every row`}
                  error={errors[field]}
                  maxLength={120}
                  value={choices.values[field] ?? ''}
                  onChangeText={(text) => set('values', field, text)}
                />
              )}
            </Fragment>
          );
        })}
      </FieldGrid>
      {unused.length > 0 && (
        <Text tone="secondary">Not used: {unused.map(({ label }) => label).join(', ')}</Text>
      )}
    </Section>
  );
}
