import type { Coordinates, MapBounds } from '@fitness/contract';
import { positionOnMap } from '@fitness/map';
import { boxOf } from '../geometry';
import type { OsmExport } from './parse';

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

/** The exported area that holds the entrance. Otherwise throws the likely cause. */
export function coverageAround(osm: OsmExport, entrance: Coordinates): MapBounds {
  if (osm.nodes.size === 0) throw new Error('The export holds no map data. Export it again.');
  const { left, top, right, bottom } = boxOf([...osm.nodes.values()]);
  const extent = { south: top, west: left, north: bottom, east: right };
  const areas = osm.bounds.length > 0 ? osm.bounds : [extent];
  const areaContaining = (point: Coordinates): MapBounds | undefined =>
    areas.find((area) => positionOnMap(area, point));

  const coverage = areaContaining(entrance);
  if (coverage) return coverage;

  const covered = areas
    .map(({ south, west, north, east }) => `${south},${west} to ${north},${east}`)
    .join(' and ');
  const typo = likelyTypos(entrance).find(([, meant]) => areaContaining(meant));
  const advice = typo
    ? `${typo[0]}: try --at ${typo[1].lat},${typo[1].lng}`
    : 'Check the coordinates, or export the area around them.';
  throw new Error(
    `${entrance.lat},${entrance.lng} is outside the export, which covers ${covered}. ${advice}`,
  );
}
