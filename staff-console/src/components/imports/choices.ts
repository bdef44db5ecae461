import {
  dateInput,
  type FieldChoices,
  type ImportField,
  type ImportKind,
  type ImportLayout,
  importFieldsOf,
} from '@fitness/contract';
import type { ImportRequest } from '@/hooks/imports';

export const NO_COLUMN = 'none';
export const ONE_VALUE = 'value';

/** What staff have set for a file. */
export interface Choices {
  /** A column's letter, `NO_COLUMN` or `ONE_VALUE`, where staff have corrected the guess. */
  sources: Partial<Record<ImportField, string>>;
  values: Partial<Record<ImportField, string>>;
  /** As typed. */
  from: string;
  to: string;
  announce: boolean;
}

export const NO_CHOICES: Choices = { sources: {}, values: {}, from: '', to: '', announce: true };

export type ChoiceErrors = Partial<Record<ImportField | 'from' | 'to', string>>;

export function sourceOf(field: ImportField, layout: ImportLayout, choices: Choices): string {
  return choices.sources[field] ?? layout.taken[field] ?? NO_COLUMN;
}

export function isWeekly(layout: ImportLayout, choices: Choices): boolean {
  return sourceOf('day', layout, choices) !== NO_COLUMN;
}

/** Every column is named, so that the import reads exactly what the page shows. */
export function toQuery(
  kind: ImportKind,
  layout: ImportLayout,
  choices: Choices,
): { query: ImportRequest['query']; errors: ChoiceErrors } {
  const errors: ChoiceErrors = {};
  const fields: FieldChoices = {};
  for (const [field] of importFieldsOf(kind)) {
    const source = sourceOf(field, layout, choices);
    const value = choices.values[field]?.trim();
    if (source !== ONE_VALUE) fields[`column.${field}`] = source;
    else if (value) fields[`value.${field}`] = value;
    else errors[field] = 'Required';
  }
  const query = { ...fields, sheet: layout.sheet, headerRow: layout.headerRow };
  if (kind === 'members') return { query, errors };

  const hasDates = sourceOf('date', layout, choices) !== NO_COLUMN;
  const [from, to] = (['from', 'to'] as const).map((end) => {
    if (!isWeekly(layout, choices) || (hasDates && !choices[end].trim())) return undefined;
    const { data, error } = dateInput.safeParse(choices[end]);
    if (error) errors[end] = error.issues[0]?.message;
    return data;
  });
  return { query: { ...query, from, to, announce: String(choices.announce) }, errors };
}
