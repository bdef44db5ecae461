import { Callout } from '@fitness/ui';
import type { ReactNode } from 'react';
import { type Control, useFormState } from 'react-hook-form';
import type { Draft, Field } from '@/forms/fields';

interface ErrorSummaryProps {
  control: Control<Draft>;
  fields: Field[];
  failure: string | undefined;
}

/** Why the form was not saved. It sits beside the button, since the invalid field may be out of view. */
export function ErrorSummary({ control, fields, failure }: ErrorSummaryProps): ReactNode {
  const { errors } = useFormState({ control });
  const invalid = fields.flatMap((field) => {
    const error = errors[field.name];
    if (!error) return [];
    if (field.kind !== 'dateTime') return field.label;
    return [
      ...('date' in error ? [field.label] : []),
      ...('time' in error ? [field.timeLabel] : []),
    ];
  });
  if (invalid.length > 0) return <Callout tone="bad" title={`Check: ${invalid.join(', ')}`} />;
  return failure && <Callout tone="bad" title={failure} detail="What you typed is still here." />;
}
