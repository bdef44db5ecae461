import { RoundButton } from '@fitness/ui';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { copy } from '@/device/clipboard';

export function CopyButton({ what, value }: { what: string; value: string }): ReactNode {
  return <RoundButton icon={Copy} label={`Copy ${value}`} onPress={() => copy(what, value)} />;
}
