import type { MapPosition } from '@fitness/map';
import { RoundButton, space } from '@fitness/ui';
import { Image } from 'expo-image';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useEffect, useMemo, useRef } from 'react';
import { Animated, StyleSheet, View, type ViewStyle } from 'react-native';
import { type ComposedGesture, Gesture, GestureDetector } from 'react-native-gesture-handler';
import { addWheelAndKeyListeners } from '@/device/wheel-and-keys';
import { bundledMap } from '@/lib/bundled-map';
import { Bearings, Pin } from './marks';
import { type MapCamera, useMapCamera } from './useMapCamera';
import { type Size, zoomRange } from './viewport';

function gesturesFor(camera: MapCamera): ComposedGesture {
  return Gesture.Simultaneous(
    Gesture.Pan()
      .runOnJS(true)
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => camera.panBy({ x: changeX, y: changeY })),
    Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange, focalX, focalY }) =>
        camera.zoomBy(scaleChange, { x: focalX, y: focalY }),
      ),
    Gesture.Tap()
      .runOnJS(true)
      .numberOfTaps(2)
      .maxDistance(space.xl)
      .onStart(({ x, y }) => camera.zoomIn({ x, y })),
  );
}

/** Keeps a view's top left corner on a place on the map, at any zoom. */
function stuckTo(place: MapPosition, { drawn }: MapCamera): Animated.WithAnimatedObject<ViewStyle> {
  const down = (place.y * bundledMap.height) / bundledMap.width;
  return {
    position: 'absolute',
    transform: [
      { translateX: Animated.add(drawn.x, Animated.multiply(drawn.width, place.x)) },
      { translateY: Animated.add(drawn.y, Animated.multiply(drawn.width, down)) },
    ],
  };
}

interface MapCanvasProps {
  frame: Size;
  pin: MapPosition;
  description: string;
}

/** The map to pinch, drag and zoom. It fills its parent, whose size is `frame`. */
export function MapCanvas({ frame, pin, description }: MapCanvasProps): ReactNode {
  const [camera, width] = useMapCamera(frame, pin);
  const gestures = useMemo(() => gesturesFor(camera), [camera]);
  const surface = useRef<View>(null);
  useEffect(() => {
    if (surface.current) return addWheelAndKeyListeners(surface.current, camera);
  }, [camera]);
  const { whole, max } = zoomRange(bundledMap, frame);
  const scale = Animated.divide(camera.drawn.width, bundledMap.width);
  return (
    <>
      <View
        ref={surface}
        accessible
        role="img"
        aria-label={description}
        tabIndex={0}
        style={styles.surface}
      >
        <GestureDetector gesture={gestures}>
          <View aria-hidden collapsable={false} style={styles.surface}>
            <Animated.View style={stuckTo({ x: 0.5, y: 0.5 }, camera)}>
              <Animated.View style={[styles.picture, { transform: [{ scale }] }]}>
                <Image testID="map-picture" source={bundledMap.image} style={styles.surface} />
              </Animated.View>
            </Animated.View>
            <Animated.View testID="map-pin" style={stuckTo(pin, camera)}>
              <Pin />
            </Animated.View>
          </View>
        </GestureDetector>
      </View>
      <Bearings width={width} />
      <View style={styles.buttons}>
        <RoundButton icon={LocateFixed} label="Show the entrance" onPress={camera.recentre} />
        <RoundButton icon={Plus} label="Zoom in" disabled={width >= max} onPress={camera.zoomIn} />
        <RoundButton
          icon={Minus}
          label="Zoom out"
          disabled={width <= whole}
          onPress={camera.zoomOut}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1, overflow: 'hidden', outlineOffset: -2 },
  // It is centred on its parent's corner, because a view is scaled about its centre.
  picture: {
    position: 'absolute',
    left: -bundledMap.width / 2,
    top: -bundledMap.height / 2,
    width: bundledMap.width,
    height: bundledMap.height,
    pointerEvents: 'none',
  },
  buttons: { position: 'absolute', right: space.md, bottom: space.md, gap: space.sm },
});
