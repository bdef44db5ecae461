import type { Slot } from '@fitness/rules';
import { Text } from '@fitness/ui';
import type { ReactNode } from 'react';
import type { Field } from '@/forms/fields';
import type { Submission } from '@/forms/submission';
import { formatSlot } from '@/lib/format';

interface EditSummaryProps {
  session: Slot;
  fields: Field[];
  submission: Submission<Slot>;
}

/** Names what an edit changes, since that alone is copied to the following sessions. */
export function EditSummary({ session, fields, submission }: EditSummaryProps): ReactNode {
  const { body, changes } = submission;
  const others = fields.filter(({ name }) => name in changes && name !== 'startsAt');
  return (
    <>
      {changes.startsAt && (
        <Text>
          From {formatSlot(session)} to <Text variant="strong">{formatSlot(body)}</Text>
        </Text>
      )}
      {others.length > 0 && <Text>Changed: {others.map(({ label }) => label).join(', ')}</Text>}
    </>
  );
}
