import { summaryOf } from '@fitness/text';
import { Callout } from '@fitness/ui';
import type { ReactNode } from 'react';
import type { Draft, Field } from '@/forms/fields';

interface ConflictCalloutProps {
  fields: Field[];
  conflicts: string[];
  theirs: Draft;
}

function describeConflict(field: Field, theirs: Draft): string {
  const typed = theirs[field.name];
  if (field.kind === 'rows') return `They changed ${field.label} too.`;
  const text =
    field.kind === 'dateTime'
      ? `${typed.date} ${typed.time}`
      : ('options' in field && field.options.find(({ value }) => value === typed)?.label) || typed;
  return `They set ${field.label} to “${summaryOf(String(text))}”.`;
}

/** Someone else saved this record first. Says what saving again would replace. */
export function ConflictCallout({ fields, conflicts, theirs }: ConflictCalloutProps): ReactNode {
  const conflicting = fields.filter(({ name }) => conflicts.includes(name));
  const lines = conflicting.map((field) => describeConflict(field, theirs));
  return (
    <Callout
      announce
      tone="caution"
      title="Someone else changed this while you were editing it"
      detail={
        lines.length > 0
          ? `${lines.join(' ')} The form shows yours, and saving replaces theirs.`
          : 'The form now shows their changes and yours. Check it, then save.'
      }
    />
  );
}
