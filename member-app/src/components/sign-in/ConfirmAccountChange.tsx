import { errorMessage } from '@fitness/client/react';
import type { CodePreview } from '@fitness/contract';
import { Callout, ConfirmSheet, Text } from '@fitness/ui';
import type { ReactNode } from 'react';
import { NO_WAY_BACK } from '@/components/account/way-back';
import { useCodeSignInMutation, useLinkIdentityMutation } from '@/hooks/sign-in-codes';

interface ConfirmAccountChangeProps extends CodePreview {
  code: string;
  /** They could sign in to their present account again. */
  canReturn: boolean;
  onDone: () => void;
  onClose: () => void;
}

/** Asks a signed-in member before a code joins their Apple identity to a record, or replaces their sign-in. */
export function ConfirmAccountChange(props: ConfirmAccountChangeProps): ReactNode {
  const { name, offer, code, canReturn, onDone, onClose } = props;
  const link = useLinkIdentityMutation(onDone);
  const signIn = useCodeSignInMutation(onDone);
  const isLink = offer === 'link';
  const { mutate, isPending, error, offline } = isLink ? link : signIn;
  const owner = name ?? 'a member with no name on record';
  return (
    <ConfirmSheet
      title={isLink ? `Are you ${owner}?` : `Switch to ${owner}?`}
      confirmLabel={isLink ? 'Yes, join them' : 'Switch account'}
      keepLabel={isLink ? 'No, that isn’t me' : 'Stay as I am'}
      busy={isPending}
      disabled={offline}
      onConfirm={() => mutate(code)}
      onClose={() => isPending || onClose()}
    >
      <Text tone="secondary">
        {isLink
          ? 'Your Apple sign-in is joined to the centre’s record of you, and opens it from now on, with any membership that it has. This cannot be undone.'
          : 'This code is for another account. You are signed out of this one, which keeps its bookings and membership.'}
      </Text>
      {!isLink && !canReturn && <Callout tone="caution" {...NO_WAY_BACK} />}
      {error && <Callout tone="bad" title={errorMessage(error)} />}
    </ConfirmSheet>
  );
}
