import { type ClassType, type ParsedInput, scheduleClasses } from '@fitness/contract';
import { pluralise } from '@fitness/text';
import { Button, EmptyView, Text } from '@fitness/ui';
import { router } from 'expo-router';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import type { ReactNode } from 'react';
import { Editor, type ReviewProps } from '@/components/editor/Editor';
import { SeriesReview } from '@/components/timetable/SeriesReview';
import { REPEAT, startsOf, weekOf } from '@/components/timetable/scheduling';
import { submitNewClasses, useNewClassOverlapsQuery } from '@/hooks/classes';
import { CLASS_FIELDS } from './class-fields';
import { OverlapWarning } from './OverlapWarning';

type NewClasses = ParsedInput<typeof scheduleClasses, 'body'>;

function NewClassReview({
  classTypes,
  ...review
}: ReviewProps<NewClasses> & { classTypes: ClassType[] }): ReactNode {
  const { classTypeId, instructorName, capacity: _, alsoOn, ...query } = review.submission.body;
  const overlaps = useNewClassOverlapsQuery({ ...query, alsoOn: alsoOn?.join() });
  const name = classTypes.find(({ id }) => id === classTypeId)?.name;
  return (
    <SeriesReview
      {...review}
      noun="class"
      name={`${name} with ${instructorName}, in ${query.room}`}
      disabled={!overlaps.data}
    >
      <OverlapWarning query={overlaps} />
      <Text tone="secondary">Members who follow News get one push about it.</Text>
    </SeriesReview>
  );
}

interface NewClassProps {
  classTypes: ClassType[];
  date: string | undefined;
}

export function NewClass({ classTypes, date }: NewClassProps): ReactNode {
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
      parent={{ pathname: '/classes', params: { date } }}
      saveLabel="Continue"
      fields={[
        { name: 'classTypeId', kind: 'select', label: 'Class type', options },
        ...CLASS_FIELDS,
        REPEAT,
      ]}
      schema={scheduleClasses.body}
      record={{ startsAt: { date } }}
      check={({ body }) => startsOf(body)}
      review={(review) => <NewClassReview {...review} classTypes={classTypes} />}
      mutationFn={submitNewClasses}
      afterSave={({ sessions }, { body }) => ({
        message: `Added ${pluralise(sessions.length, 'class')}`,
        next: weekOf('/classes', body.startsAt),
      })}
    />
  );
}
