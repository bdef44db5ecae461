import { Text } from '@fitness/ui';
import type { ReactNode } from 'react';
import { Page } from '@/components/shell/Page';
import { ReviewerAccount } from '@/components/sign-in-codes/ReviewerAccount';
import { SignInLinks } from '@/components/sign-in-codes/SignInLinks';

export default function SignInCodesRoute(): ReactNode {
  return (
    <Page narrow label="Members" title="Sign-in codes">
      <Text tone="secondary">For one member, find them under Members and issue a code there.</Text>
      <SignInLinks />
      <ReviewerAccount />
    </Page>
  );
}
