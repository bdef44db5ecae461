import type { ReactNode } from 'react';
import { type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { usePalette } from '../theme/themed';
import { TARGET } from '../theme/tokens';

export interface TappableProps
  extends Omit<PressableProps, 'children' | 'style' | 'disabled' | `on${string}`> {
  children: ReactNode;
  onPress: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of everything that can be pressed: thumb-sized, and it shows the press. */
export function Tappable({ children, style, onPress, ...rest }: TappableProps): ReactNode {
  return (
    <TouchableRipple
      role="button"
      borderless
      rippleColor={usePalette().ripple}
      onPress={() => onPress()}
      {...rest}
      style={[styles.target, style]}
    >
      {/* biome-ignore lint/complexity/noUselessFragments: Paper takes exactly one child */}
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({ target: { minHeight: TARGET, minWidth: TARGET } });
