import type { Slot } from '@fitness/rules';
import { Text } from '@fitness/ui';
import type { ReactNode } from 'react';
import type { Field } from '@/forms/fields';
import type { Proposal } from '@/hooks/useEditor';
import { datedSlot } from '@/lib/words';

interface EditSummaryProps {
  session: Slot;
  fields: Field[];
  proposal: Proposal<Slot>;
}

/** Names what an edit changes, since that alone is copied to the following sessions. */
export function EditSummary({ session, fields, proposal }: EditSummaryProps): ReactNode {
  const { body, changes } = proposal;
  const others = fields.filter(({ name }) => name in changes && name !== 'startsAt');
  return (
    <>
      {changes.startsAt && (
        <Text>
          From {datedSlot(session)} to <Text variant="strong">{datedSlot(body)}</Text>
        </Text>
      )}
      {others.length > 0 && <Text>Changed: {others.map(({ label }) => label).join(', ')}</Text>}
    </>
  );
}
