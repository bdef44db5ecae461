import { QueryBoundary } from '@fitness/client/react';
import type { IssuedCode, MemberDetails, SignInSummary } from '@fitness/contract';
import { pluralise } from '@fitness/text';
import { Button, Section, Skeleton, Text, toast } from '@fitness/ui';
import { type ReactNode, useState } from 'react';
import { Actions } from '@/components/shell/Actions';
import { MutationSheet } from '@/components/shell/MutationSheet';
import {
  useEndSignInsMutation,
  useIssueCodeMutation,
  useSignInsQuery,
} from '@/hooks/sign-in-codes';
import { formatDateTime, joinDetails, NO_NAME } from '@/lib/format';
import { CodeSheet } from './CodeSheet';

function summaryLabel({ signIns, hasApple, firstSignInAt, codeExpiresAt }: SignInSummary): string {
  return joinDetails(
    firstSignInAt ? `Signed in on ${pluralise(signIns, 'device')}` : 'Has never signed in',
    hasApple && 'Uses Sign in with Apple',
    codeExpiresAt && `Has an unused code, good until ${formatDateTime(codeExpiresAt)}`,
  );
}

export function SignInSection({ member }: { member: MemberDetails }): ReactNode {
  const name = member.name ?? NO_NAME;
  const query = useSignInsQuery(member.id);
  const [asking, setAsking] = useState<'issue' | 'end'>();
  const [issued, setIssued] = useState<IssuedCode>();
  const close = (): void => setAsking(undefined);
  const issue = useIssueCodeMutation(member.id, {
    onSuccess: (code) => {
      close();
      setIssued(code);
    },
    onError: () => {},
  });
  const end = useEndSignInsMutation(member.id, {
    onSuccess: () => {
      close();
      toast.success('Signed out everywhere');
    },
    onError: () => {},
  });
  const ask = (question: 'issue' | 'end') => (): void => {
    issue.reset();
    end.reset();
    setAsking(question);
  };

  return (
    <Section title="Signing in">
      <QueryBoundary query={query} skeleton={<Skeleton rows={1} height={80} />}>
        {(summary) => (
          <>
            <Text tone="secondary">{summaryLabel(summary)}</Text>
            <Actions>
              <Button
                compact
                kind="secondary"
                label="Issue a sign-in code"
                onPress={ask('issue')}
              />
              {(summary.signIns > 0 || summary.codeExpiresAt) && (
                <Button compact kind="secondary" label="End all sign-ins" onPress={ask('end')} />
              )}
            </Actions>
          </>
        )}
      </QueryBoundary>
      {asking === 'issue' && (
        <MutationSheet
          mutation={issue}
          title={`Issue a code for ${name}?`}
          confirmLabel="Issue code"
          keepLabel="Go back"
          onConfirm={() => issue.mutate()}
          onClose={close}
        >
          <Text>Check who they are first: the code opens their account.</Text>
          {query.data?.codeExpiresAt && (
            <Text>The code or link that they have will stop working.</Text>
          )}
          {query.data?.firstSignInAt && <Text>They are told in the app that it was issued.</Text>}
        </MutationSheet>
      )}
      {asking === 'end' && (
        <MutationSheet
          destructive
          mutation={end}
          title={`Sign ${name} out everywhere?`}
          confirmLabel="Sign out everywhere"
          keepLabel="Go back"
          onConfirm={() => end.mutate()}
          onClose={close}
        >
          <Text>
            Every device is signed out and stops getting pushes. Their codes and their calendar feed
            stop working. Bookings and membership stay.
          </Text>
        </MutationSheet>
      )}
      {issued && (
        <CodeSheet
          title={`Code for ${name}`}
          issued={issued}
          onClose={() => setIssued(undefined)}
        />
      )}
    </Section>
  );
}
