import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';
import { themed } from '../theme/themed';
import { type Tone, typeface } from '../theme/tokens';

const variants = StyleSheet.create({
  title: { fontFamily: typeface.serif, fontSize: 38, lineHeight: 46 },
  headline: { fontFamily: typeface.serif, fontSize: 28, lineHeight: 34 },
  heading: { fontFamily: typeface.bold, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: typeface.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: typeface.regular, fontSize: 15, lineHeight: 23 },
  small: { fontFamily: typeface.regular, fontSize: 13, lineHeight: 19 },
  smallStrong: { fontFamily: typeface.semibold, fontSize: 13, lineHeight: 19 },
  caption: { fontFamily: typeface.semibold, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: typeface.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.4,
    textTransform: 'uppercase',
  },
});

const useToneStyles = themed((palette) => ({
  text: { color: palette.text },
  secondary: { color: palette.secondary },
  onFill: { color: palette.onFill },
  neutral: { color: palette.neutral.text },
  accent: { color: palette.accent.text },
  good: { color: palette.good.text },
  caution: { color: palette.caution.text },
  bad: { color: palette.bad.text },
}));

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof variants;
  tone?: Tone | 'secondary' | 'onFill';
  /** Makes it a heading of this level for screen readers. */
  level?: 1 | 2 | 3;
}

export function Text({ variant = 'body', tone, level, style, ...rest }: TextProps): ReactNode {
  const toneStyle = useToneStyles()[tone ?? 'text'];
  const isDisplay = variant === 'title' || variant === 'headline';
  return (
    <NativeText
      // Type this large would break single words across lines at the biggest system sizes.
      maxFontSizeMultiplier={isDisplay ? 1.4 : undefined}
      {...(level && { role: 'heading', 'aria-level': level })}
      {...rest}
      style={[variants[variant], toneStyle, style]}
    />
  );
}
