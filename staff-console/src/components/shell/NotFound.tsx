import { EmptyView } from '@fitness/ui';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

export function NotFound(): ReactNode {
  return (
    <EmptyView
      icon={SearchX}
      title="Nothing here"
      detail="The link is wrong. Choose from the menu."
    />
  );
}
