import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import type { Coordinates } from '@fitness/contract';
import { mapColours, mapWidthMetres, positionOnMap } from '@fitness/map';
import { convertIndexedToRgb, decode } from 'fast-png';
import { describe, expect, test } from 'vitest';
import { at, block, ENTRANCE, line, Sketch } from '../../test/osm-sketch';
import { type BundledMap, makeBundledMap } from './bundled-map';
import { boxAround, overlap } from './geometry';
import { parseOsm } from './osm/parse';
import { readExport } from './osm/read-file';

/** Reads the picture at the place where the app would put a pin. */
function lookAt({ png, details }: BundledMap) {
  const rgb = convertIndexedToRgb(decode(png));
  return (point: Coordinates): string | undefined => {
    const { x, y } = positionOnMap(details.bounds, point) ?? expect.unreachable('off the map');
    const start =
      3 * (Math.floor(y * details.height) * details.width + Math.floor(x * details.width));
    return Object.entries(mapColours.light).find(([, hex]) =>
      Buffer.from(hex.slice(1), 'hex').every((part, index) => part === rgb[start + index]),
    )?.[0];
  };
}

function words({ labels }: BundledMap): string[] {
  return labels.map(({ text }) => text);
}

function collisions({ labels, details }: BundledMap, entrance: Coordinates): string[] {
  const { x, y } = positionOnMap(details.bounds, entrance);
  const pin = { text: 'pin', boxes: [boxAround([x * 360, y * 270 - 16], 24, 32)] };
  return [pin, ...labels].flatMap((one, index) =>
    labels
      .slice(index)
      .filter(({ boxes }) => boxes.some((box) => one.boxes.some((other) => overlap(box, other))))
      .map(({ text }) => `${one.text} / ${text}`),
  );
}

test('the picture is exactly its bounds, out to the corners', () => {
  const sketch = new Sketch()
    .way({ natural: 'water' }, block(-220, -160, -200, -140))
    .way({ leisure: 'park' }, block(200, 140, 220, 160));
  const map = makeBundledMap(sketch.osm, ENTRANCE, 450);
  const look = lookAt(map);

  expect(mapWidthMetres(map.details.bounds)).toBeCloseTo(450, 1);
  expect(line(-219, -159, -201, -141, -221, -150, -210, -139).map(at).map(look)).toEqual([
    'water',
    'water',
    'ground',
    'ground',
  ]);
  expect(line(201, 141, 219, 159, 199, 150, 210, 161).map(at).map(look)).toEqual([
    'grass',
    'grass',
    'ground',
    'ground',
  ]);
  expect(map.details).toMatchObject({ attribution: '© OpenStreetMap contributors', sample: false });
  expect(map.notes[0]).toContain('No building is near');
});

test('draws each kind of thing as itself, and nothing that is out of sight', () => {
  const sketch = new Sketch()
    .way({ highway: 'primary' }, line(-300, 150, 300, 150))
    .way({ highway: 'tertiary' }, line(-300, 120, 300, 120))
    .way({ highway: 'residential' }, line(-300, 90, 300, 90))
    .way({ highway: 'primary', tunnel: 'yes' }, line(-300, 60, 300, 60))
    .way({ leisure: 'pitch', barrier: 'fence' }, block(-200, -150, -100, -100))
    .way({ leisure: 'park' }, block(-210, -160, -90, -90))
    .way({ highway: 'footway' }, block(-200, -50, -100, 0))
    .way({}, block(100, -150, 200, -50), 'walls')
    .way({}, block(130, -120, 170, -80), 'courtyard')
    .multipolygon({ building: 'university' }, ['walls', 'courtyard']);
  const look = lookAt(makeBundledMap(sketch.osm, ENTRANCE, 450));

  expect(line(0, 150, 0, 120, 0, 90, 0, 60).map(at).map(look)).toEqual([
    'mainRoad',
    'road',
    'paving',
    'ground',
  ]);
  expect(line(-180, -125, -150, -25, 110, -100, 150, -100).map(at).map(look)).toEqual([
    'pitch',
    'ground',
    'building',
    'ground',
  ]);
});

