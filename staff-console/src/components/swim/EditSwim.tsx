import { fields, type SwimSession, scheduleSwims } from '@fitness/contract';
import { Callout, ConfirmSheet } from '@fitness/ui';
import { type ReactNode, useState } from 'react';
import type { z } from 'zod';
import { Editor, type ReviewProps } from '@/components/editor/Editor';
import { EditSummary } from '@/components/timetable/EditSummary';
import { ScopeChoice } from '@/components/timetable/ScopeChoice';
import { checkMove, weekOf } from '@/components/timetable/scheduling';
import { type Field, toOptions } from '@/forms/fields';
import { submitSwimEdit } from '@/hooks/swim';
import { formatSlot } from '@/lib/format';
import { SWIM_FIELDS } from './swim-fields';

const SCHEMA = scheduleSwims.body
  .omit({ repeatWeeklyUntil: true })
  .extend({ status: fields.sessionStatus });

const FIELDS: Field[] = [
  ...SWIM_FIELDS,
  {
    name: 'status',
    kind: 'select',
    label: 'Status',
    hint: 'A cancelled session stays on the timetable, marked as cancelled. It can be put back',
    options: toOptions<SwimSession['status']>({ scheduled: 'Going ahead', cancelled: 'Cancelled' }),
  },
];

type SwimReviewProps = ReviewProps<z.output<typeof SCHEMA>> & { session: SwimSession };

function SwimReview({ session, submission, onConfirm, ...dialog }: SwimReviewProps): ReactNode {
  const [scope, setScope] = useState(submission.scope);
  const cancels = submission.changes.status === 'cancelled';
  return (
    <ConfirmSheet
      {...dialog}
      title={cancels ? 'Cancel this session?' : 'Save these changes?'}
      confirmLabel={cancels ? 'Cancel session' : 'Save'}
      keepLabel="Go back"
      destructive={cancels}
      onConfirm={() => onConfirm({ ...submission, scope })}
    >
      <EditSummary session={session} fields={FIELDS} submission={submission} />
      <ScopeChoice session={session} value={scope} onChange={setScope} />
      <Callout
        title="No member will be told"
        detail="Swim sessions are not booked. To tell members, send a push message."
      />
    </ConfirmSheet>
  );
}

export function EditSwim({ session }: { session: SwimSession }): ReactNode {
  return (
    <Editor
      label={formatSlot(session)}
      title="Edit swim session"
      parent={weekOf('/swim', session.startsAt)}
      saveLabel="Continue"
      fields={FIELDS}
      schema={SCHEMA}
      record={session}
      check={({ changes }) => checkMove(session.startsAt, changes.startsAt)}
      review={(review) => <SwimReview {...review} session={session} />}
      mutationFn={submitSwimEdit(session.id)}
      afterSave={(_, { body }) => ({
        message: 'Swim times saved',
        next: weekOf('/swim', body.startsAt),
      })}
    />
  );
}
