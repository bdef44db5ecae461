import { useEffect, useState } from 'react';
import type { MapControls } from '@/device/wheel-and-keys';
import {
  fitFocus,
  type MapView,
  middleOf,
  type Point,
  placeMap,
  pointInFrame,
  positionUnder,
  type Viewport,
} from './viewport';

const GLIDE_MS = 260;
const STEP = 1.6;

export interface MapCamera extends MapControls {
  zoomIn: (about?: Point) => void;
  zoomOut: () => void;
  /** Frames the focus again. */
  reset: () => void;
  follow: (viewport: Viewport) => void;
  stop: () => void;
}

function createCamera(first: Viewport, initial: MapView, draw: (view: MapView) => void): MapCamera {
  let viewport = first;
  let drawn = initial;
  /** Where the view is heading, from which the next move starts. */
  let target = initial;
  let animation = 0;
  const stop = (): void => cancelAnimationFrame(animation);

  function jumpTo(next: MapView): void {
    stop();
    drawn = next;
    target = next;
    draw(next);
  }

  function glideTo(next: MapView): void {
    stop();
    target = next;
    const [from, started] = [drawn, performance.now()];
    const step = (): void => {
      const left = Math.max(0, 1 - (performance.now() - started) / GLIDE_MS) ** 3;
      const eased = (key: keyof MapView): number => next[key] + (from[key] - next[key]) * left;
      drawn = { x: eased('x'), y: eased('y'), width: eased('width'), height: eased('height') };
      draw(drawn);
      if (left > 0) animation = requestAnimationFrame(step);
    };
    step();
  }

  /** The first pin stays where it is while it is in view. */
  function pivot(): Point {
    const { frame, focus } = viewport;
    const pin = focus[0] && pointInFrame(target, focus[0]);
    const inView = pin && pin.x > 0 && pin.x < frame.width && pin.y > 0 && pin.y < frame.height;
    return inView ? pin : middleOf(frame);
  }

  function moved(factor: number, from: Point, to = from): MapView {
    const anchor = positionUnder(target, from);
    return placeMap(viewport, { width: target.width * factor, anchor, at: to });
  }

  return {
    panBy: (shift) => jumpTo(moved(1, { x: 0, y: 0 }, shift)),
    zoomBy: (factor, about = pivot()) => jumpTo(moved(factor, about)),
    zoomIn: (about = pivot()) => glideTo(moved(STEP, about)),
    zoomOut: () => glideTo(moved(1 / STEP, pivot())),
    reset: () => glideTo(fitFocus(viewport)),
    follow(next) {
      if (next === viewport) return;
      const sameStage = next.frame === viewport.frame && next.levels === viewport.levels;
      viewport = next;
      (sameStage ? glideTo : jumpTo)(fitFocus(next));
    },
    stop,
  };
}

/** The view as it is on screen, and what moves it. It frames the focus of each new `viewport`. */
export function useMapCamera(viewport: Viewport): [MapView, MapCamera] {
  const [view, setView] = useState(() => fitFocus(viewport));
  const [camera] = useState(() => createCamera(viewport, view, setView));
  useEffect(() => camera.follow(viewport), [camera, viewport]);
  useEffect(() => camera.stop, [camera]);
  return [view, camera];
}
