import { Icon, MapPin, radius, WalkLine } from '@fitness/ui';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DisplayedMap } from '@/hooks/map';
import type { MapMarks } from './marks';
import { START_ICONS } from './start-icons';
import { levelAt, type MapView, pointInFrame } from './viewport';

const START_SIZE = 24;
const BADGE_SIZE = 12;

interface MapLayersProps {
  map: DisplayedMap;
  marks: MapMarks;
  view: MapView;
}

/** The picture, with the walk and the pins over it. It fills its parent. */
export function MapLayers({ map: { levels, colours }, marks, view }: MapLayersProps): ReactNode {
  const { entrance, walk, room } = marks;
  const shown = levelAt(levels, view.width);
  const points = walk?.points.map((position) => pointInFrame(view, position));
  const [start] = points ?? [];
  const { width: levelWidth = 1, badges = [] } = levels[shown] ?? {};
  const scale = view.width / levelWidth;
  const gaps = badges.map(([x, y]) => ({
    x: view.x + x * scale,
    y: view.y + y * scale,
    size: BADGE_SIZE * scale,
  }));
  return (
    <View aria-hidden style={[styles.layers, { backgroundColor: colours.unmapped }]}>
      {/* Every level stays loaded, at a fixed size, so that zooming never waits for a picture. */}
      {levels.map(({ width, height, source }, level) => {
        const transform = [
          { translateX: view.x + (view.width - width) / 2 },
          { translateY: view.y + (view.height - height) / 2 },
          { scale: view.width / width },
        ];
        return (
          <View
            key={level}
            testID={level === shown ? 'map-picture' : undefined}
            style={[styles.placed, { width, height, transform, opacity: level === shown ? 1 : 0 }]}
          >
            <Image
              source={source}
              allowDownscaling={false}
              contentFit="fill"
              style={styles.layers}
            />
          </View>
        );
      })}
      {points && <WalkLine points={points} colours={colours} gaps={gaps} />}
      {walk && start && (
        <View
          testID="walk-start"
          style={[
            styles.placed,
            styles.start,
            {
              left: start.x,
              top: start.y,
              backgroundColor: colours.walk,
              borderColor: colours.halo,
            },
          ]}
        >
          <Icon glyph={START_ICONS[walk.kind]} size={13} color={colours.halo} />
        </View>
      )}
      <MapPin kind="entrance" at={pointInFrame(view, entrance)} colours={colours} />
      {room && <MapPin kind="room" at={pointInFrame(view, room)} colours={colours} />}
    </View>
  );
}

const styles = StyleSheet.create({
  layers: { flex: 1, overflow: 'hidden', pointerEvents: 'none' },
  placed: { position: 'absolute' },
  start: {
    width: START_SIZE,
    height: START_SIZE,
    margin: -START_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.pill,
  },
});
