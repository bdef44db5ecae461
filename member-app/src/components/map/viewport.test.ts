import { expect, test } from '@jest/globals';
import {
  fitFocus,
  levelAt,
  middleOf,
  placeMap,
  pointInFrame,
  positionUnder,
  scaleBar,
  type Viewport,
} from './viewport';

const margin = { top: 48, right: 28, bottom: 14, left: 28 };
const viewport: Viewport = {
  levels: [
    { width: 400, height: 300, labels: [] },
    { width: 640, height: 480, labels: [] },
  ],
  frame: { width: 400, height: 600 },
  insets: { top: 52, right: 0, bottom: 34, left: 0 },
  focus: [{ x: 0.5, y: 0.5, margin }],
};
const place = (width: number, x: number, y: number) =>
  placeMap(viewport, { width, anchor: { x, y }, at: middleOf(viewport.frame) });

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

const FRAMES = [
  { width: 278, height: 280 },
  { width: 390, height: 470 },
  { width: 490, height: 320 },
];
const EDGES = [0, 0.02, 0.5, 0.97, 1];

test.each(FRAMES)(
  'in $width × $height, any pin and walk are whole and clear of the controls',
  (frame) => {
    const places = EDGES.flatMap((x) => EDGES.map((y) => ({ x, y, margin })));
    for (const focus of places.flatMap((pin) => [[pin], ...places.map((start) => [pin, start])])) {
      const view = fitFocus({ ...viewport, frame, focus });
      for (const { x, y } of focus.map((each) => pointInFrame(view, each))) {
        expect(
          Math.min(x - 28, frame.width - x - 28, y - 100, frame.height - y - 48),
        ).toBeGreaterThan(-0.01);
      }
    }
  },
);

test('the view shifts a little where that saves a label from being cut', () => {
  const frame = { width: 300, height: 280 };
  const level = { width: 640, height: 480, labels: [] };
  const plain = fitFocus({ ...viewport, frame, levels: [level] });
  const edge = (-plain.x * level.width) / plain.width;
  const label: [number, number, number, number] = [edge - 10, 230, edge + 50, 242];
  const shifted = fitFocus({ ...viewport, frame, levels: [{ ...level, labels: [label] }] });
  expect(pointInFrame(shifted, { x: label[0] / level.width, y: 0.5 }).x).toBeGreaterThanOrEqual(0);
});

test('each width is shown the most detailed level that can be read at it', () => {
  expect([200, 560, 570, 2000].map((width) => levelAt(viewport.levels, width))).toEqual([
    0, 0, 1, 1,
  ]);
});

test.each([
  [1, '50 m', 50],
  [1.25, '100 m', 80],
  [0.4, '20 m', 50],
  [25, '2 km', 80],
])('at %d metres a point the scale bar shows %s', (metresPerPoint, label, length) => {
  expect(scaleBar(metresPerPoint, 80)).toEqual({ label, length });
});
