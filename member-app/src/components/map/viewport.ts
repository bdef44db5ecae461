import type { Coordinates, MapBounds } from '@fitness/contract';
import { type MapPosition, positionOnMap } from '@fitness/map';

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** Where the map's image lies in the frame that shows it, in points. */
export interface MapView extends Size, Point {}

/** Where the pin goes, or null where this map would mislead. A sample suits only the demo. */
export function pinOnMap(
  map: { bounds: MapBounds; sample: boolean },
  entrance: Coordinates,
  demo: boolean,
): MapPosition | null {
  return map.sample && !demo ? null : positionOnMap(map.bounds, entrance);
}

/** The widths at which the image is all in view, fills the frame, and is as close as is useful. */
export function zoomRange(image: Size, frame: Size): { whole: number; fill: number; max: number } {
  const byHeight = (frame.height * image.width) / image.height;
  const fill = Math.max(frame.width, byHeight);
  return { whole: Math.min(frame.width, byHeight), fill, max: Math.max(fill * 2, image.width) };
}

/** An image larger than the frame leaves no gap at its edge, and a smaller one is centred. */
function hold(start: number, length: number, frameLength: number): number {
  const spare = frameLength - length;
  return spare >= 0 ? spare / 2 : Math.min(0, Math.max(spare, start));
}

/** The view, as near as the limits allow, that is this wide and has `anchor` at the point `at`. */
export function placeMap(
  image: Size,
  frame: Size,
  wanted: { width: number; anchor: MapPosition; at: Point },
): MapView {
  const { whole, max } = zoomRange(image, frame);
  const width = Math.min(max, Math.max(whole, wanted.width));
  const height = (width * image.height) / image.width;
  return {
    width,
    height,
    x: hold(wanted.at.x - wanted.anchor.x * width, width, frame.width),
    y: hold(wanted.at.y - wanted.anchor.y * height, height, frame.height),
  };
}

export function middleOf({ width, height }: Size): Point {
  return { x: width / 2, y: height / 2 };
}

export function pointInFrame(view: MapView, position: MapPosition): Point {
  return { x: view.x + position.x * view.width, y: view.y + position.y * view.height };
}

export function positionUnder(view: MapView, point: Point): MapPosition {
  return { x: (point.x - view.x) / view.width, y: (point.y - view.y) / view.height };
}

/** The longest round distance that fits, and how long to draw it. */
export function scaleBar(metresPerPoint: number, room: number): { label: string; length: number } {
  const most = metresPerPoint * room;
  const power = 10 ** Math.floor(Math.log10(most));
  const metres = power * ([5, 2].find((step) => step * power <= most) ?? 1);
  const label = metres >= 1000 ? `${metres / 1000} km` : `${metres} m`;
  return { label, length: metres / metresPerPoint };
}
