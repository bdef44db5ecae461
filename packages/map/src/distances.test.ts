import { expect, test } from 'vitest';
import { metresBetween, walkLengthLabel } from './distances';

test.each([
  [0, '1 min · 0 m'],
  [62, '1 min · 60 m'],
  [212, '3 min · 210 m'],
  [997, '13 min · 1 km'],
  [1240, '16 min · 1.2 km'],
])('a walk of %i m is %s', (metres, label) => {
  expect(walkLengthLabel(metres)).toBe(label);
});

test('Dublin to Cork is about 220 km', () => {
  const metres = metresBetween({ lat: 53.3498, lng: -6.2603 }, { lat: 51.8985, lng: -8.4756 });
  expect(metres / 1000).toBeCloseTo(220, -1);
});
