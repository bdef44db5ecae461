import { scheduleSwims } from '@fitness/contract';
import { pluralise } from '@fitness/text';
import type { ReactNode } from 'react';
import { Editor } from '@/components/editor/Editor';
import { SeriesReview } from '@/components/timetable/SeriesReview';
import { REPEAT, startsOf, weekOf } from '@/components/timetable/scheduling';
import { submitNewSwims } from '@/hooks/swim';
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
        <SeriesReview {...review} noun="swim session" name={review.submission.body.poolArea} />
      )}
      mutationFn={submitNewSwims}
      afterSave={({ sessions }, { body }) => ({
        message: `Added ${pluralise(sessions.length, 'swim session')}`,
        next: weekOf('/swim', body.startsAt),
      })}
    />
  );
}
