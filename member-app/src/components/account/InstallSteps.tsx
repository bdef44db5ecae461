import { Row, RowGroup, Text } from '@fitness/ui';
import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';
import SquarePlus from 'lucide-react-native/icons/square-plus';
import type { ReactNode } from 'react';

/** How to put the web app on an iPhone's Home Screen. */
export function InstallSteps(): ReactNode {
  return (
    <>
      <Text tone="secondary">
        On an iPhone or iPad, this app can send notifications only from the Home Screen.
      </Text>
      <RowGroup>
        <Row icon={Share} title="1. Tap Share" detail="It is in Safari’s toolbar, or under •••" />
        <Row icon={SquarePlus} title="2. Add to Home Screen" detail="Scroll down to find it" />
        <Row
          icon={Smartphone}
          title="3. Open it from there"
          detail="Sign in once more, then turn on notifications under Account"
        />
      </RowGroup>
    </>
  );
}
