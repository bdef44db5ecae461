import { colours, element, stroke } from '../draw/svg';
import { type Box, boxAround, overlap, type Point } from '../geometry';
import type { PoiKind } from '../osm/kinds';
import type { Layout } from './layout';

export type BadgeKind = Exclude<PoiKind, 'tree'>;

/** Glyphs are strokes on a 12-point square around the origin. */
const BADGES: Record<BadgeKind, { colour: string; glyph: string; weight: number }> = {
  station: {
    colour: colours.transitBadge,
    glyph: 'M-2.5-3.5h5v5.4h-5zM-2.5-.7h5M-1.3 1.9l-1.2 1.8M1.3 1.9l1.2 1.8',
    weight: 0.85,
  },
  busStop: {
    colour: colours.transitBadge,
    glyph:
      'M-2.9-2.4q0-1 1-1h3.8q1 0 1 1v4.9h-5.8zM-2.9-.3h5.8M-1.9 2.5v1M1.9 2.5v1M-1.6 1.1h.2M1.4 1.1h.2',
    weight: 0.85,
  },
  bikeParking: {
    colour: colours.bikeBadge,
    glyph:
      'M-4.3 1.3a1.7 1.7 0 1 0 3.4 0a1.7 1.7 0 1 0-3.4 0M.9 1.3a1.7 1.7 0 1 0 3.4 0a1.7 1.7 0 1 0-3.4 0M-2.6 1.3l1.4-2.5h3L0 1.3l-1.6-3.4M-2.2-2.1h1.2M2.6 1.3l-1.2-3.9h1.1',
    weight: 0.65,
  },
  carParking: {
    colour: colours.parkingBadge,
    glyph: 'M-1.7 3.1v-6.2h2.2a1.9 1.9 0 0 1 0 3.8h-2.2',
    weight: 1.3,
  },
  gate: {
    colour: colours.gateBadge,
    glyph: 'M-3-3v6M3-3v6M-3-1.7h6M-3 1.8h6M-3 1.8l6-3.5',
    weight: 0.85,
  },
};

const SIZE = 13;
/** The app draws a larger marker over the badge at which the chosen walk starts. */
export const START_SIZE = 19;
/** A badge may step this far aside to stay clear of the pin, a road's name or another badge. */
const NUDGES: Point[] = [3, 6, 9, 12].flatMap((step): Point[] => [
  [step, 0],
  [-step, 0],
  [0, step],
  [0, -step],
]);
/** Rows of bike stands and strips of parking are mapped one by one; one badge serves them. */
const CLUSTER_SIZE = 40;
/** In square points. In a town centre, any more badges of a kind would leave no room for names. */
const AREA_PER_BADGE = 16_000;

/** Puts a badge at the first of the points that has room, and gives the room that it took. */
export function placeBadge(
  layout: Layout,
  kind: BadgeKind,
  points: Point[],
  size: number = SIZE,
): Box | undefined {
  const others = layout.find('badge', kind).flatMap(({ boxes }) => boxes);
  const { right, bottom } = layout.canvas;
  if (others.length >= Math.floor((right * bottom) / AREA_PER_BADGE)) return undefined;
  const at = [
    ...points,
    ...points.slice(0, 1).flatMap(([x, y]) => NUDGES.map(([dx, dy]): Point => [x + dx, y + dy])),
  ].find((point) => layout.isFree([boxAround(point, SIZE)]));
  if (!at) return undefined;
  const clustered = others.some((other) => overlap(other, boxAround(at, CLUSTER_SIZE)));
  // Stops on the two sides of a road are different buses.
  if (clustered && kind !== 'busStop') return undefined;

  const { colour, glyph, weight } = BADGES[kind];
  const plate = { x: -6, y: -6, width: 12, height: 12, rx: 3.5, fill: colour };
  const svg = element(
    'g',
    { transform: `translate(${at.join(' ')})` },
    element('rect', { ...plate, ...stroke(colours.halo, 0.8) }),
    element('path', { d: glyph, ...stroke(colours.onBadge, weight) }),
  );
  const box = boxAround(at, size);
  layout.place({ kind: 'badge', text: kind, boxes: [box], svg });
  return box;
}
