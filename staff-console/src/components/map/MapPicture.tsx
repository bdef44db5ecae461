import { type CentreMap, type Coordinates, mapImagePath, type WalkRoute } from '@fitness/contract';
import { coordinatesAt, mapColours, mapWidthMetres, positionOnMap } from '@fitness/map';
import { MapPin, radius, useScheme, WalkLine } from '@fitness/ui';
import { type ReactNode, useState } from 'react';
import { type GestureResponderEvent, Image, Pressable, StyleSheet } from 'react-native';
import type { FormPin } from './pins';

const HEIGHT = 380;
/** Close enough to tell one door from the next. */
const CLOSE_POINTS_PER_METRE = 1.6;
/** Keeps a pin at the picture's edge whole. */
const PADDING = 16;

interface MapPictureProps {
  map: CentreMap;
  /** Shows the ground around this point. Without it, the whole map. */
  closeTo: Coordinates | undefined;
  pins: FormPin[];
  walk: WalkRoute | undefined;
  onPick: (at: Coordinates) => void;
}

/** The map as members see it. A tap gives the coordinates under it. */
export function MapPicture({ map, closeTo, pins, walk, onPick }: MapPictureProps): ReactNode {
  const scheme = useScheme();
  const colours = mapColours[scheme];
  const [frameWidth, setFrameWidth] = useState(0);
  const { bounds, levels } = map;
  const close = closeTo && positionOnMap(bounds, closeTo);
  const level = levels.at(close ? -1 : 0);
  if (!level) return null;

  const aspect = level.width / level.height;
  const width = close
    ? mapWidthMetres(bounds) * CLOSE_POINTS_PER_METRE
    : Math.max(0, Math.min(frameWidth, (HEIGHT - PADDING) * aspect));
  const height = width / aspect;
  const { x, y } = close ?? { x: 0.5, y: 0.5 };
  const [left, top] = [frameWidth / 2 - x * width, HEIGHT / 2 - y * height];
  const pointOf = (at: Coordinates | undefined) => {
    const position = at && positionOnMap(bounds, at);
    return position ? [{ x: left + position.x * width, y: top + position.y * height }] : [];
  };

  function pick(event: GestureResponderEvent): void {
    const { clientX, clientY, currentTarget } = event as unknown as MouseEvent;
    const frame = (currentTarget as HTMLElement).getBoundingClientRect();
    const at = coordinatesAt(bounds, {
      x: (clientX - frame.left - left) / width,
      y: (clientY - frame.top - top) / height,
    });
    if (positionOnMap(bounds, at)) onPick(at);
  }

  return (
    <Pressable
      role="img"
      aria-label="The map. Tap it to place a pin, or type the coordinates below"
      tabIndex={-1}
      onPress={pick}
      onLayout={({ nativeEvent }) => setFrameWidth(nativeEvent.layout.width)}
      style={[styles.frame, { backgroundColor: colours.unmapped }]}
    >
      <Image
        aria-hidden
        source={{ uri: `/api${mapImagePath(level[scheme])}` }}
        style={[styles.picture, { left, top, width, height }]}
      />
      {walk && (
        <WalkLine
          colours={colours}
          points={walk.path.flatMap(([lat, lng]) => pointOf({ lat, lng }))}
        />
      )}
      {pins.flatMap(({ field, at }) =>
        pointOf(at).map((point) => (
          <MapPin
            key={field}
            kind={field === 'entrance' ? 'entrance' : 'room'}
            at={point}
            colours={colours}
          />
        )),
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  frame: { height: HEIGHT, overflow: 'hidden', borderRadius: radius.field, outlineWidth: 0 },
  picture: { position: 'absolute' },
});
