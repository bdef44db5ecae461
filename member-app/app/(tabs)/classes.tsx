import type { ReactNode } from 'react';
import { TabScreen } from '@/components/shell/TabScreen';

export default function Classes(): ReactNode {
  return <TabScreen label="Timetable" title="Find a" accent="class" />;
}
