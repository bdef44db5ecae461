import { editSwim, fields, type SwimSession, scheduleSwims } from '@fitness/contract';
import { ConfirmSheet, Notice } from '@fitness/ui';
import { type ReactNode, useState } from 'react';
import type { z } from 'zod';
import { Editor, type ReviewProps } from '@/components/editor/Editor';
import { EditSummary } from '@/components/timetable/EditSummary';
import { ScopeChoice } from '@/components/timetable/ScopeChoice';
import { checkMove, weekOf } from '@/components/timetable/scheduling';
import { choicesOf, type Field } from '@/forms/fields';
import { call } from '@/lib/api';
import { datedSlot } from '@/lib/words';
import { SWIM_FIELDS } from './swim-fields';

const SCHEMA = scheduleSwims.body
  .omit({ repeatWeeklyUntil: true })
  .extend({ status: fields.sessionStatus });

const FIELDS: Field[] = [
  ...SWIM_FIELDS,
  {
    name: 'status',
    kind: 'choice',
    label: 'Status',
    hint: 'A cancelled session stays on the timetable, marked as cancelled. It can be put back',
    options: choicesOf<SwimSession['status']>({ scheduled: 'Going ahead', cancelled: 'Cancelled' }),
  },
];

type SwimReviewProps = ReviewProps<z.output<typeof SCHEMA>> & { session: SwimSession };

function SwimReview({ session, proposal, onConfirm, ...question }: SwimReviewProps): ReactNode {
  const [scope, setScope] = useState(proposal.scope);
  const cancels = proposal.changes.status === 'cancelled';
  return (
    <ConfirmSheet
      {...question}
      title={cancels ? 'Cancel this session?' : 'Save these changes?'}
      confirmLabel={cancels ? 'Cancel session' : 'Save'}
      keepLabel="Go back"
      destructive={cancels}
      onConfirm={() => onConfirm({ ...proposal, scope })}
    >
      <EditSummary session={session} fields={FIELDS} proposal={proposal} />
      <ScopeChoice session={session} value={scope} onChange={setScope} />
      <Notice
        title="No member will be told"
        detail="Swim sessions are not booked. To tell members, send a push message."
      />
    </ConfirmSheet>
  );
}

export function EditSwim({ session }: { session: SwimSession }): ReactNode {
  return (
    <Editor
      label={datedSlot(session)}
      title="Edit swim session"
      parent={weekOf('/swim', session.startsAt)}
      saveLabel="Continue"
      fields={FIELDS}
      schema={SCHEMA}
      record={session}
      check={({ changes }) => checkMove(session.startsAt, changes.startsAt)}
      review={(review) => <SwimReview {...review} session={session} />}
      send={async ({ body, changes, scope, ifMatch }, idempotencyKey) => {
        const params = { id: session.id };
        await call(editSwim, { params, query: { scope }, body: changes, ifMatch, idempotencyKey });
        return { message: 'Swim times saved', next: weekOf('/swim', body.startsAt) };
      }}
    />
  );
}
