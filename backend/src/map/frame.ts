import type { Coordinates, MapBounds } from '@fitness/contract';
import { mapWidthMetres } from '@fitness/map';
import { geoMercator } from 'd3-geo';
import { type Box, boxOf, type Point } from './geometry';

/** A projection onto a canvas, whose unit is a point of the app's screen. */
export interface Frame {
  canvas: Box;
  bounds: MapBounds;
  /** From longitude and latitude to the canvas. */
  project: (position: Point) => Point;
  unproject: (point: Point) => Point;
  entrance: Point;
  pointsPerMetre: number;
}

/** `ground` is in metres east and south of the entrance. */
function frameOf(
  { lat, lng }: Coordinates,
  ground: Box,
  pointsPerMetre: number,
  entrance: Point,
): Frame {
  const metresPerRadian =
    (mapWidthMetres({ south: lat, north: lat, west: 0, east: 1 }) * 180) / Math.PI;
  const projection = geoMercator()
    .center([lng, lat])
    .translate(entrance)
    .scale(metresPerRadian * pointsPerMetre);
  const unproject = (point: Point): Point =>
    projection.invert?.(point)?.map((degrees) => Number(degrees.toFixed(7))) as Point;
  const [x, y] = entrance;
  const canvas = {
    left: x + ground.left * pointsPerMetre,
    top: y + ground.top * pointsPerMetre,
    right: x + ground.right * pointsPerMetre,
    bottom: y + ground.bottom * pointsPerMetre,
  };
  const [west, north] = unproject([canvas.left, canvas.top]);
  const [east, south] = unproject([canvas.right, canvas.bottom]);
  return {
    canvas,
    bounds: { south, west, north, east },
    project: (position) => projection(position) as Point,
    unproject,
    entrance,
    pointsPerMetre,
  };
}

/** For measuring: its unit is the metre, and its origin is the entrance. */
export function groundFrame(entrance: Coordinates, radius: number): Frame {
  const ground = { left: -radius, top: -radius, right: radius, bottom: radius };
  return frameOf(entrance, ground, 1, [0, 0]);
}

/** For drawing `ground`, a box of the ground frame. The canvas starts at its top left corner. */
export function canvasFrame(entrance: Coordinates, ground: Box, pointsPerMetre: number): Frame {
  const origin: Point = [-ground.left * pointsPerMetre, -ground.top * pointsPerMetre];
  return frameOf(entrance, ground, pointsPerMetre, origin);
}

export function projectBounds({ project }: Frame, ...areas: MapBounds[]): Box {
  return boxOf(
    areas.flatMap(({ south, west, north, east }) => [
      project([west, north]),
      project([east, south]),
    ]),
  );
}

/** A box of this size around the origin, slid so that as much of it as can be is within `limits`. */
export function slideWithin(limits: Box, width: number, height: number): Box {
  const start = (length: number, min: number, max: number): number =>
    length > max - min
      ? (min + max - length) / 2
      : Math.min(max - length, Math.max(min, -length / 2));
  const left = start(width, limits.left, limits.right);
  const top = start(height, limits.top, limits.bottom);
  return { left, top, right: left + width, bottom: top + height };
}
