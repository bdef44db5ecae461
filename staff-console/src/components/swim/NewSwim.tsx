import { scheduleSwims } from '@fitness/contract';
import { pluralise } from '@fitness/rules';
import type { ReactNode } from 'react';
import { Editor } from '@/components/editor/Editor';
import { SeriesReview } from '@/components/timetable/SeriesReview';
import { REPEAT, startsOf, weekOf } from '@/components/timetable/scheduling';
import { call } from '@/lib/api';
import { SWIM_FIELDS } from './swim-fields';

const FIELDS = [...SWIM_FIELDS, REPEAT];

export function NewSwim({ date }: { date: string | undefined }): ReactNode {
  return (
    <Editor
      label="Swim"
      title="New swim session"
      parent={{ pathname: '/swim', params: { date } }}
      saveLabel="Continue"
      fields={FIELDS}
      schema={scheduleSwims.body}
      record={{ startsAt: { date } }}
      check={({ body }) => startsOf(body)}
      review={(review) => (
        <SeriesReview {...review} noun="swim session" name={review.proposal.body.poolArea} />
      )}
      send={async ({ body }, idempotencyKey) => {
        const { sessions } = await call(scheduleSwims, { body, idempotencyKey });
        const message = `Added ${pluralise(sessions.length, 'swim session')}`;
        return { message, next: weekOf('/swim', body.startsAt) };
      }}
    />
  );
}
