import { dateLabel, inDublin } from '@fitness/time';
import { Button, Callout, ConfirmSheet, Text } from '@fitness/ui';
import { type ReactNode, useState } from 'react';
import { type NewFeed, useCalendarFeedMutation } from '@/hooks/calendar';
import { FeedAddress } from './FeedAddress';

const QUESTIONS = {
  create: { title: 'Make a new address?', confirmLabel: 'Make a new one' },
  delete: { title: 'Turn the feed off?', confirmLabel: 'Turn off' },
};

/** `createdAt` is when the member's feed was made, or null if they have none. */
export function CalendarFeed({ createdAt }: { createdAt: string | null }): ReactNode {
  const [created, setCreated] = useState<NewFeed>();
  const [question, setQuestion] = useState<keyof typeof QUESTIONS>();
  const { mutate, isPending, variables, offline } = useCalendarFeedMutation(setCreated);
  const stateOf = (action: keyof typeof QUESTIONS) => ({
    busy: isPending && variables === action,
    disabled: offline || (isPending && variables !== action),
  });
  return (
    <>
      <Text>
        See the classes that you’re booked into in your own calendar. The feed follows moves and
        cancellations, but a calendar can take hours to read it again, so check here before you set
        out.
      </Text>
      {createdAt === null ? (
        <Button label="Make my feed" {...stateOf('create')} onPress={() => mutate('create')} />
      ) : (
        <>
          {created?.createdAt === createdAt ? (
            <FeedAddress url={created.url} />
          ) : (
            <Callout
              tone="good"
              title="Your feed is on"
              detail={`Its address was made on ${dateLabel(inDublin(createdAt).date)}, and can’t be shown again.`}
            />
          )}
          <Button
            kind="secondary"
            label="Make a new address"
            {...stateOf('create')}
            onPress={() => setQuestion('create')}
          />
          <Button
            kind="quiet"
            label="Turn the feed off"
            {...stateOf('delete')}
            onPress={() => setQuestion('delete')}
          />
        </>
      )}
      {offline && (
        <Text variant="small" tone="secondary">
          Reconnect to change this.
        </Text>
      )}
      {question && (
        <ConfirmSheet
          {...QUESTIONS[question]}
          keepLabel="Not now"
          disabled={offline}
          onConfirm={() => {
            setQuestion(undefined);
            mutate(question);
          }}
          onClose={() => setQuestion(undefined)}
        >
          <Text>The address in use stops working, so a calendar that reads it stops updating.</Text>
        </ConfirmSheet>
      )}
    </>
  );
}
