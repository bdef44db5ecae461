import { summaryOf } from '@fitness/rules';
import { Notice } from '@fitness/ui';
import type { ReactNode } from 'react';
import type { Draft, Field } from '@/forms/fields';

interface TheirChangesProps {
  fields: Field[];
  clashes: string[];
  theirs: Draft;
}

function theirValue(field: Field, theirs: Draft): string {
  const typed = theirs[field.name];
  if (field.kind === 'rows') return `They changed ${field.label} too.`;
  const text =
    field.kind === 'moment'
      ? `${typed.date} ${typed.time}`
      : ('options' in field && field.options.find(({ value }) => value === typed)?.label) || typed;
  return `They set ${field.label} to “${summaryOf(String(text))}”.`;
}

/** Someone else saved this record first. Says what saving again would replace. */
export function TheirChanges({ fields, clashes, theirs }: TheirChangesProps): ReactNode {
  const disputed = fields.filter(({ name }) => clashes.includes(name));
  const lines = disputed.map((field) => theirValue(field, theirs));
  return (
    <Notice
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
