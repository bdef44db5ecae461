import type { Coordinates, MapBounds } from '@fitness/contract';

/** Fractions of a map's width and height, from its top left corner. */
export interface MapPosition {
  x: number;
  y: number;
}

const RADIANS = Math.PI / 180;
const EQUATOR_RADIUS_METRES = 6_378_137;
const ECCENTRICITY_SQUARED = 0.006_694_38;

function northing(lat: number): number {
  return Math.asinh(Math.tan(lat * RADIANS));
}

/** Where a point falls on the map, or null when it is off the map. */
export function positionOnMap(bounds: MapBounds, { lat, lng }: Coordinates): MapPosition | null {
  const { south, west, north, east } = bounds;
  if (!(lat >= south && lat <= north && lng >= west && lng <= east)) return null;
  return {
    x: (lng - west) / (east - west),
    y: (northing(north) - northing(lat)) / (northing(north) - northing(south)),
  };
}

/** The distance on the ground across the middle of the map, on the WGS 84 ellipsoid. */
export function mapWidthMetres({ south, west, north, east }: MapBounds): number {
  const middle = ((south + north) / 2) * RADIANS;
  const parallelRadius =
    (EQUATOR_RADIUS_METRES * Math.cos(middle)) /
    Math.sqrt(1 - ECCENTRICITY_SQUARED * Math.sin(middle) ** 2);
  return (east - west) * RADIANS * parallelRadius;
}

/** The point that a position on the map shows. */
export function coordinatesAt(
  { south, west, north, east }: MapBounds,
  { x, y }: MapPosition,
): Coordinates {
  const down = northing(north) - y * (northing(north) - northing(south));
  return { lat: Math.atan(Math.sinh(down)) / RADIANS, lng: west + x * (east - west) };
}
