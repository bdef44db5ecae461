import type { Membership } from '@fitness/contract';
import { Button } from '@fitness/ui';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

interface DoneButtonProps {
  membership: Membership;
  classPath: string | undefined;
}

/** Leaves the joining screens behind, for the class that led here or else for the Account tab. */
export function DoneButton({ membership, classPath }: DoneButtonProps): ReactNode {
  return (
    <Button
      label={classPath ? 'Back to the class' : 'Done'}
      kind={membership.status === 'active' ? 'primary' : 'secondary'}
      onPress={() => router.dismissTo(classPath ?? '/account')}
    />
  );
}
