import { describe, expect, test } from 'vitest';
import { at, block, ENTRANCE, line, Sketch } from '../../../test/osm-sketch';
import { findWalks } from './find-walks';

const PATH = { highway: 'footway' };
const stop = (name: string) => ({ highway: 'bus_stop', name });

const walksOf = (sketch: Sketch) => findWalks(sketch.osm, ENTRANCE).walks.map(({ walk }) => walk);

/** To the nearest 5 m, since the sketch's degrees are approximate. */
const lengths = (sketch: Sketch) =>
  Object.fromEntries(walksOf(sketch).map(({ name, metres }) => [name, Math.round(metres / 5) * 5]));

/** A stop 100 m south of the door. `direct` tags the last 40 m, and a path of 200 m goes round it. */
function twoWays(direct: Record<string, string>, round: Record<string, string> = PATH) {
  return new Sketch()
    .way(PATH, line(0, 100, 0, 50))
    .way(direct, line(0, 50, 0, 30, 0, 10))
    .way(PATH, line(0, 10, 0, 0))
    .way(round, line(0, 50, 50, 50, 50, 10, 0, 10))
    .node(stop('Stop'), [0, 100]);
}

test('stops are ranked by the walk, not the straight line', () => {
  const sketch = new Sketch()
    .way(PATH, line(0, 0, 0, 300, 80, 300, 80, 0))
    .node(stop('Over the wall'), [80, 0])
    .node(stop('Down the path'), [0, 300]);
  expect(Object.entries(lengths(sketch))).toEqual([
    ['Down the path', 300],
    ['Over the wall', 680],
  ]);
  const { lat, lng } = at([0, 300]);
  expect(walksOf(sketch)[0]?.path).toEqual([
    [expect.closeTo(lat, 6), expect.closeTo(lng, 6)],
    [ENTRANCE.lat, ENTRANCE.lng],
  ]);
});

test('each kind of start is found, and private parking and a garden gate are not', () => {
  const sketch = new Sketch()
    .way({ highway: 'residential', name: 'Elm Road' }, line(0, 0, 0, 100, 0, 200, 0, 400))
    .way({ highway: 'service', service: 'driveway' }, line(0, 100, 20, 100, 30, 100))
    .node({ barrier: 'gate' }, [20, 100])
    .node({ barrier: 'gate', name: 'Main Gate' }, [0, 200])
    .node({ amenity: 'bicycle_parking' }, [5, 20])
    .node({ amenity: 'parking', access: 'private' }, [-5, 60])
    .way({ amenity: 'parking', access: 'permit', ref: '4' }, block(-90, 260, -10, 340))
    .node({ highway: 'bus_stop', ref: '1234' }, [5, 350])
    .node({ railway: 'station', name: 'Elm Cross' }, [60, 400]);
  expect(walksOf(sketch).map(({ kind, name, restriction }) => [kind, name, restriction])).toEqual([
    ['bikeParking', 'Bike stands near the entrance', null],
    ['gate', 'Main Gate', null],
    ['carParking', 'Car park 4', 'Permit holders only'],
    ['busStop', 'Bus stop on Elm Road (stop 1234)', null],
    ['station', 'Elm Cross', null],
  ]);
});

describe('steps', () => {
  test('are said, and a way round is offered', () => {
    const [walk] = walksOf(twoWays({ highway: 'steps', incline: 'up' }));
    expect(walk).toMatchObject({
      metres: 100,
      hasSteps: true,
      avoidingSteps: { metres: 200, hasSteps: false },
    });
    expect(walk?.directions).toContain('Go up the steps.');
  });

  test('with no way round, none is offered', () => {
    const [walk] = walksOf(twoWays({ highway: 'steps' }, { highway: 'steps' }));
    expect(walk).toMatchObject({ metres: 100, hasSteps: true, avoidingSteps: null });
  });

  test('at the door are not hopped over', () => {
    const sketch = new Sketch()
      .way({ highway: 'steps' }, line(0, 0, 0, 4))
      .way(PATH, line(0, 4, 0, 100))
      .node(stop('Stop'), [0, 100]);
    expect(walksOf(sketch)).toMatchObject([{ hasSteps: true, avoidingSteps: null }]);
  });
});

test.each([
  [PATH, 100],
  [{ highway: 'cycleway' }, 100],
  [{ highway: 'service', access: 'no', foot: 'yes' }, 100],
  [{ ...PATH, tunnel: 'yes' }, 100],
  [{ ...PATH, foot: 'no' }, 200],
  [{ ...PATH, access: 'no' }, 200],
  [{ ...PATH, access: 'private' }, 200],
  [{ ...PATH, indoor: 'yes' }, 200],
  [{ highway: 'motorway' }, 200],
  [{ highway: 'construction' }, 200],
])('where the direct way is %o, the walk is %i m and public', (direct, metres) => {
  expect(walksOf(twoWays(direct))).toMatchObject([{ metres, usesPrivateWay: false }]);
});

