import { expect, test } from 'vitest';
import { at, ENTRANCE } from '../../../test/osm-sketch';
import { drawMap } from '../draw-map';
import { canvasFrame, groundFrame, projectBounds } from '../frame';
import { findWalks } from '../walks/find-walks';
import { coverageOf } from './coverage';
import { parseOsm } from './parse';

// One small campus, written out in each of the forms that OSM XML takes.

const NODES: Record<number, [number, number]> = {
  1: [-40, -60],
  2: [40, -60],
  3: [40, 0],
  4: [-40, 0],
  5: [0, 0],
  6: [0, 50],
  7: [0, 100],
  8: [-900, 100],
  9: [900, 100],
  10: [60, 20],
  11: [120, 20],
  12: [120, 80],
  13: [60, 80],
  14: [-80, 95],
};
const tag = (k: string, v: string) => `<tag k="${k}" v="${v}"/>`;
const NODE_TAGS: Record<number, string> = {
  6: tag('barrier', 'gate') + tag('name', 'Main Gate'),
  14: tag('highway', 'bus_stop') + tag('name', 'College Gate'),
};
const WAYS: Record<number, [number[], string]> = {
  1: [[1, 2, 3, 4, 1], tag('building', 'sports_hall') + tag('name', 'Sports Hall')],
  2: [[5, 6, 7], tag('highway', 'footway')],
  3: [[8, 7, 9], tag('highway', 'primary') + tag('name', 'College Road')],
  4: [[10, 11, 12, 13, 10], ''],
};
const LAKE = tag('type', 'multipolygon') + tag('natural', 'water');
const [min, max] = [at([-200, 200]), at([200, -200])];
const BOUNDS = `<bounds minlat="${min.lat}" minlon="${min.lng}" maxlat="${max.lat}" maxlon="${max.lng}"/>`;

function place(id: number) {
  const { lat, lng } = at(NODES[id]);
  return `lat="${lat.toFixed(7)}" lon="${lng.toFixed(7)}"`;
}
const ids = (record: object) => Object.keys(record).map(Number);
const nodes = (which: number[], tags = NODE_TAGS) =>
  which.map((id) => `<node id="${id}" ${place(id)}>${tags[id] ?? ''}</node>`).join('');
const ways = (which: number[], nd: (id: number) => string) =>
  which.map((id) => `<way id="${id}">${WAYS[id][0].map(nd).join('')}${WAYS[id][1]}</way>`).join('');
const relation = (inner = '') =>
  `<relation id="1"><member type="way" ref="4" role="outer">${inner}</member>${LAKE}</relation>`;
const osm = (...parts: string[]) => `<osm version="0.6">${parts.join('\n')}</osm>`;

const byRef = (id: number) => `<nd ref="${id}"/>`;
const inline = (id: number) => `<nd ref="${id}" ${place(id)}/>`;
const bare = (id: number) => `<nd ${place(id)}/>`;
const lakeGeometry = WAYS[4][0].map(bare).join('');
const website = [nodes(ids(NODES)), ways(ids(WAYS), byRef), relation()];

function mapOf(xml: string) {
  const parsed = parseOsm(xml);
  const frame = canvasFrame(ENTRANCE, { left: -225, top: -170, right: 225, bottom: 170 }, 0.8);
  const { svg } = drawMap(parsed, coverageOf(parsed, ENTRANCE), frame, {});
  return { svg, walks: findWalks(parsed, ENTRANCE).walks.map(({ walk }) => walk) };
}

const FORMS = {
  'Overpass, out geom': [nodes([6, 14]), ways([1, 2, 3], inline), relation(lakeGeometry)],
  'Overpass, out tags geom': [nodes([6, 14]), ways([1, 2, 3], bare), relation(lakeGeometry)],
  'Overpass, out body; >; out skel': [
    '<note>ODbL</note><meta osm_base="2027-01-01T00:00:00Z"/>',
    nodes([14, 6]),
    ways([3, 2, 1], byRef),
    relation(),
    nodes(ids(NODES), {}),
    ways([4], byRef),
  ],
  'osmium add-locations-to-ways': [nodes([6, 14]), ways(ids(WAYS), inline), relation()],
};

test.each(Object.entries(FORMS))('%s gives the map that the website’s export does', (_, parts) => {
  const expected = mapOf(osm(BOUNDS, ...website));
  expect(expected.svg).toContain('var(--water)');
  expect(expected.walks.map(({ name }) => name)).toEqual(['Main Gate', 'College Gate']);
  expect(mapOf(osm(BOUNDS, ...parts))).toEqual(expected);
});

test('Osmosis’s <bound> is the exported area', () => {
  const bound = `<bound box="${[min.lat, min.lng, max.lat, max.lng]}"/>`;
  expect(mapOf(osm(bound, ...website))).toEqual(mapOf(osm(BOUNDS, ...website)));
});

test.each([
  ['ways without their nodes', osm(nodes([6, 14]), ways(ids(WAYS), byRef))],
  [
    'out tags',
    osm(
      `<node id="14">${NODE_TAGS[14]}</node>`,
      ways(ids(WAYS), () => ''),
    ),
  ],
  ['out center', osm(`<way id="1"><center ${place(5)}/>${WAYS[1][1]}</way>`)],
])('%s is refused as having no geometry', (_, xml) => {
  expect(() => parseOsm(xml)).toThrow('has no geometry');
});

test('without <bounds>, a long road is not taken to show what was exported', () => {
  const covered = projectBounds(
    groundFrame(ENTRANCE, 0),
    ...coverageOf(parseOsm(osm(...website)), ENTRANCE),
  );
  expect(covered.left).toBeGreaterThan(-120);
  expect(covered.right).toBeLessThan(150);
  expect(covered.right).toBeGreaterThan(40);
  expect(mapOf(osm(...website)).svg).toMatch(/<path d="M[^"]+" fill="var\(--unmapped\)"/);
});
