import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../theme/themed';
import { radius, space, type Tone } from '../theme/tokens';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

export interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
  maxFontSizeMultiplier?: number;
}

/** A status label on a tinted background. */
export function Pill({ label, tone = 'neutral', icon, ...scaling }: PillProps): ReactNode {
  const { text, tint } = usePalette()[tone];
  return (
    <View style={[styles.pill, { backgroundColor: tint }]}>
      {icon && <Icon glyph={icon} size={13} color={text} />}
      <Text variant="caption" tone={tone} style={styles.label} {...scaling}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});
