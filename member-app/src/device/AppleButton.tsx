import { radius, space, Touchable, useScheme } from '@fitness/ui';
import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import Svg, { Path } from 'react-native-svg';

const LABEL = 'Sign in with Apple';
/** On a 24 by 24 canvas, after Simple Icons' outline (CC0). */
const LOGO =
  'M12.2 6.9C11.2 6.9 9.8 5.8 8.2 5.9 6.1 5.9 4.3 7 3.2 8.9 1.1 12.6 2.7 18 4.8 21c1 1.4 2.2 3 3.8 3 1.5-.1 2.1-1 3.9-1s2.4 1 4 .9c1.6 0 2.7-1.5 3.7-2.9 1.1-1.7 1.6-3.3 1.6-3.4 0 0-3.2-1.2-3.2-4.9 0-3 2.5-4.5 2.6-4.5-1.4-2.1-3.6-2.3-4.4-2.4-2-.1-3.7 1.1-4.6 1.1zM15.5 3.8C16.4 2.8 16.9 1.4 16.8 0c-1.2.1-2.7.8-3.5 1.8-.8.9-1.5 2.3-1.3 3.7 1.3.1 2.7-.7 3.5-1.7z';

/** Apple's rules fix its look: black or white, with the logo and the system's typeface. */
export function AppleButton({ onPress, busy }: { onPress: () => void; busy: boolean }): ReactNode {
  const [backgroundColor, color] = useScheme() === 'dark' ? ['white', 'black'] : ['black', 'white'];
  return (
    <Touchable
      aria-label={LABEL}
      aria-busy={busy}
      onPress={() => busy || onPress()}
      style={[styles.button, { backgroundColor }, busy && styles.busy]}
    >
      <Svg aria-hidden width={19} height={19} viewBox="0 0 24 24" style={styles.logo}>
        <Path d={LOGO} fill={color} />
      </Svg>
      <Text style={[styles.label, { color }]}>{LABEL}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    borderRadius: radius.pill,
  },
  busy: { opacity: 0.6 },
  logo: { marginTop: -3 },
  label: { flexShrink: 1, fontSize: 20, fontWeight: '500' },
});
