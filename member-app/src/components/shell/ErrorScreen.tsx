import { Button, EmptyView, themed, UiProvider } from '@fitness/ui';
import type { ErrorBoundaryProps } from 'expo-router';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { dropOfflineCache } from '@/lib/offline-cache';

function StartAgain({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <View style={useStyles().page}>
      <EmptyView
        icon={RotateCw}
        title="Something went wrong"
        detail="Your bookings are safe with the centre."
      >
        <Button label="Start again" onPress={() => dropOfflineCache().finally(retry)} />
      </EmptyView>
    </View>
  );
}

/** Replaces the app if a screen throws. The cache goes, or it could do the same at every launch. */
export function ErrorScreen(props: ErrorBoundaryProps): ReactNode {
  return (
    <UiProvider>
      <StartAgain {...props} />
    </UiProvider>
  );
}

const useStyles = themed((palette) => ({
  page: { flex: 1, justifyContent: 'center', backgroundColor: palette.page },
}));
