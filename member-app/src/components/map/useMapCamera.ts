import type { MapPosition } from '@fitness/map';
import { useState } from 'react';
import { Animated, Platform } from 'react-native';
import type { MapControls } from '@/device/wheel-and-keys';
import { bundledMap } from '@/lib/bundled-map';
import {
  type MapView,
  middleOf,
  type Point,
  placeMap,
  positionUnder,
  type Size,
  zoomRange,
} from './viewport';

const GLIDE = { duration: 220, useNativeDriver: Platform.OS !== 'web' };
const STEP = 1.6;
const DRAWN = ['x', 'y', 'width'] as const;

export interface MapCamera extends MapControls {
  /** The view as it is on screen. Dragging moves these without redrawing anything. */
  drawn: Record<(typeof DRAWN)[number], Animated.Value>;
  zoomIn: (about?: Point) => void;
  zoomOut: () => void;
  recentre: () => void;
}

function makeCamera(frame: Size, pin: MapPosition, onZoom: (width: number) => void): MapCamera {
  const middle = middleOf(frame);
  const { fill } = zoomRange(bundledMap, frame);
  const home = placeMap(bundledMap, frame, { width: fill, anchor: pin, at: middle });
  const drawn = {
    x: new Animated.Value(home.x),
    y: new Animated.Value(home.y),
    width: new Animated.Value(home.width),
  };
  let view = home;

  function jumpTo(next: MapView): void {
    view = next;
    onZoom(next.width);
    for (const key of DRAWN) drawn[key].setValue(next[key]);
  }

  function glideTo(next: MapView): void {
    view = next;
    onZoom(next.width);
    for (const key of DRAWN) Animated.timing(drawn[key], { ...GLIDE, toValue: next[key] }).start();
  }

  function moved(factor: number, from: Point, to = from): MapView {
    const anchor = positionUnder(view, from);
    return placeMap(bundledMap, frame, { width: view.width * factor, anchor, at: to });
  }

  return {
    drawn,
    panBy: (shift) => jumpTo(moved(1, { x: 0, y: 0 }, shift)),
    zoomBy: (factor, about = middle) => jumpTo(moved(factor, about)),
    zoomIn: (about = middle) => glideTo(moved(STEP, about)),
    zoomOut: () => glideTo(moved(1 / STEP, middle)),
    recentre: () => glideTo(home),
  };
}

/**
 * The full-screen map's view, which starts on the pin, and the width that its image is zoomed to.
 * Mount it afresh for another frame.
 */
export function useMapCamera(frame: Size, pin: MapPosition): [MapCamera, width: number] {
  const [width, setWidth] = useState(zoomRange(bundledMap, frame).fill);
  const [camera] = useState(() => makeCamera(frame, pin, setWidth));
  return [camera, width];
}
