import type { ReactNode } from 'react';
import { NewSwim } from '@/components/swim/NewSwim';
import { useDateParam } from '@/lib/route-params';

export default function NewSwimRoute(): ReactNode {
  return <NewSwim date={useDateParam()} />;
}
