import { COLUMN, themed, usePalette } from '@fitness/ui';
import { Stack, usePathname } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { CopyFallbackSheet } from '@/components/centre/CopyFallbackSheet';
import { WaitlistPushPrompt } from '@/components/notifications/WaitlistPushPrompt';
import { preloadFullMap } from '@/device/full-map';
import { useRevocations } from '@/hooks/account';
import { useBookingWriteWatcher } from '@/hooks/booking-mutation';
import { useLiveUpdates } from '@/hooks/live';
import { usePushRegistration } from '@/hooks/push';

/** These follow the path and the member's bookings, so they are kept from redrawing the stack. */
function BookingWatchers(): ReactNode {
  useBookingWriteWatcher();
  return <WaitlistPushPrompt />;
}

/** Only the map takes the whole of a wide window. */
function Column({ children }: { children: ReactNode }): ReactNode {
  const { column } = useStyles();
  return <View style={[column, usePathname() === '/map' && { maxWidth: '100%' }]}>{children}</View>;
}

/** The stack of screens, in a centred column. What runs for the app's whole life is hooked in here. */
export function RootStack(): ReactNode {
  const styles = useStyles();
  const contentStyle = { backgroundColor: usePalette().page };
  useEffect(preloadFullMap, []);
  useLiveUpdates();
  useRevocations();
  usePushRegistration();
  return (
    <SafeAreaView edges={['left', 'right']} style={styles.window}>
      <StatusBar style="auto" />
      <Column>
        <Stack screenOptions={{ headerShown: false, contentStyle }} />
      </Column>
      <CopyFallbackSheet />
      <BookingWatchers />
    </SafeAreaView>
  );
}

const useStyles = themed((palette) => ({
  window: { flex: 1, alignItems: 'center', backgroundColor: palette.page },
  column: { flex: 1, width: '100%', maxWidth: COLUMN },
}));
