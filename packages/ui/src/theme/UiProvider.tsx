import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';
import { Platform, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Toasts } from '../components/toasts';
import { fontFiles } from './font-files';
import { PageStyle } from './PageStyle';
import { paperIcon } from './paper-icons';
import { paperThemes } from './paper-theme';

const settings = { icon: paperIcon };

/** Fonts, theme, safe area and toasts. It goes once around each app. */
export function UiProvider({ children }: { children: ReactNode }): ReactNode {
  const [fontsLoaded, fontsFailed] = useFonts(fontFiles);
  // A browser redraws text when its font arrives; a phone does not.
  const ready = Platform.OS === 'web' || fontsLoaded || !!fontsFailed;
  const theme = paperThemes[useColorScheme() === 'dark' ? 'dark' : 'light'];
  return (
    <SafeAreaProvider>
      <PaperProvider theme={theme} settings={settings}>
        <PageStyle />
        {ready && children}
        <Toasts />
      </PaperProvider>
    </SafeAreaProvider>
  );
}