test.each([
  ['fills a river whose far ends were not exported', line(-600, 100, 600, 100), 'water'],
  ['invents no shore where the gap is in view', line(-600, 100, 0, 100), 'ground'],
])('%s', (_, farBank, expected) => {
  const sketch = new Sketch()
    .way({ highway: 'primary' }, line(-300, -100, 300, -100))
    .way({}, line(-600, 50, 600, 50), 'near')
    .way({}, farBank, 'far')
    .multipolygon({ natural: 'water' }, ['near', 'absent', 'far']);
  expect(lookAt(makeBundledMap(sketch.osm, ENTRANCE, 450))(at([-100, 75]))).toBe(expected);
});

test('picks out the sports building, though a kiosk is nearer the door', () => {
  const sketch = new Sketch()
    .way({ building: 'kiosk' }, block(2, 2, 12, 12))
    .way({ building: 'yes' }, block(-60, -60, -10, 20))
    .node({ leisure: 'sports_centre', name: 'Ionad Spóirt' }, [-30, -30]);
  const map = makeBundledMap(sketch.osm, ENTRANCE, 450);

  expect(line(-14, 16, 7, 7).map(at).map(lookAt(map))).toEqual(['centre', 'building']);
  expect(words(map)).toEqual(['Ionad Spóirt']);
});

test('a gym inside a host building has its own name, and the host is not picked out', () => {
  const sketch = new Sketch()
    .way({ building: 'yes', name: 'Student Centre' }, block(-50, -90, 50, 0))
    .node({ leisure: 'fitness_centre', name: 'Campus Gym' }, [0, -10]);
  const map = makeBundledMap(sketch.osm, ENTRANCE, 450);

  expect(words(map)).toEqual(['Campus Gym', 'Student Centre']);
  expect(lookAt(map)(at([-45, -85]))).toBe('building');
});

test('one huge building is not picked out, and the given name goes at the entrance', () => {
  const sketch = new Sketch().way({ building: 'yes' }, block(-220, -160, 220, 0));
  const map = makeBundledMap(sketch.osm, ENTRANCE, 450, 'Ionad Spóirt 🏊');
  const [{ text, boxes }] = map.labels;

  expect(text).toBe('Ionad Spóirt');
  expect(overlap(boxes[0], boxAround([180, 135], 60))).toBe(true);
  expect(lookAt(map)(at([-200, -140]))).toBe('building');
});

test('a main road lined with badges is still named, and house numbers are not', () => {
  const sketch = new Sketch()
    .way({ highway: 'primary', name: 'College Road' }, line(-130, 40, 130, 40))
    .way({ building: 'house', name: '12a' }, block(60, 80, 120, 120));
  for (const east of [-110, -65, -20, 25, 70, 115])
    sketch.node({ highway: 'bus_stop' }, [east, 42]);
  const drawn = words(makeBundledMap(sketch.osm, ENTRANCE, 450));

  expect(drawn.filter((text) => text !== 'busStop')).toEqual(['College Road']);
  expect(drawn).toContain('busStop');
});

test('writes names as they are, and falls back to English for letters that it cannot draw', () => {
  const sketch = new Sketch()
    .way({ building: 'yes', name: 'Ó Sé &amp; &lt;b&gt;' }, block(-200, -150, -100, -80))
    .way({ building: 'yes', name: 'Łódź Cafe\u0301' }, block(-200, -50, -100, 20))
    .way({ building: 'yes', name: '孔子学院', 'name:en': 'Institute' }, block(80, -50, 200, 20))
    .way({ building: 'yes', name: '图书馆' }, block(60, -150, 160, -80))
    .way({ highway: 'residential', name: 'Bóthar na Trá' }, line(-50, 80, 0, 80))
    .way({ highway: 'residential', name: 'Bóthar na Trá' }, line(50, 80, 0, 80))
    .node({ highway: 'bus_stop', name: 'Bóthar na Trá' }, [150, 80]);

  expect(words(makeBundledMap(sketch.osm, ENTRANCE, 450)).sort()).toEqual([
    'Bóthar na Trá',
    'Bóthar na Trá',
    'Institute',
    'busStop',
    'Ó Sé & <b>',
    'Łódź Café',
  ]);
});

