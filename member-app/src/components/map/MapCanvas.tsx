import { RoundButton, space, TARGET } from '@fitness/ui';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ComposedGesture, Gesture, GestureDetector } from 'react-native-gesture-handler';
import { addWheelAndKeyListeners } from '@/device/wheel-and-keys';
import type { DisplayedMap } from '@/hooks/map';
import { MapLayers } from './MapLayers';
import { focusOf, type MapMarks } from './marks';
import { SCALE_BAR_INSET, ScaleBar } from './ScaleBar';
import { type MapCamera, useMapCamera } from './useMapCamera';
import { type Size, zoomRange } from './viewport';

/** A row of buttons along the top: Back, which the screen adds, and those here. */
const INSETS = { top: TARGET + space.sm, right: 0, bottom: SCALE_BAR_INSET, left: 0 };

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

interface MapCanvasProps {
  map: DisplayedMap;
  marks: MapMarks;
  frame: Size;
}

/** The map to pinch, drag and zoom. It fills its parent, whose size is `frame`. */
export function MapCanvas({ map, marks, frame }: MapCanvasProps): ReactNode {
  const viewport = useMemo(
    () => ({ levels: map.levels, frame, insets: INSETS, focus: focusOf(marks) }),
    [map.levels, frame, marks],
  );
  const [view, camera] = useMapCamera(viewport);
  const gestures = useMemo(() => gesturesFor(camera), [camera]);
  const surface = useRef<View>(null);
  useEffect(() => {
    if (surface.current) return addWheelAndKeyListeners(surface.current, camera);
  }, [camera]);
  const { min, max } = zoomRange(viewport);
  return (
    <>
      <View
        ref={surface}
        accessible
        role="img"
        aria-label={marks.description}
        tabIndex={0}
        style={styles.surface}
      >
        <GestureDetector gesture={gestures}>
          <View aria-hidden collapsable={false} style={styles.surface}>
            <MapLayers map={map} marks={marks} view={view} />
          </View>
        </GestureDetector>
      </View>
      <ScaleBar map={map} width={view.width} />
      <View style={styles.buttons}>
        <RoundButton
          icon={Minus}
          label="Zoom out"
          disabled={view.width <= min}
          onPress={camera.zoomOut}
        />
        <RoundButton
          icon={Plus}
          label="Zoom in"
          disabled={view.width >= max}
          onPress={camera.zoomIn}
        />
        <RoundButton
          icon={LocateFixed}
          label={marks.walk ? 'Show the whole walk' : 'Show the entrance'}
          onPress={camera.reset}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1, overflow: 'hidden', outlineOffset: -2 },
  buttons: {
    position: 'absolute',
    top: space.sm,
    right: space.sm,
    flexDirection: 'row',
    gap: space.sm,
  },
});
