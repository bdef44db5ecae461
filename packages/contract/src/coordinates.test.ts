import { expect, test } from 'vitest';
import { coordinatePair } from './coordinates';

test.each([
  '53.3852,-6.2588',
  '  53.3852, -6.2588\n',
  '53.3852 -6.2588',
  '53.3852\t-6.2588',
  '53.3852; -6.2588',
  '(53.3852000, -6.2588000)',
  '[+53.3852,\u00a0\u22126.2588]',
  '\u200e53.3852, \u20136.2588\u200e',
  '53.3852° N, 6.2588° W',
  '53.3852ºn 6.2588ºw',
  'N 53.3852, W 6.2588',
  '6.2588 W, 53.3852 N',
  `53°23'06.72"N 6°15'31.68"W`,
  '53° 23′ 6.72″ N, 6° 15′ 31.68″ W',
  "53°23’06.72''N6°15’31.68''W",
  `53°23'06.72", -6°15'31.68"`,
  "N53° 23.112' W006° 15.528'",
  '53,3852, -6,2588',
  '53,3852° N, 6,2588° W',
])('reads %j', (typed) => {
  expect(coordinatePair.parse(typed)).toEqual({ lat: 53.3852, lng: -6.2588 });
});

test('keeps the sign of an angle under one degree, and reads south and east', () => {
  expect(coordinatePair.parse(`51°30'00", -0°07'30"`)).toEqual({ lat: 51.5, lng: -0.125 });
  expect(coordinatePair.parse('33.9 S, 151.2 E')).toEqual({ lat: -33.9, lng: 151.2 });
});

test.each([
  ['', 'Required'],
  ['53.3852', 'a latitude and a longitude'],
  ['53.3852-6.2588', 'a latitude and a longitude'],
  ['53.3852, -6.2588, 17', 'a latitude and a longitude'],
  ['53,3852,6,2588', 'a latitude and a longitude'],
  ['D09 V209', 'a latitude and a longitude'],
  ['53,38', 'Whole degrees'],
  ['53.3852 N, -6.2588 W', 'not both'],
  ['53.3852 N, 6.2588', 'or neither'],
  ['53.3852 N, 6.2588 S', 'the other E or W'],
  ["53°61'N 6°15'W", 'under 60'],
  ["53.5°20'N 6°15'W", 'last part'],
  ['151.2, -33.9', 'latitude comes first'],
  ['53.3852, -186.2', 'from -180 to 180'],
  ['https://www.google.com/maps/@53.3852,-6.2588,17z', 'not a link'],
])('refuses %j', (typed, cause) => {
  const { error } = coordinatePair.safeParse(typed);
  expect(error?.issues.map(({ message }) => message)).toEqual([expect.stringContaining(cause)]);
});
