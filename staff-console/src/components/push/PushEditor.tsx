import { QueryBoundary } from '@fitness/client/react';
import { type BroadcastTopic, getPushReach, type ParsedInput, sendPush } from '@fitness/contract';
import { pluralise } from '@fitness/rules';
import { Card, ConfirmSheet, Notice, Skeleton, Text } from '@fitness/ui';
import type { ReactNode } from 'react';
import { Editor, type ReviewProps } from '@/components/editor/Editor';
import { choicesOf, type Field } from '@/forms/fields';
import { useStaffRead } from '@/hooks/useStaffRead';
import { call } from '@/lib/api';

const TOPICS: Record<BroadcastTopic, string> = { news: 'News', events: 'Events', offers: 'Offers' };
const BLANK = { topic: 'news' };

const FIELDS: Field[] = [
  { name: 'topic', kind: 'choice', label: 'Topic', options: choicesOf(TOPICS) },
  { name: 'title', kind: 'line', label: 'Title' },
  {
    name: 'body',
    kind: 'prose',
    label: 'Message',
    hint: 'A locked phone shows only the first few lines',
  },
];

type Message = ParsedInput<typeof sendPush, 'body'>;

function PushReview({ proposal, onConfirm, ...question }: ReviewProps<Message>): ReactNode {
  const { topic, title, body } = proposal.body;
  const reach = useStaffRead(getPushReach, { query: { topic } });
  return (
    <ConfirmSheet
      {...question}
      title="Send this message?"
      confirmLabel="Send"
      keepLabel="Go back"
      disabled={!reach.data}
      onConfirm={() => onConfirm(proposal)}
    >
      <Card>
        <Text variant="strong">{title}</Text>
        <Text>{body}</Text>
      </Card>
      <QueryBoundary query={reach} skeleton={<Skeleton rows={1} height={62} />}>
        {({ devices }) => (
          <Notice
            announce
            tone="caution"
            title={`It will reach ${pluralise(devices, 'device')}`}
            detail={`It goes to those that follow ${TOPICS[topic]}, and cannot be called back.`}
          />
        )}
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
      send={async ({ body }, idempotencyKey) => {
        const { devices } = await call(sendPush, { body, idempotencyKey });
        return { message: `On its way to ${pluralise(devices, 'device')}`, record: BLANK };
      }}
    />
  );
}
