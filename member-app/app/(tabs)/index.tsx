import type { ReactNode } from 'react';
import { TabScreen } from '@/components/shell/TabScreen';

export default function Home(): ReactNode {
  return <TabScreen label="Home" title="What’s" accent="on" />;
}
