import type { ReactNode } from 'react';
import { TabScreen } from '@/components/shell/TabScreen';

export default function Swim(): ReactNode {
  return <TabScreen label="Pool" title="Swim" accent="times" />;
}
