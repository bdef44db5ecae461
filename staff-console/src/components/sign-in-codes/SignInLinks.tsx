import { errorMessage, QueryBoundary } from '@fitness/client/react';
import { HttpError } from '@fitness/contract';
import { pluralise } from '@fitness/text';
import { Button, Callout, ConfirmSheet, Section, Skeleton, Text, toast } from '@fitness/ui';
import { type ReactNode, useState } from 'react';
import { Actions } from '@/components/shell/Actions';
import { useIssueLinksMutation, useSignInLinksQuery } from '@/hooks/sign-in-codes';
import { downloadCsv } from '@/lib/download';

/** The file of links for a mail merge. The server refuses to replace links unasked, and so prompts the warning. */
export function SignInLinks(): ReactNode {
  const query = useSignInLinksQuery();
  const [warning, setWarning] = useState<string>();
  const [failure, setFailure] = useState<string>();
  const { mutate, isPending } = useIssueLinksMutation({
    onSuccess: (file) => {
      setWarning(undefined);
      downloadCsv(file);
      toast.success(`Downloaded ${pluralise(file.members, 'link')}`);
    },
    onError: (error) => {
      const isWarning = error instanceof HttpError && error.code === 'links_outstanding';
      setWarning(isWarning ? error.message : undefined);
      if (!isWarning) setFailure(errorMessage(error));
    },
  });
  const download = (replace: boolean): void => {
    setFailure(undefined);
    mutate({ replace });
  };

  return (
    <Section title="Sign-in links">
      <QueryBoundary query={query} skeleton={<Skeleton rows={1} height={100} />}>
        {({ members }) =>
          members === 0 ? (
            <Text tone="secondary">
              Nobody needs a link. Members who are imported or added appear here until they sign in.
            </Text>
          ) : (
            <>
              <Text>
                {`${pluralise(members, 'member')} ${members === 1 ? 'has' : 'have'} never signed in. Download a link for each, and send them by mail merge. A link works once, for 30 days.`}
              </Text>
              <Text tone="secondary">
                Whoever has the file can sign in as any of them, so delete it once it is sent.
              </Text>
              <Actions>
                <Button
                  compact
                  label="Download sign-in links"
                  busy={isPending}
                  onPress={() => download(false)}
                />
              </Actions>
            </>
          )
        }
      </QueryBoundary>
      {failure && <Callout tone="bad" title="No file was downloaded" detail={failure} />}
      {warning && (
        <ConfirmSheet
          destructive
          title="Replace the links already sent?"
          confirmLabel="Download new links"
          keepLabel="Keep the old links"
          busy={isPending}
          onConfirm={() => download(true)}
          onClose={() => setWarning(undefined)}
        >
          <Text>{`${warning}. Send the new file to everyone in it.`}</Text>
          <Text>For one member, issue a code on their page instead.</Text>
        </ConfirmSheet>
      )}
    </Section>
  );
}
