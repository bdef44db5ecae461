import { Empty } from '@fitness/look';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

export function Missing(): ReactNode {
  return (
    <Empty icon={SearchX} title="Nothing here" detail="The link is wrong. Choose from the menu." />
  );
}
