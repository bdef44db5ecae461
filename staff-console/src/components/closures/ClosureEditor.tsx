import { useNow } from '@fitness/client/react';
import { addClosure, type Centre, type ParsedInput } from '@fitness/contract';
import { checkClosure, closureLabel } from '@fitness/rules';
import { Button, ConfirmSheet, EmptyView, Text } from '@fitness/ui';
import { router } from 'expo-router';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { Editor, type ReviewProps } from '@/components/editor/Editor';
import { type Draft, type Field, toOptions, type Values } from '@/forms/fields';
import { submitClosure, useClosurePreviewQuery } from '@/hooks/centre';
import { ClosureSummary, countsLabel } from './ClosureSummary';

const reduced = ({ extent }: Draft): boolean => extent === 'reduced';

const FIELDS: Field[] = [
  { name: 'from', kind: 'date', label: 'First day', width: 'half' },
  {
    name: 'to',
    kind: 'date',
    label: 'Last day',
    hint: 'Leave it empty for one day',
    width: 'half',
  },
  {
    name: 'extent',
    kind: 'select',
    label: 'Hours',
    options: toOptions({ closed: 'Closed all day', reduced: 'Open for reduced hours' }),
  },
  { name: 'open', kind: 'text', label: 'Opens', width: 'half', when: reduced },
  { name: 'close', kind: 'text', label: 'Closes', width: 'half', when: reduced },
  {
    name: 'reason',
    kind: 'text',
    label: 'Reason',
    hint: 'Members see it, such as “Storm warning”',
  },
];

/** Without this check, reduced hours with no times would close the whole day. */
const SCHEMA = z.preprocess((values: Values, context) => {
  if (reduced(values) && !`${values.open}${values.close}`.trim()) {
    context.addIssue({ code: 'custom', path: ['open'], message: 'Required' });
  }
  return { ...values, to: values.to ?? values.from };
}, addClosure.body);

type NewClosure = ParsedInput<typeof addClosure, 'body'>;

function ClosureReview({ submission, onConfirm, ...dialog }: ReviewProps<NewClosure>): ReactNode {
  const { body } = submission;
  const preview = useClosurePreviewQuery(body);
  return (
    <ConfirmSheet
      {...dialog}
      destructive
      title={body.open ? 'Reduce the hours?' : 'Close the centre?'}
      confirmLabel={body.open ? 'Reduce hours' : 'Close the centre'}
      keepLabel="Go back"
      disabled={!preview.data}
      onConfirm={() => onConfirm(submission)}
    >
      <Text>
        {closureLabel(body, useNow())}: {body.reason}
      </Text>
      <ClosureSummary query={preview} />
    </ConfirmSheet>
  );
}

export function ClosureEditor({ centre }: { centre: Centre | null }): ReactNode {
  const now = useNow();
  if (!centre) {
    return (
      <EmptyView
        icon={DoorClosed}
        title="Enter the opening hours first"
        detail="A closure is an exception to them."
      >
        <Button label="Go to Centre" onPress={() => router.push('/centre')} />
      </EmptyView>
    );
  }
  return (
    <Editor
      label="Centre"
      title="Close a day"
      note="The classes and swims in the closed time are cancelled, and the app shows the closure. To open a date again, remove its exception on the Centre page."
      parent="/classes"
      saveLabel="Continue"
      fields={FIELDS}
      schema={SCHEMA}
      record={{ extent: 'closed' }}
      check={({ body }) => checkClosure(body, now)}
      review={(review) => <ClosureReview {...review} />}
      mutationFn={submitClosure}
      afterSave={(counts, { body }) => ({
        message: `${body.open ? 'Hours reduced' : 'Centre closed'}, and ${countsLabel(counts)} cancelled`,
        next: `/classes?date=${body.from}`,
      })}
    />
  );
}
