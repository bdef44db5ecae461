import { RoundButton, usePalette } from '@fitness/ui';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { type ReactElement, type ReactNode, useState } from 'react';
import { Platform, RefreshControl, type RefreshControlProps } from 'react-native';
import type { Queries } from './OfflineBanner';

interface Refresh {
  control?: ReactElement<RefreshControlProps>;
  button?: ReactNode;
}

/** Pull to refresh on a phone. A browser cannot pull, and gets a button. */
export function useRefresh(queries: Queries, onRefresh?: () => Promise<unknown>): Refresh {
  const [busy, setBusy] = useState(false);
  const { accentFill } = usePalette();
  const live = queries.filter((query) => query.isEnabled);
  if (live.length === 0 && !onRefresh) return {};

  const refresh = async (): Promise<void> => {
    setBusy(true);
    await Promise.allSettled([...live.map((query) => query.refetch()), onRefresh?.()]);
    setBusy(false);
  };
  if (Platform.OS === 'web') {
    return {
      button: <RoundButton icon={RotateCw} label="Refresh" busy={busy} onPress={refresh} />,
    };
  }
  return {
    control: (
      <RefreshControl
        refreshing={busy}
        onRefresh={refresh}
        tintColor={accentFill}
        colors={[accentFill]}
      />
    ),
  };
}
