import { QueryBoundary } from '@fitness/client/react';
import { editSwim, fields, type SwimSession, scheduleSwims } from '@fitness/contract';
import { pluralise } from '@fitness/text';
import { ConfirmSheet, Skeleton, Text } from '@fitness/ui';
import { type ReactNode, useState } from 'react';
import type { z } from 'zod';
import { Editor, type ReviewProps } from '@/components/editor/Editor';
import { ClosedTimeWarning } from '@/components/timetable/ClosedTimeWarning';
import { KeptSessions, NoMemberTold } from '@/components/timetable/dialog-parts';
import { EditSummary } from '@/components/timetable/EditSummary';
import { ScopeChoice } from '@/components/timetable/ScopeChoice';
import { SeriesActions } from '@/components/timetable/SeriesActions';
import { checkMove, weekOf } from '@/components/timetable/scheduling';
import { type Field, toOptions } from '@/forms/fields';
import { SWIMS } from '@/hooks/sessions';
import { submitSwimEdit, useSwimReachQuery } from '@/hooks/swim';
import { formatSlot } from '@/lib/format';
import { SWIM_FIELDS } from './swim-fields';

const SCHEMA = scheduleSwims.body
  .omit({ repeatWeeklyUntil: true, alsoOn: true })
  .extend({ status: fields.sessionStatus, cancelReason: editSwim.body.shape.cancelReason });

const FIELDS: Field[] = [
  ...SWIM_FIELDS,
  {
    name: 'status',
    kind: 'select',
    label: 'Status',
    hint: 'A cancelled session stays on the timetable, marked as cancelled. It can be put back',
    options: toOptions<SwimSession['status']>({ scheduled: 'Going ahead', cancelled: 'Cancelled' }),
  },
  {
    name: 'cancelReason',
    kind: 'text',
    label: 'Reason',
    hint: 'Optional. Members see it',
    when: ({ status }) => status === 'cancelled',
  },
];

type SwimReviewProps = ReviewProps<z.output<typeof SCHEMA>> & { session: SwimSession };

function SwimReview({ session, submission, onConfirm, ...dialog }: SwimReviewProps): ReactNode {
  const [scope, setScope] = useState(submission.scope);
  const { changes } = submission;
  const reach = useSwimReachQuery(session.id, changes, scope);
  const cancels = changes.status === 'cancelled';
  return (
    <ConfirmSheet
      {...dialog}
      title={cancels ? 'Cancel this session?' : 'Save these changes?'}
      confirmLabel={cancels ? 'Cancel session' : 'Save'}
      keepLabel="Go back"
      destructive={cancels}
      disabled={!reach.data}
      onConfirm={() => onConfirm({ ...submission, scope })}
    >
      <EditSummary session={session} fields={FIELDS} submission={submission} />
      <ScopeChoice session={session} value={scope} onChange={setScope} />
      {changes.startsAt && <ClosedTimeWarning startsAt={changes.startsAt} />}
      <QueryBoundary query={reach} skeleton={<Skeleton rows={1} height={24} />}>
        {({ swims, kept }) => (
          <>
            <Text>This changes {pluralise(swims, SWIMS.noun)}.</Text>
            <KeptSessions kept={kept} />
          </>
        )}
      </QueryBoundary>
      <NoMemberTold />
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
      actions={<SeriesActions kind={SWIMS} session={session} name={session.poolArea} deletable />}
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
