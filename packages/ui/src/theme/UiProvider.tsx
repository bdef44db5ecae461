import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Toasts } from '../components/toasts';
import { PageStyle } from './PageStyle';
import { paperIcon } from './paper-icons';
import { paperThemes } from './paper-theme';
import { useFontsReady } from './useFontsReady';

const settings = { icon: paperIcon };

/** Fonts, theme, safe area and toasts. It goes once around each app. */
export function UiProvider({ children }: { children: ReactNode }): ReactNode {
  const ready = useFontsReady();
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
