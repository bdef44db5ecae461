import { serverNow } from '@fitness/client/react';
import { type ClassSession, type ClassType, scheduleClasses } from '@fitness/contract';
import { seriesStarts } from '@fitness/rules';
import { pluralise } from '@fitness/text';
import { inDublin } from '@fitness/time';
import { Button, EmptyView, SwitchRow } from '@fitness/ui';
import { router } from 'expo-router';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import { type ReactNode, useState } from 'react';
import type { z } from 'zod';
import { Editor, type ReviewProps } from '@/components/editor/Editor';
import { SeriesReview } from '@/components/timetable/SeriesReview';
import { ALSO_ON, REPEAT, weekOf } from '@/components/timetable/scheduling';
import { useCentreQuery } from '@/hooks/centre';
import { submitNewClasses, useNewClassOverlapsQuery } from '@/hooks/classes';
import { CLASS_FIELDS } from './class-fields';
import { OverlapWarning } from './OverlapWarning';

const SCHEMA = scheduleClasses.body.extend(ALSO_ON);

type NewClasses = z.output<typeof SCHEMA>;

function NewClassReview({
  classTypes,
  ...review
}: ReviewProps<NewClasses> & { classTypes: ClassType[] }): ReactNode {
  const { classTypeId, instructorName, capacity: _, alsoOn, ...query } = review.submission.body;
  const overlaps = useNewClassOverlapsQuery({ ...query, alsoOn: alsoOn?.join() });
  const [announce, setAnnounce] = useState(true);
  const name = classTypes.find(({ id }) => id === classTypeId)?.name;
  return (
    <SeriesReview
      {...review}
      noun="class"
      name={`${name} with ${instructorName}, in ${query.room}`}
      disabled={!overlaps.data}
      onConfirm={(submission) =>
        review.onConfirm({ ...submission, body: { ...submission.body, announce } })
      }
    >
      <OverlapWarning query={overlaps} />
      <SwitchRow
        flush
        label="Announce it"
        detail="It joins that day’s one push of new classes, under News, when it enters the app’s two weeks."
        value={announce}
        onChange={setAnnounce}
      />
    </SeriesReview>
  );
}

interface NewClassProps {
  classTypes: ClassType[];
  date?: string;
  /** The class to copy. The copy starts with all but its date. */
  original?: ClassSession;
}

export function NewClass({ classTypes, date, original }: NewClassProps): ReactNode {
  const centre = useCentreQuery().data?.centre;
  const types = classTypes
    .filter(({ active }) => active)
    .map(({ id, name }) => ({ value: id, label: name }));
  if (types.length === 0) {
    return (
      <EmptyView
        icon={Dumbbell}
        title="Add a class type first"
        detail="It gives a class its name and description."
      >
        <Button label="Add class type" onPress={() => router.push('/class-types/new')} />
      </EmptyView>
    );
  }
  const options = [{ value: '', label: 'Choose…' }, ...types];
  return (
    <Editor
      label="Classes"
      title="New class"
      parent={original ? `/classes/${original.id}` : { pathname: '/classes', params: { date } }}
      saveLabel="Continue"
      fields={[
        { name: 'classTypeId', kind: 'select', label: 'Class type', options },
        ...CLASS_FIELDS,
        ...REPEAT,
      ]}
      schema={SCHEMA}
      record={{
        ...original,
        version: undefined,
        classTypeId: types.find(({ value }) => value === original?.classTypeId)?.value,
        startsAt: { date, time: original && inDublin(original.startsAt).time },
      }}
      check={({ body }) => seriesStarts(body, centre, serverNow())}
      review={(review) => <NewClassReview {...review} classTypes={classTypes} />}
      mutationFn={submitNewClasses}
      afterSave={({ sessions }, { body }) => ({
        message: `Added ${pluralise(sessions.length, 'class')}`,
        next: weekOf('/classes', body.startsAt),
      })}
    />
  );
}
