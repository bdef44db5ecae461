import { QueryBoundary } from '@fitness/client/react';
import { type BroadcastTopic, type ParsedInput, sendPush } from '@fitness/contract';
import { pluralise } from '@fitness/text';
import { Callout, Card, ConfirmSheet, Skeleton, Text } from '@fitness/ui';
import type { ReactNode } from 'react';
import { Editor, type ReviewProps } from '@/components/editor/Editor';
import { type Field, toOptions } from '@/forms/fields';
import { submitPush, usePushReachQuery } from '@/hooks/push';

const TOPICS: Record<BroadcastTopic, string> = { news: 'News', events: 'Events', offers: 'Offers' };
const BLANK = { topic: 'news' };

const FIELDS: Field[] = [
  { name: 'topic', kind: 'select', label: 'Topic', options: toOptions(TOPICS) },
  { name: 'title', kind: 'text', label: 'Title' },
  {
    name: 'body',
    kind: 'multiline',
    label: 'Message',
    hint: 'A locked phone shows only the first few lines',
  },
];

type Message = ParsedInput<typeof sendPush, 'body'>;

function PushReview({ submission, onConfirm, ...dialog }: ReviewProps<Message>): ReactNode {
  const { topic, title, body } = submission.body;
  const reach = usePushReachQuery(topic);
  return (
    <ConfirmSheet
      {...dialog}
      title="Send this message?"
      confirmLabel="Send"
      keepLabel="Go back"
      disabled={!reach.data?.devices}
      onConfirm={() => onConfirm(submission)}
    >
      <Card>
        <Text variant="strong">{title}</Text>
        <Text>{body}</Text>
      </Card>
      <QueryBoundary query={reach} skeleton={<Skeleton rows={1} height={62} />}>
        {({ devices, pushEnabled }) =>
          devices > 0 ? (
            <Callout
              announce
              tone="caution"
              title={`It will reach ${pluralise(devices, 'device')}`}
              detail={`It goes to those that follow ${TOPICS[topic]}, and cannot be called back.`}
            />
          ) : (
            <Callout
              tone="bad"
              title={
                pushEnabled
                  ? `No device follows ${TOPICS[topic]}`
                  : 'Push is not set up on this server'
              }
              detail="The message would reach nobody. Publish it as news, which members see on opening the app."
            />
          )
        }
      </QueryBoundary>
    </ConfirmSheet>
  );
}

export function PushEditor(): ReactNode {
  return (
    <Editor
      label="To members’ phones"
      title="Push message"
      note="For something urgent, such as a closed pool. It is not kept in the app; for that, publish news."
      saveLabel="Continue"
      fields={FIELDS}
      schema={sendPush.body}
      record={BLANK}
      review={(review) => <PushReview {...review} />}
      mutationFn={submitPush}
      afterSave={({ devices }) => ({
        message: `On its way to ${pluralise(devices, 'device')}`,
        record: BLANK,
      })}
    />
  );
}
