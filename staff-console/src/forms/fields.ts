import type { Choice } from '@fitness/ui';
import type { FieldValues } from 'react-hook-form';

/** A form as staff typed it. */
export type Draft = FieldValues;
/** A record, or a request's body, as the API has it. */
export type Values = Record<string, unknown>;

/** `lines` is a list with an entry on each line. */
export type TextKind = 'text' | 'multiline' | 'lines' | 'integer' | 'euro' | 'date' | 'coordinates';

interface Basics {
  /** The field's name in the request. */
  name: string;
  label: string;
  hint?: string;
  /** It takes the whole line otherwise. */
  width?: 'half' | 'narrow';
  /** Hidden, and read as blank, unless this holds for the form or for its row. */
  when?: (draft: Draft) => boolean;
  /** Other names in the request whose errors are shown here. */
  errorPaths?: string[];
}

export interface RowsField extends Basics {
  kind: 'rows';
  fields: Field[];
  /** What one row is, such as "contact". */
  noun: string;
  /** What a new row starts with. */
  next?: (last: Draft | undefined) => Values;
}

export type Field =
  | RowsField
  | (Basics & { kind: TextKind })
  | (Basics & { kind: 'switch' })
  | (Basics & { kind: 'select' | 'numberSelect'; options: Choice<string>[] })
  /** An instant, typed as a Dublin date and time. */
  | (Basics & { kind: 'dateTime'; timeLabel: string });

export function toOptions<Value extends string>(labels: Record<Value, string>): Choice<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}

export function visibleFields(draft: Draft, fields: Field[]): Field[] {
  return fields.filter(({ when }) => when?.(draft) ?? true);
}
