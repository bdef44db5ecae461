import { RoundButton } from '@fitness/ui';
import Share from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { type Shareable, useShare } from './useShare';

/** In a list, give each a `label` that says what it shares. */
export function ShareButton({
  label = 'Share',
  ...item
}: Shareable & { label?: string }): ReactNode {
  const share = useShare();
  return <RoundButton icon={Share} label={label} onPress={() => share(item)} />;
}
