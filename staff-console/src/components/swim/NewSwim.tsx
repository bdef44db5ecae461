import { serverNow } from '@fitness/client/react';
import { scheduleSwims } from '@fitness/contract';
import { seriesStarts } from '@fitness/rules';
import { pluralise } from '@fitness/text';
import type { ReactNode } from 'react';
import { Editor } from '@/components/editor/Editor';
import { SeriesReview } from '@/components/timetable/SeriesReview';
import { ALSO_ON, REPEAT, weekOf } from '@/components/timetable/scheduling';
import { useCentreQuery } from '@/hooks/centre';
import { submitNewSwims } from '@/hooks/swim';
import { SWIM_FIELDS } from './swim-fields';

const FIELDS = [...SWIM_FIELDS, ...REPEAT];
const SCHEMA = scheduleSwims.body.extend(ALSO_ON);

export function NewSwim({ date }: { date: string | undefined }): ReactNode {
  const centre = useCentreQuery().data?.centre;
  return (
    <Editor
      label="Swim"
      title="New swim session"
      parent={{ pathname: '/swim', params: { date } }}
      saveLabel="Continue"
      fields={FIELDS}
      schema={SCHEMA}
      record={{ startsAt: { date } }}
      check={({ body }) => seriesStarts(body, centre, serverNow())}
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
