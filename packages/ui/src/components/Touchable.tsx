import type { ReactNode } from 'react';
import { type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { usePalette } from '../theme/themed';
import { TARGET } from '../theme/tokens';

export interface TouchableProps
  extends Omit<PressableProps, 'children' | 'style' | 'disabled' | `on${string}`> {
  children: ReactNode;
  onPress: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of everything that can be pressed: thumb-sized, and it shows the press. */
export function Touchable({ children, style, onPress, ...rest }: TouchableProps): ReactNode {
  // React Native for Web leaves Enter on a link to the browser, which follows only an `<a>`.
  const followOnEnter = rest.role === 'link' && {
    onKeyDown: ({ key, repeat, target, currentTarget }: KeyboardEvent): void => {
      if (key === 'Enter' && !repeat && target === currentTarget && !rest.disabled) onPress();
    },
  };
  return (
    <TouchableRipple
      role="button"
      borderless
      rippleColor={usePalette().ripple}
      onPress={() => onPress()}
      {...(followOnEnter as object)}
      {...rest}
      style={[styles.target, style]}
    >
      {/* biome-ignore lint/complexity/noUselessFragments: Paper takes exactly one child */}
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({ target: { minHeight: TARGET, minWidth: TARGET } });