test('draws the letters of every font style, which vanish silently without their font', () => {
  const sketch = new Sketch()
    .way({ building: 'yes', name: 'HHHH' }, block(-60, -100, 60, 0))
    .way({ leisure: 'park', name: 'MMMM' }, block(-200, 40, -100, 100))
    .way({ highway: 'residential', name: 'NNNN' }, line(50, 80, 200, 80));
  const look = lookAt(makeBundledMap(sketch.osm, ENTRANCE, 450));
  const seen = new Set();
  for (let east = -200; east < 200; east += 2) {
    for (let south = -100; south < 100; south += 2) seen.add(look(at([east, south])));
  }
  expect([...seen]).toEqual(expect.arrayContaining(['centreText', 'greenText', 'streetText']));
});

test('gives a row of bike stands one badge, and keeps to the six nearest stops', () => {
  const sketch = new Sketch().way({ highway: 'primary' }, line(-300, 80, 300, 80));
  for (const east of [40, 50, 60]) sketch.node({ amenity: 'bicycle_parking' }, [east, 0]);
  for (const east of [-200, -160, -120, -80, -40, 10, 40, 80]) {
    sketch.node({ highway: 'bus_stop' }, [east, 70]);
  }
  const { labels } = makeBundledMap(sketch.osm, ENTRANCE, 450);
  const metresEast = (kind: string) =>
    labels
      .filter(({ text }) => text === kind)
      .map(({ boxes: [box] }) => Math.round(((box.left + box.right) / 2 - 180) / 0.8))
      .sort((a, b) => a - b);

  expect(metresEast('bikeParking')).toEqual([40]);
  expect(metresEast('busStop')).toEqual([-120, -80, -40, 10, 40, 80]);
});

test('slides the view to stay on the export, and says that the entrance is near its edge', () => {
  const sketch = new Sketch().way({ building: 'yes' }, block(420, -420, 460, -380));
  const { details, notes } = makeBundledMap(sketch.osm, at([450, -400]), 450);

  expect(details.bounds.east).toBeCloseTo(at([500, 0]).lng, 6);
  expect(details.bounds.north).toBeCloseTo(at([0, -500]).lat, 6);
  expect(notes).toContainEqual(expect.stringContaining('near the edge'));
});

test('a stray node at the pole breaks only its own stretch of road', () => {
  const { xml } = new Sketch().way(
    { highway: 'primary', name: 'Long Road' },
    line(-200, 80, 200, 80, 200, 0),
  );
  const stray = xml.replace(/(id="200,0" lat=")[^"]+/, '$1-90');
  expect(words(makeBundledMap(parseOsm(stray), ENTRANCE, 450))).toEqual(['Long Road']);
});

const EXPORTS = fileURLToPath(new URL('../../../../shared/osm/', import.meta.url));

describe.skipIf(!existsSync(EXPORTS))('real exports', () => {
  test.each([
    {
      file: 'montgomery-college-rockville.osm',
      entrance: { lat: 39.09875, lng: -77.15834 },
      named: ['Physical Education Center', 'North Campus Drive', 'Campus Center', 'carParking'],
    },
    {
      file: 'dublin-templeogue.osm',
      entrance: { lat: 53.308, lng: -6.3138 },
      named: ['Terenure Badminton Centre', 'Whitehall Road', 'Poddle', 'busStop', 'bikeParking'],
    },
  ])('$file', async ({ file, entrance, named }) => {
    const map = makeBundledMap(await readExport(EXPORTS + file), entrance, 450);

    expect(lookAt(map)(entrance)).toBe('centre');
    expect(words(map)).toEqual(expect.arrayContaining(named));
    expect(collisions(map, entrance)).toEqual([]);
    expect(map.details.width).toBeGreaterThanOrEqual(1000);
    expect(map.png.length).toBeLessThan(600_000);
  });
});

test('the sample campus shows what the demo’s notes mention, and claims no credit', async () => {
  const osm = await readExport(
    fileURLToPath(new URL('../demo/sample-campus.osm', import.meta.url)),
  );
  const map = makeBundledMap(osm, ENTRANCE, 450);

  expect(words(map)).toEqual(
    expect.arrayContaining([
      'Ashgrove Sports Centre',
      'Main Gate',
      'College Road',
      'Library',
      'bikeParking',
      'Ashgrove University',
      'Car Park 2',
    ]),
  );
  expect(collisions(map, ENTRANCE)).toEqual([]);
  expect(map.details).toMatchObject({
    sample: true,
    attribution: 'Sample map of a fictional campus',
  });
});
