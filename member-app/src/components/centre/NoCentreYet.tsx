import { EmptyView } from '@fitness/ui';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';

export function NoCentreYet(): ReactNode {
  return (
    <EmptyView
      icon={MapPin}
      title="No details yet"
      detail="The centre hasn’t added its address, contacts or opening hours. Check back soon."
    />
  );
}
