import type { WeekTotals } from '@fitness/contract';
import { usePalette } from '@fitness/ui';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

const TRACK = { cx: 50, cy: 50, r: 45, fill: 'none', strokeWidth: 9 };
const ROUND = 2 * Math.PI * TRACK.r;

interface RingProps {
  week: WeekTotals;
  size: number;
  /** Drawn in the middle. */
  children?: ReactNode;
}

/** The week's minutes against its goal. It is decoration: the numbers are always written too. */
export function Ring({ week, size, children }: RingProps): ReactNode {
  const { neutral, accentDisplay } = usePalette();
  const share = Math.min(week.activeMinutes / week.goalMinutes, 1);
  return (
    <View testID="ring" style={[styles.ring, { width: size, height: size }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Circle {...TRACK} stroke={neutral.tint} />
          {share > 0 && (
            <Circle
              {...TRACK}
              stroke={accentDisplay}
              strokeLinecap="round"
              strokeDasharray={[share * ROUND, ROUND]}
              transform="rotate(-90 50 50)"
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ ring: { alignItems: 'center', justifyContent: 'center' } });
