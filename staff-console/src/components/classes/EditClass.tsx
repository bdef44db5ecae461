import {
  type ClassSession,
  type ClassType,
  editClass,
  getClassEditOverlaps,
  getClassReach,
  scheduleClasses,
} from '@fitness/contract';
import { ConfirmSheet } from '@fitness/ui';
import { type ReactNode, useState } from 'react';
import type { z } from 'zod';
import { Editor, type ReviewProps } from '@/components/editor/Editor';
import { EditSummary } from '@/components/timetable/EditSummary';
import { ScopeChoice } from '@/components/timetable/ScopeChoice';
import { checkMove } from '@/components/timetable/scheduling';
import { useStaffRead } from '@/hooks/useStaffRead';
import { call } from '@/lib/api';
import { datedSlot } from '@/lib/words';
import { OverlapWarning, Reach } from './Consequence';
import { CLASS_FIELDS } from './class-fields';

const SCHEMA = scheduleClasses.body.omit({ classTypeId: true, repeatWeeklyUntil: true });

type EditReviewProps = ReviewProps<z.output<typeof SCHEMA>> & { session: ClassSession };

function EditReview({ session, proposal, onConfirm, ...question }: EditReviewProps): ReactNode {
  const [scope, setScope] = useState(proposal.scope);
  const { room, startsAt, durationMin } = proposal.changes;
  const params = { id: session.id };
  const reach = useStaffRead(getClassReach, { params, query: { scope } });
  const overlaps = useStaffRead(getClassEditOverlaps, {
    params,
    query: { scope, room, startsAt, durationMin },
  });
  const moves = startsAt !== undefined;
  return (
    <ConfirmSheet
      {...question}
      title={moves ? 'Move this class?' : 'Save these changes?'}
      confirmLabel={moves ? 'Move class' : 'Save'}
      keepLabel="Go back"
      disabled={!reach.data || !overlaps.data}
      onConfirm={() => onConfirm({ ...proposal, scope })}
    >
      <EditSummary session={session} fields={CLASS_FIELDS} proposal={proposal} />
      <ScopeChoice session={session} value={scope} onChange={setScope} />
      <Reach read={reach} verb={moves ? 'moves' : 'changes'} tells={moves} />
      <OverlapWarning read={overlaps} />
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
      label={datedSlot(session)}
      title={`Edit ${classType.name}`}
      note="A new date or time moves the class with its bookings. More capacity lets in those waiting."
      parent={register}
      saveLabel="Continue"
      fields={CLASS_FIELDS}
      schema={SCHEMA}
      record={session}
      check={({ changes }) => checkMove(session.startsAt, changes.startsAt)}
      review={(review) => <EditReview {...review} session={session} />}
      send={async ({ changes, scope, ifMatch }, idempotencyKey) => {
        const params = { id: session.id };
        await call(editClass, { params, query: { scope }, body: changes, ifMatch, idempotencyKey });
        return { message: changes.startsAt ? 'Class moved' : 'Class saved', next: register };
      }}
    />
  );
}
