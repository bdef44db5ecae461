import type { MapColours } from '@fitness/map';
import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, ClipPath, Defs, Ellipse, G, Path } from 'react-native-svg';

// What both apps draw over the map's picture, in that picture's colours.

interface Point {
  x: number;
  y: number;
}

export const MAP_PIN = { width: 32, height: 44, tip: 40 };

interface MapPinProps {
  /** Where its tip goes, in its parent. */
  at: Point;
  colours: MapColours;
  /** The entrance's pin is the accent colour, and a room's is teal. */
  kind: 'entrance' | 'room';
}

export function MapPin({ at, colours, kind }: MapPinProps): ReactNode {
  const { width, height, tip } = MAP_PIN;
  return (
    <View testID={`${kind}-pin`} style={[styles.mark, { left: at.x - width / 2, top: at.y - tip }]}>
      <Svg width={width} height={height}>
        <Ellipse cx={16} cy={tip} rx={6} ry={2.5} fill={colours.buildingShadow} opacity={0.7} />
        <Path
          d={`M16 ${tip}C12 33 2.5 25 2.5 15.5a13.5 13.5 0 0 1 27 0C29.5 25 20 33 16 ${tip}z`}
          fill={kind === 'entrance' ? colours.centreEdge : colours.bikeBadge}
          stroke={colours.halo}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        <Circle cx={16} cy={15.5} r={5} fill={colours.halo} />
      </Svg>
    </View>
  );
}

interface WalkLineProps {
  points: Point[];
  colours: MapColours;
  /** Squares of the picture that the line passes under, by their middles. */
  gaps?: (Point & { size: number })[];
}

/** A walk through these points. It fills its parent. */
export function WalkLine({ points, colours, gaps = [] }: WalkLineProps): ReactNode {
  const id = useId().replace(/\W/g, '');
  const d = `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
  const clip = [{ x: 0, y: 0, size: 20_000 }, ...gaps]
    .map(({ x, y, size }) => `M${x - size / 2} ${y - size / 2}h${size}v${size}h${-size}z`)
    .join('');
  return (
    <View testID="walk-line" style={[styles.mark, StyleSheet.absoluteFill]}>
      <Svg width="100%" height="100%">
        <Defs>
          <ClipPath id={id}>
            <Path d={clip} clipRule="evenodd" />
          </ClipPath>
        </Defs>
        <G
          clipPath={`url(#${id})`}
          clipRule="evenodd"
          fill="none"
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Path d={d} stroke={colours.halo} strokeWidth={7} />
          <Path d={d} stroke={colours.walk} strokeWidth={4.5} />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ mark: { position: 'absolute', pointerEvents: 'none' } });
