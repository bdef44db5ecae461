import { QueryBoundary } from '@fitness/client/react';
import type { IssuedCode } from '@fitness/contract';
import { Button, Section, Skeleton, Text, toast } from '@fitness/ui';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Actions } from '@/components/shell/Actions';
import { MutationSheet } from '@/components/shell/MutationSheet';
import {
  useIssueReviewerCodeMutation,
  useReviewerQuery,
  useRevokeReviewerMutation,
} from '@/hooks/sign-in-codes';
import { CodeSheet } from './CodeSheet';

export function ReviewerAccount(): ReactNode {
  const query = useReviewerQuery();
  const [asking, setAsking] = useState<'issue' | 'revoke'>();
  const [issued, setIssued] = useState<IssuedCode>();
  const close = (): void => setAsking(undefined);
  const issue = useIssueReviewerCodeMutation({
    onSuccess: (code) => {
      close();
      setIssued(code);
    },
    onError: () => {},
  });
  const revoke = useRevokeReviewerMutation({
    onSuccess: () => {
      close();
      toast.success('The reviewer account is deleted');
    },
    onError: () => {},
  });
  const button = (label: string, onPress: () => void): ReactNode => (
    <Button compact kind="secondary" label={label} onPress={onPress} />
  );
  const ask = (question: 'issue' | 'revoke') => (): void => {
    issue.reset();
    revoke.reset();
    setAsking(question);
  };
  const exists = !!query.data?.userId;

  return (
    <Section title="Store reviewers">
      <Text>
        Apple and Google need a way in when they review the app. This account’s code works any
        number of times. Revoke it once the review is over.
      </Text>
      <QueryBoundary query={query} skeleton={<Skeleton rows={1} height={44} />}>
        {({ userId }) => (
          <Actions>
            {button(userId ? 'Issue a new code' : 'Make a reviewer account', ask('issue'))}
            {userId && button('Open the account', () => router.push(`/members/${userId}`))}
            {userId && button('Revoke', ask('revoke'))}
          </Actions>
        )}
      </QueryBoundary>
      {asking === 'issue' && (
        <MutationSheet
          mutation={issue}
          title={exists ? 'Replace the reviewers’ code?' : 'Make a reviewer account?'}
          confirmLabel="Issue code"
          keepLabel="Go back"
          onConfirm={() => issue.mutate()}
          onClose={close}
        >
          <Text>
            {exists
              ? 'The code that you gave the stores will stop working.'
              : 'It gets a year of the cheapest membership type, if there is one, and can book real classes.'}
          </Text>
        </MutationSheet>
      )}
      {asking === 'revoke' && (
        <MutationSheet
          destructive
          mutation={revoke}
          title="Revoke the reviewer account?"
          confirmLabel="Revoke account"
          keepLabel="Keep it"
          onConfirm={() => revoke.mutate()}
          onClose={close}
        >
          <Text>The account is deleted, with its code and its bookings.</Text>
        </MutationSheet>
      )}
      {issued && (
        <CodeSheet title="Reviewers’ code" issued={issued} onClose={() => setIssued(undefined)} />
      )}
    </Section>
  );
}
