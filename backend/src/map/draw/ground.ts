import { between, distance, distanceToLines, type Line, type Point } from '../geometry';
import type { AreaKind } from '../osm/kinds';
import { middleOf, ofKind, type Scene, type Shape, sizeOf } from '../scene';
import { type Attributes, colours, element, path, stroke } from './svg';

const SURFACES = {
  grass: { fill: colours.grass },
  wood: { fill: 'url(#canopy)' },
  track: { fill: colours.track },
  pitch: { fill: colours.pitch },
  water: { fill: colours.water, ...stroke(colours.waterEdge, 0.5) },
  carPark: { fill: colours.carPark, ...stroke(colours.carParkEdge, 0.4) },
} satisfies Partial<Record<AreaKind, Attributes>>;

const CANOPY = element(
  'pattern',
  { id: 'canopy', width: 12, height: 12, patternUnits: 'userSpaceOnUse' },
  element('rect', { width: 12, height: 12, fill: colours.wood }),
  element('circle', { cx: 3, cy: 3, r: 1.9, fill: colours.tree }),
  element('circle', { cx: 9, cy: 9, r: 1.9, fill: colours.tree }),
);

/** A ring without the points along its sides, such as those shared with a gate or the next court. */
function cornersOf(ring: Line): Line {
  const points = ring.slice(1);
  return points.filter((point, index) => {
    const neighbours = [points.at(index - 1), points[(index + 1) % points.length]] as Line;
    return distanceToLines([neighbours], point) > 0.5;
  });
}

/** Touchlines and a halfway line tell a pitch from a lawn without relying on colour. */
function markings(pitch: Shape): string {
  const middle = middleOf(pitch);
  const lineStyle = stroke(colours.pitchLine, 0.5);
  const outline = cornersOf(pitch.lines[0] ?? []).map((corner) => between(middle, corner, 0.9));
  if (outline.length !== 4) return path(pitch.lines, lineStyle);
  const [a, b, c, d] = outline as [Point, Point, Point, Point];
  const halfway: [Point, Point] =
    distance(a, b) > distance(b, c)
      ? [between(a, b, 0.5), between(c, d, 0.5)]
      : [between(b, c, 0.5), between(d, a, 0.5)];
  const circle = { cx: middle[0], cy: middle[1], r: distance(...halfway) / 7, ...lineStyle };
  const hasCircle = /soccer|basketball/.test(pitch.tags.sport ?? '');
  return path([[...outline, a], halfway], lineStyle) + (hasCircle ? element('circle', circle) : '');
}

/** The largest surfaces go underneath, so a pond shows in its park and an island in its lake. */
export function drawGround({ areas }: Scene): string {
  return (
    CANOPY +
    areas
      .toSorted((a, b) => sizeOf(b) - sizeOf(a))
      .map((area) => {
        if (area.kind === 'building' || area.kind === 'square') return '';
        return (
          path(area.lines, SURFACES[area.kind]) + (area.kind === 'pitch' ? markings(area) : '')
        );
      })
      .join('')
  );
}

export function drawTrees({ pois }: Scene, pointsPerMetre: number): string {
  return ofKind(pois, 'tree')
    .map(middleOf)
    .map(([cx, cy]) => element('circle', { cx, cy, r: 3.2 * pointsPerMetre, fill: colours.tree }))
    .join('');
}

export function drawBuildings({ areas }: Scene, centre: Shape | undefined): string {
  const buildings = ofKind(areas, 'building');
  const each = (shapes: Shape[], style: Attributes): string =>
    element('g', style, ...shapes.map(({ lines }) => path(lines, {})));
  const centres = centre ? [centre] : [];
  return [
    each(buildings, { fill: colours.buildingShadow, transform: 'translate(0.4 0.8)' }),
    each(buildings, { fill: colours.building, ...stroke(colours.buildingEdge, 0.35) }),
    each(centres, { fill: colours.centreEdge, transform: 'translate(0.6 1.2)' }),
    each(centres, { fill: colours.centre, ...stroke(colours.centreEdge, 0.9) }),
  ].join('');
}
