import { expect, test } from '@jest/globals';
import { middleOf, pinOnMap, placeMap, pointInFrame, positionUnder, scaleBar } from './viewport';

const image = { width: 1400, height: 1050 };
const frame = { width: 400, height: 600 };
const place = (width: number, x: number, y: number) =>
  placeMap(image, frame, { width, anchor: { x, y }, at: middleOf(frame) });

test('a map that would mislead has no pin', () => {
  const bounds = { south: 53.38, west: -6.26, north: 53.39, east: -6.25 };
  const corner = { lat: 53.39, lng: -6.26 };
  expect(pinOnMap({ bounds, sample: false }, corner, false)).toEqual({ x: 0, y: 0 });
  expect(pinOnMap({ bounds, sample: true }, corner, true)).toEqual({ x: 0, y: 0 });
  expect(pinOnMap({ bounds, sample: true }, corner, false)).toBeNull();
  expect(pinOnMap({ bounds, sample: false }, { lat: 53.391, lng: -6.26 }, true)).toBeNull();
});

test('the anchor is put where it is asked for', () => {
  const view = place(1600, 0.25, 0.5);
  expect(view).toEqual({ x: -200, y: -300, width: 1600, height: 1200 });
  expect(pointInFrame(view, { x: 0.25, y: 0.5 })).toEqual({ x: 200, y: 300 });
  expect(positionUnder(view, { x: 200, y: 300 })).toEqual({ x: 0.25, y: 0.5 });
});

test('the map cannot be dragged or zoomed out of sight', () => {
  expect(place(1600, 0, 0)).toMatchObject({ x: 0, y: 0 });
  expect(place(1600, 1, 1)).toMatchObject({ x: -1200, y: -600 });
  expect(place(10, 0.9, 0.9)).toEqual({ x: 0, y: 150, width: 400, height: 300 });
  expect(place(99_999, 0.5, 0.5).width).toBe(1600);
});

test.each([
  [1, '50 m', 50],
  [1.25, '100 m', 80],
  [0.4, '20 m', 50],
  [25, '2 km', 80],
])('at %d metres a point the scale bar shows %s', (metresPerPoint, label, length) => {
  expect(scaleBar(metresPerPoint, 80)).toEqual({ label, length });
});
