import { mapWidthMetres } from '@fitness/map';
import { radius, space, Text } from '@fitness/ui';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { DisplayedMap } from '@/hooks/map';
import { scaleBar } from './viewport';

const MAX_LENGTH = 64;
/** What it takes of the bottom of the frame. */
export const SCALE_BAR_INSET = 34;

/** The north mark and the scale, for the picture drawn `width` points wide. */
export function ScaleBar({ map, width }: { map: DisplayedMap; width: number }): ReactNode {
  const { label, length } = scaleBar(mapWidthMetres(map.bounds) / width, MAX_LENGTH);
  const { text: color, halo } = map.colours;
  return (
    <View aria-hidden style={[styles.pill, { backgroundColor: halo }]}>
      <Svg width={10} height={14}>
        <Path d="M5 0l5 14-5-3.5L0 14z" fill={color} />
      </Svg>
      <Text variant="caption" maxFontSizeMultiplier={1.2} style={{ color }}>
        N
      </Text>
      <View testID="scale-bar" style={[styles.bar, { width: length, borderColor: color }]} />
      <Text variant="caption" maxFontSizeMultiplier={1.2} style={{ color }}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    position: 'absolute',
    left: space.sm,
    bottom: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    pointerEvents: 'none',
  },
  bar: { height: 6, marginLeft: space.sm, borderWidth: 1.5, borderTopWidth: 0 },
});
