import { themed } from '@fitness/ui';
import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { KeyboardAvoidingView, Platform } from 'react-native';
import { setWindowTitle } from '@/device/window-title';

/** The base of every screen. It makes room for the keyboard and names the browser's window. */
export function Page({ name, children }: { name: string; children: ReactNode }): ReactNode {
  const styles = useStyles();
  const focused = useIsFocused();
  useEffect(() => {
    if (focused) setWindowTitle(name);
  }, [focused, name]);
  // In a browser the other tabs lie behind this one, where the Tab key would still reach them.
  const web = Platform.OS === 'web' && {
    role: 'main' as const,
    style: [styles.page, !focused && styles.behind],
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page} {...web}>
      {children}
    </KeyboardAvoidingView>
  );
}

const useStyles = themed((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  behind: { display: 'none' },
}));
