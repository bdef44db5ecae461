import type { Line } from '../geometry';
import type { LineKind } from '../osm/kinds';
import { type Feature, ofKind, type Scene } from '../scene';
import { colours, path, stroke } from './svg';

type Way = Feature<LineKind>;

/** From the bottom up. Widths are in metres, a little over life size so that a name fits. */
const PAVED = [
  { kind: 'path', metres: 2.8, fill: colours.paving, edge: colours.pavingEdge },
  { kind: 'steps', metres: 3.2, fill: colours.paving, edge: colours.pavingEdge },
  { kind: 'cycleway', metres: 2.8, fill: colours.paving, edge: colours.pavingEdge },
  { kind: 'lane', metres: 5.5, fill: colours.paving, edge: colours.pavingEdge },
  { kind: 'street', metres: 10, fill: colours.paving, edge: colours.pavingEdge },
  { kind: 'road', metres: 13, fill: colours.road, edge: colours.pavingEdge },
  { kind: 'mainRoad', metres: 15, fill: colours.mainRoad, edge: colours.mainRoadEdge },
] as const;

const EDGES = 0.9;

/** Aisles and driveways would otherwise outweigh the lanes that lead somewhere. */
function widthShare({ tags }: Way): number {
  return /^(parking_aisle|driveway|alley)$/.test(tags.service ?? '') ? 0.55 : 1;
}

/** A pavement follows its road, and an outline of its own would only leave slivers beside it. */
function followsRoad({ tags }: Way): boolean {
  return tags.footway === 'sidewalk' || tags.footway === 'crossing';
}

export function drawWays(scene: Scene, pointsPerMetre: number): string {
  const ways = scene.ways.filter((way) => !followsRoad(way));
  const pavements = scene.ways.filter(followsRoad).flatMap(({ lines }) => lines);
  const squares = ofKind(scene.areas, 'square');
  const paved = PAVED.flatMap((style) =>
    ofKind(ways, style.kind).map((way) => ({
      ...style,
      lines: way.lines,
      width: style.metres * widthShare(way) * pointsPerMetre,
    })),
  );
  const linesOf = (kind: LineKind): Line[] => ofKind(ways, kind).flatMap(({ lines }) => lines);
  return [
    path(linesOf('stream'), stroke(colours.water, 2.2)),
    path(linesOf('river'), stroke(colours.water, 9 * pointsPerMetre)),
    path(linesOf('hedge'), stroke(colours.tree, 2.5 * pointsPerMetre)),
    path(linesOf('wall'), stroke(colours.barrier, 0.5)),
    path(pavements, stroke(colours.paving, 1.6 * pointsPerMetre)),
    // Every edge goes down before any surface, so that junctions are open.
    ...squares.map(({ lines }) => path(lines, stroke(colours.pavingEdge, EDGES))),
    ...paved.map(({ lines, edge, width }) => path(lines, stroke(edge, width + EDGES))),
    ...paved.map(({ lines, fill, width, kind }) => {
      const dashes = kind === 'path' ? path(lines, stroke(colours.footpath, 0.65, '1.6 1.4')) : '';
      return path(lines, stroke(fill, width)) + dashes;
    }),
    ...squares.map(({ lines }) => path(lines, { fill: colours.paving })),
    path(linesOf('steps'), stroke(colours.footpath, 3.2 * pointsPerMetre, '0.4 0.8')),
    path(linesOf('cycleway'), stroke(colours.cycleway, 0.7, '2 1.5')),
    path(linesOf('railway'), stroke(colours.railway, 0.8)),
    path(linesOf('railway'), stroke(colours.railway, 2.6, '0.5 4')),
  ].join('');
}
