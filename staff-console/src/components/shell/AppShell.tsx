import { themed } from '@fitness/ui';
import { Slot } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSignedIn } from '@/stores/session';
import { Menu } from './Menu';
import { SignIn } from './SignIn';

/** From this width the menu is at the side. On a tablet held upright it is across the top. */
const SIDE_MENU_FROM = 900;

/**
 * Makes a double click one press. Its second click would land on whatever the first brought up: a
 * dialog's backdrop, or Restore where Withdraw was. Navigation can still be clicked through fast.
 */
function ignoreSecondClick(event: MouseEvent): void {
  const repeatable = (event.target as Element).closest('nav, input, textarea, select');
  if (event.detail > 1 && !repeatable) event.stopPropagation();
}

export function AppShell(): ReactNode {
  const styles = useStyles();
  const signedIn = useSignedIn();
  const atSide = useWindowDimensions().width >= SIDE_MENU_FROM;
  useEffect(() => {
    addEventListener('click', ignoreSecondClick, true);
    return () => removeEventListener('click', ignoreSecondClick, true);
  }, []);
  return (
    <View style={styles.window}>
      {!signedIn && <SignIn />}
      {/* Hidden, not removed, so that a revoked key loses neither the page nor what was typed. */}
      <View style={[styles.fill, atSide && styles.row, !signedIn && styles.hidden]}>
        <Menu atSide={atSide} />
        <View role="main" style={styles.fill}>
          <Slot />
        </View>
      </View>
    </View>
  );
}

const useStyles = themed((palette) => ({
  window: { flex: 1, backgroundColor: palette.page },
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  hidden: { display: 'none' },
}));
