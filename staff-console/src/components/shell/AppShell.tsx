import { EmptyView, themed } from '@fitness/ui';
import { Slot, usePathname } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactNode, useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useIsDesk, useSignedIn } from '@/stores/session';
import { SideMenu, TopMenu } from './Menu';
import { SignIn } from './SignIn';
import { StaleBanner } from './StaleBanner';

/** From this width the menu is at the side. Below it, a bar across the top opens it. */
const SIDE_MENU_FROM = 900;

/** Today, the week of classes and a class's register. */
const INSTRUCTOR_PAGES = /^\/(classes(\/(?!new$)[^/]+)?)?$/;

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
  const path = usePathname();
  const forbidden = !useIsDesk() && !INSTRUCTOR_PAGES.test(path);
  useEffect(() => {
    addEventListener('click', ignoreSecondClick, true);
    return () => removeEventListener('click', ignoreSecondClick, true);
  }, []);
  return (
    <View style={styles.window}>
      {!signedIn && <SignIn />}
      {/* Hidden, not removed, so that a revoked key loses neither the page nor what was typed. */}
      <View style={[styles.fill, atSide && styles.row, !signedIn && styles.hidden]}>
        {atSide ? <SideMenu /> : <TopMenu />}
        <View role="main" style={styles.fill}>
          <StaleBanner />
          {forbidden && (
            <EmptyView
              icon={Lock}
              title="This page is for the desk"
              detail="An instructor’s key reads the timetable and marks registers. Choose Today."
            />
          )}
          <View style={[styles.fill, forbidden && styles.hidden]}>
            <Slot />
          </View>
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
