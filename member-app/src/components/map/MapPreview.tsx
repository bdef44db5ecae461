import type { Centre } from '@fitness/contract';
import { type MapPosition, mapColours } from '@fitness/map';
import { Icon, radius, space, Touchable } from '@fitness/ui';
import { Image } from 'expo-image';
import { router } from 'expo-router';
import Maximize from 'lucide-react-native/icons/maximize-2';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { bundledMap } from '@/lib/bundled-map';
import { describeMap } from './describe-map';
import { Bearings, Pin } from './marks';
import { middleOf, placeMap, pointInFrame, zoomRange } from './viewport';

/** Any narrower, and the picture's labels are too small to read. */
const LEGIBLE_WIDTH = 420;
const HEIGHT = 264;

/** The part of the map around the entrance. A tap opens all of it. */
export function MapPreview({ centre, pin }: { centre: Centre; pin: MapPosition }): ReactNode {
  const [frame, setFrame] = useState({ width: 350, height: HEIGHT });
  const width = Math.max(zoomRange(bundledMap, frame).fill, LEGIBLE_WIDTH);
  const view = placeMap(bundledMap, frame, { width, anchor: pin, at: middleOf(frame) });
  const tip = pointInFrame(view, pin);
  return (
    <View>
      <Touchable
        role="link"
        aria-label={`Open the map. ${describeMap(centre)}`}
        onPress={() => router.push('/map')}
        style={styles.corners}
      >
        <View
          aria-hidden
          onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
          style={[styles.frame, styles.corners]}
        >
          <Image
            testID="map-picture"
            source={bundledMap.image}
            style={[styles.placed, { left: view.x, top: view.y, width, height: view.height }]}
          />
          <View testID="map-pin" style={[styles.placed, { left: tip.x, top: tip.y }]}>
            <Pin />
          </View>
          <View style={styles.expand}>
            <Icon glyph={Maximize} size={16} color={mapColours.text} />
          </View>
        </View>
      </Touchable>
      <Bearings width={width} />
    </View>
  );
}

const styles = StyleSheet.create({
  corners: { borderTopLeftRadius: radius.card - 1, borderTopRightRadius: radius.card - 1 },
  frame: { height: HEIGHT, overflow: 'hidden', backgroundColor: mapColours.ground },
  placed: { position: 'absolute' },
  expand: {
    position: 'absolute',
    top: space.sm,
    right: space.sm,
    padding: space.sm,
    borderRadius: radius.pill,
    backgroundColor: mapColours.halo,
  },
});
