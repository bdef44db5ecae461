import { polygonArea } from 'd3-polygon';
import type { Frame } from './frame';
import { boxOf, distance, inflate, isRing, type Line, overlap, type Point } from './geometry';
import {
  type AreaKind,
  areaKind,
  isForSport,
  isHidden,
  isSurface,
  type LineKind,
  lineKind,
  type PoiKind,
  poiKind,
} from './osm/kinds';
import type { OsmElement, OsmExport, Tags } from './osm/parse';
import { ringsOf } from './osm/rings';

/** `lines` holds an area's rings, a way's runs, or a node's single point. */
export interface Shape {
  tags: Tags;
  lines: Line[];
}

export type Feature<Kind> = Shape & { kind: Kind; key: string };

/** What falls on the canvas, in the canvas's points. */
export interface Scene {
  areas: Feature<AreaKind>[];
  ways: Feature<LineKind>[];
  pois: Feature<PoiKind>[];
  sportsVenues: Shape[];
}

// A wide road just off the canvas still shows its edge.
const CANVAS_MARGIN = 10;

/** In points, about 100 km. A node beyond it is a mapping error, and counts as missing. */
const MAX_NODE_DISTANCE = 80_000;

export function composeScene(osm: OsmExport, { project, entrance, canvas }: Frame): Scene {
  /** A way is broken where a node is missing, and not drawn straight across the gap. */
  function runs(nodeIds: string[]): Line[] {
    const found: Line[] = [[]];
    for (const id of nodeIds) {
      const position = osm.nodes.get(id);
      const point = position && project(position);
      if (point && distance(point, entrance) < MAX_NODE_DISTANCE) found.at(-1)?.push(point);
      else found.push([]);
    }
    return found.filter((run) => run.length > 0);
  }

  function linesOf({ type, tags, refs }: OsmElement): Line[] {
    if (type !== 'relation') return runs(refs);
    if (tags.type !== 'multipolygon') return [];
    return ringsOf(
      [...new Set(refs)].flatMap((id) => runs(osm.ways.get(id) ?? [])),
      canvas,
    );
  }

  const scene: Scene = { areas: [], ways: [], pois: [], sportsVenues: [] };
  for (const element of osm.tagged) {
    const { key, tags, type } = element;
    const [area, way, poi] = [areaKind(tags), lineKind(tags), poiKind(tags)];
    if (isHidden(tags) || !(area || way || poi || isForSport(tags))) continue;
    const lines = linesOf(element);
    if (!overlap(boxOf(lines.flat()), inflate(canvas, CANVAS_MARGIN))) continue;

    const enclosed = lines.every(isRing) && isSurface(tags);
    if (area && enclosed) scene.areas.push({ kind: area, key, tags, lines });
    else if (way && type === 'way') scene.ways.push({ kind: way, key, tags, lines });
    if (poi) scene.pois.push({ kind: poi, key, tags, lines });
    if (isForSport(tags)) scene.sportsVenues.push({ tags, lines });
  }
  return scene;
}

export function ofKind<Kind>(
  features: Feature<Kind>[],
  ...kinds: NoInfer<Kind>[]
): Feature<Kind>[] {
  return features.filter(({ kind }) => kinds.includes(kind));
}

export function middleOf({ lines }: Shape): Point {
  const { left, top, right, bottom } = boxOf(lines.flat());
  return [(left + right) / 2, (top + bottom) / 2];
}

/** The area within the outer ring, in square points. */
export function sizeOf({ lines }: Shape): number {
  return Math.max(...lines.map((ring) => Math.abs(polygonArea(ring))));
}
