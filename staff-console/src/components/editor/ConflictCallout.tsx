import { Callout } from '@fitness/ui';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { type Draft, type Field, type Values, visibleFields } from '@/forms/fields';
import { joinDetails } from '@/lib/format';

interface ConflictCalloutProps {
  fields: Field[];
  conflicts: string[];
  theirs: Draft;
  record: Values;
}

function valueText(field: Field, draft: Draft): string {
  const typed = draft[field.name];
  if (field.kind === 'rows') {
    const rowText = (row: Draft): string =>
      joinDetails(...visibleFields(row, field.fields).map((each) => valueText(each, row)));
    return typed.map(rowText).join('\n');
  }
  if (field.kind === 'switch') return typed ? field.label : '';
  if (field.kind === 'dateTime') return `${typed.date} ${typed.time}`;
  return ('options' in field && field.options.find(({ value }) => value === typed)?.label) || typed;
}

function describeConflict(field: Field, theirs: Draft): string {
  const text = valueText(field, theirs);
  return field.kind === 'rows'
    ? `You both changed the same entry in ${field.label}, so remove whichever is wrong. They saved:\n${text}`
    : `They set ${field.label} to “${text}”. The form shows yours, and saving replaces theirs.`;
}

/** Someone else saved this record first. Says what saving again would replace. */
export function ConflictCallout(props: ConflictCalloutProps): ReactNode {
  const { fields, conflicts, theirs, record } = props;
  const lines = fields
    .filter(({ name }) => conflicts.includes(name))
    .map((field) => describeConflict(field, theirs));
  if (record.status === 'cancelled') lines.unshift('It is now cancelled.');
  if (record.active === false) lines.unshift('It is now withdrawn, so members do not see it.');
  return (
    <ScrollView style={styles.scroll} tabIndex={0}>
      <Callout
        announce
        tone="caution"
        title="Someone else changed this while you were editing it"
        detail={
          lines.join('\n') || 'The form now shows their changes and yours. Check it, then save.'
        }
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ scroll: { maxHeight: 200 } });
