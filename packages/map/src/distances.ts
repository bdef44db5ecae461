import type { Coordinates } from '@fitness/contract';
import { mapWidthMetres } from './projection';

/** 4.8 km/h */
const METRES_PER_MINUTE = 80;

/** "8 m", "210 m" or "1.2 km" */
export function distanceLabel(metres: number): string {
  const step = metres < 20 ? 1 : metres < 100 ? 5 : 10;
  const rounded = Math.round(metres / step) * step;
  return rounded < 1000 ? `${rounded} m` : `${Number((metres / 1000).toFixed(1))} km`;
}

/** "3 min · 210 m" */
export function walkLengthLabel(metres: number): string {
  return `${Math.max(1, Math.ceil(metres / METRES_PER_MINUTE))} min · ${distanceLabel(metres)}`;
}

/** In a straight line. It treats the ground as flat, which is close enough within a country. */
export function metresBetween(one: Coordinates, other: Coordinates): number {
  const across = mapWidthMetres({
    south: one.lat,
    north: other.lat,
    west: one.lng,
    east: other.lng,
  });
  const along = mapWidthMetres({ south: 0, north: 0, west: one.lat, east: other.lat });
  return Math.hypot(across, along);
}
