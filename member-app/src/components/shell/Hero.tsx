import { type Tone, usePalette } from '@fitness/ui';
import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

export type Motif = 'pulse' | 'plates' | 'rings' | 'waves' | 'track';

const upTo = (count: number): number[] => Array.from({ length: count }, (_, index) => index);

/** Each motif is a family of lines on a 400 by 200 canvas, and the place of one disc. */
const MOTIFS: Record<Motif, { lines: string[]; disc: [x: number, y: number] }> = {
  pulse: {
    lines: upTo(6).map(
      (n) => `M-9 ${112 + n * 9}H${84 + n * 4}l20-26 26 48 38-98 34 104 22-44 14 16H409`,
    ),
    disc: [300, 104],
  },
  plates: {
    lines: [
      'M-9 112H409M-9 120H409',
      ...upTo(4).flatMap((n) =>
        [126 - n * 22, 260 + n * 22].map(
          (x) => `M${x} ${72 + n * 11}a7 7 0 0 1 14 0v${88 - n * 22}a7 7 0 0 1-14 0z`,
        ),
      ),
    ],
    disc: [200, 116],
  },
  rings: {
    lines: upTo(9).map((n) => `M${146 - n * 22} 200v-56a1 1 0 0 1 ${108 + n * 44} 0v56`),
    disc: [200, 140],
  },
  waves: {
    lines: upTo(7).map((n) => `M${-90 + n * 9} ${98 + n * 15}q25-18 50 0${'t50 0'.repeat(10)}`),
    disc: [230, 92],
  },
  track: {
    lines: upTo(7).map((n) => `M-9 ${126 - n * 15}H240a1 1 0 0 1 0 ${60 + n * 30}H-9`),
    disc: [150, 104],
  },
};

export interface HeroProps {
  /** Drawn over the artwork once it has loaded, so a broken or offline image leaves no hole. */
  imageUrl?: string | null;
  motif: Motif;
  tone: Tone;
}

/** Fills its parent with a picture. It is decoration, hidden from screen readers. */
export function Hero({ imageUrl, motif, tone }: HeroProps): ReactNode {
  const palette = usePalette();
  const { text, tint } = palette[tone];
  const { lines, disc } = MOTIFS[motif];
  // A poster's words would be cut off if it filled this wide a frame.
  const [isPoster, setIsPoster] = useState(false);
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { backgroundColor: tint }]}>
      <Svg width="100%" height="100%" viewBox="0 0 400 200" preserveAspectRatio="xMidYMax slice">
        <Circle cx={disc[0]} cy={disc[1]} r={34} fill={palette.accentDisplay} />
        {lines.map((line, index) => (
          <Path
            key={line}
            d={line}
            fill="none"
            stroke={text}
            strokeWidth={1.75}
            strokeLinejoin="round"
            opacity={0.9 - (0.7 * index) / lines.length}
          />
        ))}
      </Svg>
      {!!imageUrl && (
        <Image
          source={{ uri: imageUrl }}
          alt=""
          transition={200}
          contentFit={isPoster ? 'contain' : 'cover'}
          onLoad={({ source }) => setIsPoster(source.height >= source.width)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
