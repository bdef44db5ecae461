import type { Coordinates } from '@fitness/contract';
import { type MapBounds, mapWidthMetres } from '@fitness/rules';
import { geoMercator } from 'd3-geo';
import { type Box, boxOf, type Point } from './geometry';

/** Everything is drawn in points of the app's card, so a size here is the size that a member sees. */
export const SHEET: Box = { left: 0, top: 0, right: 360, bottom: 270 };

/** Where the entrance may fall and still leave room for the app's pin. */
const PIN_ROOM: Box = { left: 22, top: 48, right: SHEET.right - 22, bottom: SHEET.bottom - 36 };
const NARROWEST_METRES = 200;

export interface Frame {
  bounds: MapBounds;
  /** From longitude and latitude to the sheet. */
  project: (position: Point) => Point;
  entrance: Point;
  /** The part of the world that the export covers, on the sheet. */
  covered: Box;
  pointsPerMetre: number;
}

function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** Centres the entrance, then narrows and slides the view to stay on what was exported. */
export function frameAround({ lat, lng }: Coordinates, coverage: MapBounds, metres: number): Frame {
  const metresPerRadian =
    (mapWidthMetres({ south: lat, north: lat, west: 0, east: 1 }) * 180) / Math.PI;
  const projection = geoMercator().center([lng, lat]).translate([0, 0]).scale(metresPerRadian);
  const project = (position: Point): Point => projection(position) as Point;
  const coveredBox = (): Box =>
    boxOf([project([coverage.west, coverage.north]), project([coverage.east, coverage.south])]);

  const ground = coveredBox();
  const widest = Math.min(
    ground.right - ground.left,
    ((ground.bottom - ground.top) * SHEET.right) / SHEET.bottom,
  );
  const pointsPerMetre = SHEET.right / clamp(widest, NARROWEST_METRES, metres);
  projection.scale(metresPerRadian * pointsPerMetre);

  const reach = coveredBox();
  const x = clamp(SHEET.right / 2, SHEET.right - reach.right, -reach.left);
  const y = clamp(SHEET.bottom / 2, SHEET.bottom - reach.bottom, -reach.top);
  const entrance: Point = [
    clamp(x, PIN_ROOM.left, PIN_ROOM.right),
    clamp(y, PIN_ROOM.top, PIN_ROOM.bottom),
  ];
  projection.translate(entrance);

  const corner = (point: Point): Point =>
    projection.invert?.(point)?.map((degrees) => Number(degrees.toFixed(7))) as Point;
  const [west, north] = corner([SHEET.left, SHEET.top]);
  const [east, south] = corner([SHEET.right, SHEET.bottom]);
  return {
    bounds: { south, west, north, east },
    project,
    entrance,
    covered: coveredBox(),
    pointsPerMetre,
  };
}
