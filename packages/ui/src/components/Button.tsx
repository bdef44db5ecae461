import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { usePalette } from '../theme/themed';
import { type Palette, radius, space, TARGET } from '../theme/tokens';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `danger` is outlined, and starts a destructive action. `destructive` is filled, and confirms it. */
export type ButtonKind = 'primary' | 'secondary' | 'quiet' | 'danger' | 'destructive';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  kind?: ButtonKind;
  icon?: IconComponent;
  /** Shows a spinner and ignores presses, but keeps the keyboard's focus. */
  busy?: boolean;
  disabled?: boolean;
  compact?: boolean;
  /** A fuller name for screen readers, where the label alone is ambiguous. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

type ButtonColours = [background: string, text: string, border?: string];

function coloursOf(kind: ButtonKind | 'disabled', palette: Palette): ButtonColours {
  const colours: Record<typeof kind, ButtonColours> = {
    primary: [palette.accentFill, palette.onFill],
    secondary: [palette.card, palette.text, palette.outline],
    quiet: ['transparent', palette.accent.text],
    danger: [palette.card, palette.bad.text, palette.bad.text],
    destructive: [palette.dangerFill, palette.onFill],
    disabled: [palette.neutral.tint, palette.secondary],
  };
  return colours[kind];
}

export function Button(props: ButtonProps): ReactNode {
  const { label, onPress, kind = 'primary', icon, busy, disabled, compact, style } = props;
  const [backgroundColor, color, borderColor = 'transparent'] = coloursOf(
    disabled ? 'disabled' : kind,
    usePalette(),
  );
  return (
    <Touchable
      aria-label={props['aria-label'] ?? label}
      aria-busy={busy}
      disabled={disabled}
      onPress={() => busy || onPress()}
      style={[styles.pill, compact && styles.compact, { backgroundColor, borderColor }, style]}
    >
      {busy && <ActivityIndicator aria-hidden size={16} color={color} />}
      {!busy && icon && <Icon glyph={icon} size={18} color={color} />}
      <Text variant={compact ? 'smallStrong' : 'strong'} style={[styles.label, { color }]}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  compact: { minHeight: TARGET, paddingHorizontal: space.lg },
  label: { flexShrink: 1, textAlign: 'center' },
});
