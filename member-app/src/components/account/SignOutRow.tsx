import { Callout, ConfirmSheet, Row } from '@fitness/ui';
import LogOut from 'lucide-react-native/icons/log-out';
import { type ReactNode, useState } from 'react';
import { signOutNow } from '@/hooks/account';
import { hasWayBack, NO_WAY_BACK } from './way-back';

export function SignOutRow(): ReactNode {
  const [asking, setAsking] = useState(false);
  const press = async (): Promise<void> => ((await hasWayBack()) ? signOutNow() : setAsking(true));
  return (
    <>
      <Row icon={LogOut} title="Sign out" role="button" onPress={press} />
      {asking && (
        <ConfirmSheet
          destructive
          title="Sign out?"
          confirmLabel="Sign out anyway"
          keepLabel="Stay signed in"
          onConfirm={signOutNow}
          onClose={() => setAsking(false)}
        >
          <Callout tone="caution" {...NO_WAY_BACK} />
        </ConfirmSheet>
      )}
    </>
  );
}
