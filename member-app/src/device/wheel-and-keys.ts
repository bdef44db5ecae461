import type { View } from 'react-native';
import type { Point } from '@/components/map/viewport';

export interface MapControls {
  panBy: (shift: Point) => void;
  /** About a point in the frame, or else its middle. */
  zoomBy: (factor: number, about?: Point) => void;
}

/** Only a browser has a wheel and arrow keys to listen to. Returns a function that removes the listeners. */
export function addWheelAndKeyListeners(_frame: View, _controls: MapControls): () => void {
  return () => {};
}
