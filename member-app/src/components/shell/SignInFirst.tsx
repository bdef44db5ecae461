import { Button, EmptyView } from '@fitness/ui';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { openSignIn } from '@/lib/navigation';
import { useSignedIn } from '@/stores/token';

/** Shows its children to a member, and a visitor a Sign in button. `to` finishes "Sign in to …". */
export function SignInFirst({ to, children }: { to: string; children: ReactNode }): ReactNode {
  if (useSignedIn()) return children;
  return (
    <EmptyView icon={UserRound} title="Sign in first" detail={`Sign in to ${to}.`}>
      <Button label="Sign in" onPress={openSignIn} />
    </EmptyView>
  );
}
