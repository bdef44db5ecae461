import { expect, test } from 'vitest';
import { mapWidthMetres, positionOnMap } from './projection';

const WORLD = { south: -85.0511288, west: -180, north: 85.0511288, east: 180 };
const CAMPUS = { south: 53.38, west: -6.27, north: 53.39, east: -6.25 };

// The corners of Web Mercator's standard tiles fall on exact fractions of the world.
test.each([
  [0, 0, 0.5, 0.5],
  [66.5132604, -90, 0.25, 0.25],
  [-40.9798981, 45, 0.625, 0.625],
  [55.776573, -11.25, 15 / 32, 10 / 32],
])('puts %f, %f at its tile corner', (lat, lng, x, y) => {
  expect(positionOnMap(WORLD, { lat, lng })).toEqual({
    x: expect.closeTo(x, 7),
    y: expect.closeTo(y, 7),
  });
});

test('counts the corners as on the map', () => {
  expect(positionOnMap(CAMPUS, { lat: 53.39, lng: -6.27 })).toEqual({ x: 0, y: 0 });
  expect(positionOnMap(CAMPUS, { lat: 53.38, lng: -6.25 })).toEqual({ x: 1, y: 1 });
});

test.each([
  [53.3901, -6.26],
  [53.3799, -6.26],
  [53.385, -6.2701],
  [53.385, 6.26],
  [-6.26, 53.385],
  [Number.NaN, -6.26],
])('has no position for %f, %f', (lat, lng) => {
  expect(positionOnMap(CAMPUS, { lat, lng })).toBeNull();
});

test.each([
  [0, 111_319],
  [45, 78_847],
  [60, 55_800],
  [-60, 55_800],
])('measures a degree of longitude at latitude %i as %i m', (lat, metres) => {
  const bounds = { south: lat - 0.1, west: -7, north: lat + 0.1, east: -6 };
  expect(Math.round(mapWidthMetres(bounds))).toBe(metres);
});
