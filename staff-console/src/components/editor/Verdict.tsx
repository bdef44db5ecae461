import { Notice } from '@fitness/ui';
import type { ReactNode } from 'react';
import { type Control, useFormState } from 'react-hook-form';
import type { Draft, Field } from '@/forms/fields';

interface VerdictProps {
  control: Control<Draft>;
  fields: Field[];
  failure: string | undefined;
}

/** Why the form was refused, beside its button, since the field at fault may be out of view. */
export function Verdict({ control, fields, failure }: VerdictProps): ReactNode {
  const { errors } = useFormState({ control });
  const atFault = fields.flatMap((field) => {
    const error = errors[field.name];
    if (!error) return [];
    if (field.kind !== 'moment') return field.label;
    return [
      ...('date' in error ? [field.label] : []),
      ...('time' in error ? [field.timeLabel] : []),
    ];
  });
  if (atFault.length > 0) return <Notice tone="bad" title={`Check: ${atFault.join(', ')}`} />;
  return failure && <Notice tone="bad" title={failure} detail="What you typed is still here." />;
}
