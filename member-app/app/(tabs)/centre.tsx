import type { ReactNode } from 'react';
import { TabScreen } from '@/components/shell/TabScreen';

export default function Centre(): ReactNode {
  return <TabScreen label="Visit" title="The" accent="centre" />;
}