test.each([
  [{ barrier: 'gate' }, 100],
  [{ barrier: 'lift_gate', access: 'private' }, 100],
  [{ barrier: 'gate', access: 'no', foot: 'yes' }, 100],
  [{ barrier: 'gate', locked: 'yes' }, 200],
  [{ barrier: 'gate', access: 'no' }, 200],
  [{ barrier: 'gate', foot: 'private' }, 200],
  [{ barrier: 'fence' }, 200],
])('with %o on the direct way, the walk is %i m', (barrier, metres) => {
  expect(lengths(twoWays(PATH).node(barrier, [0, 30])).Stop).toBe(metres);
});

test('a locked gate is no start, and nothing behind it has a walk', () => {
  const sketch = new Sketch()
    .way(PATH, line(0, 0, 0, 50, 0, 100))
    .node({ barrier: 'gate', locked: 'yes', name: 'Back Gate' }, [0, 50])
    .node(stop('Stop'), [0, 60]);
  expect(findWalks(sketch.osm, ENTRANCE)).toEqual({
    walks: [],
    notes: [expect.stringContaining('connect to no stop')],
  });
});

test('a private way is used where it alone reaches the door, but not as a short cut before that', () => {
  const own = { highway: 'service', access: 'private' };
  const sketch = new Sketch()
    .way(own, line(0, 0, 0, 100))
    .way(PATH, line(0, 100, 0, 150))
    .way(own, line(0, 150, 0, 250))
    .way(PATH, line(0, 150, 40, 150, 40, 250, 0, 250))
    .node(stop('Stop'), [0, 250]);
  expect(lengths(sketch)).toEqual({ Stop: 330 });
  expect(walksOf(sketch)[0]?.usesPrivateWay).toBe(true);
});

test('an island has no walk, nor has a stop that a fence cuts off', () => {
  const sketch = new Sketch()
    .way(PATH, line(0, 0, 0, 200))
    .node(stop('Joined'), [0, 200])
    .way(PATH, line(25, 50, 25, 90))
    .node(stop('Island'), [25, 70])
    .way({ barrier: 'fence' }, line(-5, 100, -5, 180))
    .node(stop('Fenced'), [-10, 140]);
  expect(lengths(sketch)).toEqual({ Joined: 200 });
});

test('with no path near the door, there are no walks', () => {
  const sketch = new Sketch().way(PATH, line(0, 60, 0, 200)).node(stop('Stop'), [0, 200]);
  expect(findWalks(sketch.osm, ENTRANCE)).toEqual({
    walks: [],
    notes: [expect.stringContaining('No mapped path comes near')],
  });
});

test('a square is crossed, not walked round', () => {
  const sketch = new Sketch()
    .way({ highway: 'pedestrian', area: 'yes' }, line(0, 0, 60, 0, 60, 80, 0, 80, 0, 0))
    .way(PATH, line(60, 80, 60, 130))
    .node(stop('Stop'), [60, 130]);
  expect(lengths(sketch)).toEqual({ Stop: 150 });
});

test('the words name the ways, turns, gates, crossings and buildings passed', () => {
  const sketch = new Sketch()
    .way({ highway: 'residential', name: 'Elm Road' }, line(-120, 200, 0, 200))
    .way(PATH, line(0, 200, 0, 170, 0, 100, 0, 10))
    .way({ highway: 'residential', name: 'Oak Road' }, line(-50, 100, 0, 100, 50, 100))
    .way({ highway: 'pedestrian', name: 'Lime Walk' }, line(0, 10, 0, -60))
    .way({ building: 'yes', name: 'Library' }, block(-40, 40, -10, 80))
    .way({ building: 'yes', name: '12' }, block(10, 40, 40, 80))
    .node({ barrier: 'gate', name: 'Main Gate' }, [0, 170])
    .node(stop('Stop'), [-120, 200]);
  const { walks } = findWalks(sketch.osm, at([10, -40]));
  expect(walks.find(({ walk }) => walk.name === 'Stop')?.walk.directions).toEqual([
    'Head east along Elm Road for 120 m.',
    'Turn left along the path for 30 m.',
    'Go through Main Gate, then continue along the path for 160 m, crossing Oak Road, with Library on your left.',
    'Continue along Lime Walk for 50 m.',
    'The entrance is 10 m to your right.',
  ]);
});

test('a roundabout is one instruction', () => {
  const sketch = new Sketch()
    .way({ highway: 'residential' }, line(0, 200, 0, 120))
    .way({ highway: 'primary', junction: 'roundabout' }, line(0, 120, -20, 100, 0, 80))
    .way({ highway: 'residential' }, line(-20, 100, -90, 100))
    .way({ highway: 'residential' }, line(0, 80, 0, 0))
    .node(stop('Stop'), [0, 200]);
  expect(walksOf(sketch)[0]?.directions).toEqual([
    'Head north along the road for 80 m.',
    'Go round the roundabout.',
    'Bear left along the road for 80 m.',
    'You are at the entrance.',
  ]);
});
