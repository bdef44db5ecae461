import type { Coordinates, MapBounds } from '@fitness/contract';
import { mapWidthMetres } from '@fitness/map';
import { geoMercator } from 'd3-geo';
import { type Box, boxOf, type Point } from './geometry';

/** Everything is drawn in points of the app's card, so a size here is the size that a member sees. */
export const CANVAS: Box = { left: 0, top: 0, right: 360, bottom: 270 };

/** Where the entrance may fall and still leave room for the app's pin. */
const PIN_AREA: Box = { left: 22, top: 48, right: CANVAS.right - 22, bottom: CANVAS.bottom - 36 };
const NARROWEST_METRES = 200;

export interface Frame {
  bounds: MapBounds;
  /** From longitude and latitude to the canvas. */
  project: (position: Point) => Point;
  entrance: Point;
  /** The part of the world that the export covers, on the canvas. */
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
    ((ground.bottom - ground.top) * CANVAS.right) / CANVAS.bottom,
  );
  const pointsPerMetre = CANVAS.right / clamp(widest, NARROWEST_METRES, metres);
  projection.scale(metresPerRadian * pointsPerMetre);

  const reach = coveredBox();
  const x = clamp(CANVAS.right / 2, CANVAS.right - reach.right, -reach.left);
  const y = clamp(CANVAS.bottom / 2, CANVAS.bottom - reach.bottom, -reach.top);
  const entrance: Point = [
    clamp(x, PIN_AREA.left, PIN_AREA.right),
    clamp(y, PIN_AREA.top, PIN_AREA.bottom),
  ];
  projection.translate(entrance);

  const corner = (point: Point): Point =>
    projection.invert?.(point)?.map((degrees) => Number(degrees.toFixed(7))) as Point;
  const [west, north] = corner([CANVAS.left, CANVAS.top]);
  const [east, south] = corner([CANVAS.right, CANVAS.bottom]);
  return {
    bounds: { south, west, north, east },
    project,
    entrance,
    covered: coveredBox(),
    pointsPerMetre,
  };
}
