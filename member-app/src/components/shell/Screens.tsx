import { COLUMN, themed, usePalette } from '@fitness/ui';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { CopyOfferSheet } from '@/components/centre/CopyOfferSheet';
import { useKeepFresh } from '@/hooks/useKeepFresh';
import { usePushes } from '@/hooks/usePushes';

/** The stack of screens, in a centred column. What runs for the app's whole life is hooked in here. */
export function Screens(): ReactNode {
  const styles = useStyles();
  const contentStyle = { backgroundColor: usePalette().page };
  useKeepFresh();
  usePushes();
  return (
    <SafeAreaView edges={['left', 'right']} style={styles.window}>
      <StatusBar style="auto" />
      <View style={styles.column}>
        <Stack screenOptions={{ headerShown: false, contentStyle }} />
      </View>
      <CopyOfferSheet />
    </SafeAreaView>
  );
}

const useStyles = themed((palette) => ({
  window: { flex: 1, alignItems: 'center', backgroundColor: palette.page },
  column: { flex: 1, width: '100%', maxWidth: COLUMN },
}));
