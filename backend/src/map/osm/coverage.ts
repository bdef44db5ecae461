import type { Coordinates, MapBounds } from '@fitness/contract';
import { coordinatesText, positionOnMap } from '@fitness/map';
import { type Box, boxOf, type Point } from '../geometry';
import { ExportError, type OsmExport } from './parse';

function likelyTypos({ lat, lng }: Coordinates): [cause: string, meant: Coordinates][] {
  const signs = (first: number, second: number): Coordinates[] => [
    { lat: first, lng: -second },
    { lat: -first, lng: second },
    { lat: -first, lng: -second },
  ];
  const swapped = 'The latitude and longitude look swapped';
  return [
    [swapped, [{ lat: lng, lng: lat }]] as const,
    ['A minus sign looks lost or misplaced', signs(lat, lng)] as const,
    [`${swapped}, with a minus sign lost or misplaced`, signs(lng, lat)] as const,
  ].flatMap(([cause, points]) => points.map((meant): [string, Coordinates] => [cause, meant]));
}

/** About 20 m. */
const MARGIN_DEGREES = 0.0002;

function boundsOf({ left, top, right, bottom }: Box, margin: number): MapBounds {
  return { south: top - margin, west: left - margin, north: bottom + margin, east: right + margin };
}

/**
 * The area that was asked for, where the file does not say. An export holds the whole of each way
 * that enters its area, so a long road is evidence only of its nearest end.
 */
function estimateBounds(osm: OsmExport, { lat, lng }: Coordinates): MapBounds {
  const wayNodes = new Set([...osm.ways.values()].flat());
  const box = boxOf([[lng, lat]]);
  for (const { key, type, tags, refs } of osm.tagged) {
    if (type === 'relation' || osm.members.has(key)) continue;
    if (type === 'node' && refs.some((id) => wayNodes.has(id))) continue;
    const own = boxOf(
      refs.flatMap((id) => (osm.nodes.has(id) ? [osm.nodes.get(id) as Point] : [])),
    );
    if (own.left > own.right) continue;
    const whole = tags.building !== undefined;
    box.left = Math.min(box.left, whole ? own.left : own.right);
    box.right = Math.max(box.right, whole ? own.right : own.left);
    box.top = Math.min(box.top, whole ? own.top : own.bottom);
    box.bottom = Math.max(box.bottom, whole ? own.bottom : own.top);
  }
  return boundsOf(box, MARGIN_DEGREES);
}

/** The areas that were exported. Throws the likely cause if the entrance is in none of them. */
export function coverageOf(osm: OsmExport, entrance: Coordinates): MapBounds[] {
  if (osm.nodes.size === 0) throw new ExportError('The export holds no map data. Export it again.');
  const stated = osm.bounds.length > 0;
  const areas = stated ? osm.bounds : [boundsOf(boxOf([...osm.nodes.values()]), MARGIN_DEGREES)];
  const covers = (point: Coordinates): boolean => areas.some((area) => positionOnMap(area, point));
  if (covers(entrance)) return stated ? areas : [estimateBounds(osm, entrance)];

  const corner = (lat: number, lng: number): string => coordinatesText({ lat, lng });
  const covered = areas
    .slice(0, 3)
    .map(({ south, west, north, east }) => `${corner(south, west)} to ${corner(north, east)}`)
    .join(' and ');
  const typo = likelyTypos(entrance).find(([, meant]) => covers(meant));
  const advice = typo
    ? `${typo[0]}: try ${coordinatesText(typo[1])}`
    : 'Check the coordinates, or export the area around them.';
  throw new ExportError(
    `The entrance, ${coordinatesText(entrance)}, is outside the export, which covers ${covered}. ${advice}`,
  );
}
