import { type ClassSession, type ClassType, scheduleClasses } from '@fitness/contract';
import { ConfirmSheet } from '@fitness/ui';
import { type ReactNode, useState } from 'react';
import type { z } from 'zod';
import { Editor, type ReviewProps } from '@/components/editor/Editor';
import { ClosedTimeWarning } from '@/components/timetable/ClosedTimeWarning';
import { EditSummary } from '@/components/timetable/EditSummary';
import { ScopeChoice } from '@/components/timetable/ScopeChoice';
import { checkMove } from '@/components/timetable/scheduling';
import { submitClassEdit, useClassEditOverlapsQuery, useClassReachQuery } from '@/hooks/classes';
import { formatSlot } from '@/lib/format';
import { CLASS_FIELDS } from './class-fields';
import { EditImpact } from './EditImpact';
import { OverlapWarning } from './OverlapWarning';

const SCHEMA = scheduleClasses.body.omit({
  classTypeId: true,
  repeatWeeklyUntil: true,
  alsoOn: true,
  announce: true,
});

type EditReviewProps = ReviewProps<z.output<typeof SCHEMA>> & { session: ClassSession };

function EditReview({ session, submission, onConfirm, ...dialog }: EditReviewProps): ReactNode {
  const [scope, setScope] = useState(submission.scope);
  const { room, startsAt, durationMin } = submission.changes;
  const reach = useClassReachQuery(session.id, { ...submission.changes, scope });
  const overlaps = useClassEditOverlapsQuery(session.id, { scope, room, startsAt, durationMin });
  const moves = startsAt !== undefined;
  return (
    <ConfirmSheet
      {...dialog}
      title={moves ? 'Move this class?' : 'Save these changes?'}
      confirmLabel={moves ? 'Move class' : 'Save'}
      keepLabel="Go back"
      disabled={!reach.data || !overlaps.data}
      onConfirm={() => onConfirm({ ...submission, scope })}
    >
      <EditSummary session={session} fields={CLASS_FIELDS} submission={submission} />
      <ScopeChoice session={session} value={scope} onChange={setScope} />
      {moves && <ClosedTimeWarning startsAt={startsAt} />}
      <EditImpact query={reach} verb={moves ? 'moves' : 'changes'} />
      <OverlapWarning query={overlaps} />
    </ConfirmSheet>
  );
}

export function EditClass({
  session,
  classType,
}: {
  session: ClassSession;
  classType: ClassType;
}): ReactNode {
  const register = `/classes/${session.id}`;
  return (
    <Editor
      label={formatSlot(session)}
      title={`Edit ${classType.name}`}
      note="A new date or time moves the class with its bookings. More capacity lets in those waiting."
      parent={register}
      saveLabel="Continue"
      fields={CLASS_FIELDS}
      schema={SCHEMA}
      record={session}
      check={({ changes }) => checkMove(session.startsAt, changes.startsAt)}
      review={(review) => <EditReview {...review} session={session} />}
      mutationFn={submitClassEdit(session.id)}
      afterSave={(_, { changes }) => ({
        message: changes.startsAt ? 'Class moved' : 'Class saved',
        next: register,
      })}
    />
  );
}
