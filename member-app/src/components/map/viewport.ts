import type { MapLevel } from '@fitness/contract';
import type { MapPosition } from '@fitness/map';

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

export interface Insets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** Where the map's image lies in the frame that shows it, in points. */
export interface MapView extends Size, Point {}

/** A place that must be in view, and the room that its marker needs around it. */
export interface Focus extends MapPosition {
  margin: Insets;
}

type Level = Pick<MapLevel, 'width' | 'height' | 'labels'>;

export interface Viewport {
  /** From the overview to the most detailed. */
  levels: readonly Level[];
  frame: Size;
  /** The edges of the frame that its controls take. */
  insets: Insets;
  focus: readonly Focus[];
}

/** A level is not shrunk below this, or its labels would be too small to read. */
const LEGIBLE_SCALE = 0.88;
/** As multiples of the most detailed level's own size. */
const ZOOM = { usual: 1.1, closestFit: 1.5, max: 2.4 };

const AXES = {
  x: { length: 'width', before: 'left', after: 'right' },
  y: { length: 'height', before: 'top', after: 'bottom' },
} as const;
type Axis = keyof typeof AXES;

function imageOf({ levels }: Viewport): Size {
  return levels.at(-1) ?? { width: 1, height: 1 };
}

/** The most detailed level that can be read at this width. */
export function levelAt(levels: readonly Level[], width: number): number {
  return Math.max(0, levels.filter((level) => width >= level.width * LEGIBLE_SCALE).length - 1);
}

/** The greatest width at which all of the focus fits between the controls. */
function fittingWidth(viewport: Viewport): number {
  const { frame, insets, focus } = viewport;
  const image = imageOf(viewport);
  const limits = (['x', 'y'] as const).flatMap((axis) => {
    const { length, before, after } = AXES[axis];
    const room = frame[length] - insets[before] - insets[after];
    return focus.flatMap((first) =>
      focus
        .filter((last) => last[axis] > first[axis])
        .map((last) => {
          const spare = Math.max(20, room - first.margin[before] - last.margin[after]);
          return ((spare / (last[axis] - first[axis])) * image.width) / image[length];
        }),
    );
  });
  return Math.min(...limits);
}

/** The widths at which the image is all in view, fills the frame, and is as close as is useful. */
export function zoomRange(viewport: Viewport): { min: number; fill: number; max: number } {
  const { frame } = viewport;
  const image = imageOf(viewport);
  const byHeight = (frame.height * image.width) / image.height;
  const fill = Math.max(frame.width, byHeight);
  return {
    min: Math.min(frame.width, byHeight, fittingWidth(viewport)),
    fill,
    max: Math.max(fill * 2, image.width * ZOOM.max),
  };
}

/** The least and greatest start of an image this long at which all of the focus is in view. */
function focusRange({ frame, insets, focus }: Viewport, axis: Axis, size: Size): [number, number] {
  const { length, before, after } = AXES[axis];
  const offsets = (edge: (each: Focus) => number): number[] =>
    focus.map((each) => edge(each) - each[axis] * size[length]);
  return [
    Math.max(...offsets(({ margin }) => insets[before] + margin[before])),
    Math.min(...offsets(({ margin }) => frame[length] - insets[after] - margin[after])),
  ];
}

function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** The image leaves no gap at its edge, or is centred, except as far as the focus needs. */
function limitStart(viewport: Viewport, axis: Axis, size: Size, start: number): number {
  const { length } = AXES[axis];
  const spare = viewport.frame[length] - size[length];
  const [min, max] = spare >= 0 ? [spare / 2, spare / 2] : [spare, 0];
  const [least, most] = focusRange(viewport, axis, size);
  return clamp(start, Math.min(min, most), Math.max(max, least));
}

function sizeAt(viewport: Viewport, wanted: number): Size {
  const { min, max } = zoomRange(viewport);
  const image = imageOf(viewport);
  const width = clamp(wanted, min, max);
  return { width, height: (width * image.height) / image.width };
}

/** The view, as near as the limits allow, that is this wide and has `anchor` at the point `at`. */
export function placeMap(
  viewport: Viewport,
  { width, anchor, at }: { width: number; anchor: MapPosition; at: Point },
): MapView {
  const size = sizeAt(viewport, width);
  return {
    ...size,
    x: limitStart(viewport, 'x', size, at.x - anchor.x * size.width),
    y: limitStart(viewport, 'y', size, at.y - anchor.y * size.height),
  };
}

/** A label that the frame or its controls cut counts one. The centre's name counts more, even out of view. */
function labelCost({ levels, frame, insets }: Viewport, view: MapView): number {
  const level = levels[levelAt(levels, view.width)];
  const scale = view.width / (level?.width ?? 1);
  return (level?.labels ?? []).reduce((cost, [l, t, r, b], index) => {
    const [left, right] = [view.x + l * scale, view.x + r * scale];
    const [top, bottom] = [view.y + t * scale, view.y + b * scale];
    const cut = left < 0 || top < 0 || right > frame.width || bottom > frame.height;
    const covered = top < insets.top || bottom > frame.height - insets.bottom;
    if (index === 0) return cut || covered ? CENTRE_NAME_COST : 0;
    const shows = right > 0 && left < frame.width && bottom > 0 && top < frame.height;
    return cost + (shows ? Number(cut) || Number(covered) / 4 : 0);
  }, 0);
}

const CENTRE_NAME_COST = 6;
const SHIFTS = [0, -8, 8, -16, 16, -26, 26, -38, 38, -54, 54];
const SHRINKS = [1, 0.94, 0.88, 0.8, 0.72];

/** The view that frames the focus clear of the controls, shifted a little if that cuts fewer labels. */
export function fitFocus(viewport: Viewport): MapView {
  const { fill } = zoomRange(viewport);
  const closest =
    imageOf(viewport).width * ZOOM[viewport.focus.length > 1 ? 'closestFit' : 'usual'];
  const widest = Math.min(fittingWidth(viewport), Math.max(closest, fill));
  const candidates = SHRINKS.flatMap((shrink) => {
    const size = sizeAt(viewport, Math.max(widest * shrink, Math.min(widest, fill)));
    const startsOn = (axis: Axis): { start: number; shift: number }[] => {
      const [least, most] = focusRange(viewport, axis, size);
      return SHIFTS.map((shift) => {
        const wanted = clamp((least + most) / 2 + shift, least, Math.max(least, most));
        return { start: limitStart(viewport, axis, size, wanted), shift: Math.abs(shift) };
      });
    };
    const ys = startsOn('y');
    return startsOn('x').flatMap((x) =>
      ys.map((y) => {
        const view = { ...size, x: x.start, y: y.start };
        return {
          view,
          cost: labelCost(viewport, view) + (x.shift + y.shift) / 50 + (1 - shrink) * 10,
        };
      }),
    );
  });
  return candidates.reduce((best, each) => (each.cost < best.cost ? each : best)).view;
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
