import { mapColours, mapWidthMetres } from '@fitness/map';
import { radius, space, Text } from '@fitness/ui';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';
import { bundledMap } from '@/lib/bundled-map';
import { scaleBar } from './viewport';

// The picture is the same in dark mode, so what lies on it keeps the picture's colours.

const PIN = { width: 32, height: 44, tip: 40 };
const SCALE_ROOM = 72;

/** Its tip is on the top left corner of its parent. */
export function Pin(): ReactNode {
  return (
    <View style={styles.pin}>
      <Svg width={PIN.width} height={PIN.height}>
        <Ellipse cx={16} cy={PIN.tip} rx={6} ry={2.5} fill={mapColours.text} opacity={0.3} />
        <Path
          d={`M16 ${PIN.tip}C12 33 2.5 25 2.5 15.5a13.5 13.5 0 0 1 27 0C29.5 25 20 33 16 ${PIN.tip}z`}
          fill={mapColours.centreEdge}
          stroke={mapColours.halo}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        <Circle cx={16} cy={15.5} r={5} fill={mapColours.halo} />
      </Svg>
    </View>
  );
}

/** The north mark and the scale bar, for the picture drawn `width` points wide. */
export function Bearings({ width }: { width: number }): ReactNode {
  const { label, length } = scaleBar(mapWidthMetres(bundledMap.bounds) / width, SCALE_ROOM);
  return (
    <View aria-hidden style={styles.bearings}>
      <Svg width={10} height={14}>
        <Path d="M5 0l5 14-5-3.5L0 14z" fill={mapColours.text} />
      </Svg>
      <Text variant="caption" style={styles.ink}>
        N
      </Text>
      <View testID="scale-bar" style={[styles.scale, { width: length }]} />
      <Text variant="caption" style={styles.ink}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pin: { position: 'absolute', left: -PIN.width / 2, top: -PIN.tip, pointerEvents: 'none' },
  bearings: {
    position: 'absolute',
    left: space.sm,
    bottom: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    backgroundColor: mapColours.halo,
    pointerEvents: 'none',
  },
  scale: {
    height: 6,
    marginLeft: space.sm,
    borderWidth: 1.5,
    borderTopWidth: 0,
    borderColor: mapColours.text,
  },
  ink: { color: mapColours.text },
});
