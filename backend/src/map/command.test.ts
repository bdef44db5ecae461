import { mkdir, mkdtemp, readdir, readFile, rm, truncate, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { block, line, Sketch } from '../../test/osm-sketch';
import { map } from '../cli/map';

map.exitOverride().configureOutput({ writeErr: () => {} });

const AT = '53.3852,-6.2588';
const { xml } = new Sketch()
  .way({ building: 'yes', name: 'Ionad Spóirt' }, block(-60, -100, 60, 0))
  .way({ highway: 'primary', name: 'College Road' }, line(-300, 80, 300, 80));

let root: string;
let source: string;
let appFolder: string;

beforeEach(async () => {
  root = await mkdtemp(join(tmpdir(), 'map-'));
  source = join(root, 'export.osm');
  appFolder = join(root, 'checkout', 'member-app', 'assets', 'map');
  await mkdir(appFolder, { recursive: true });
  await writeFile(join(appFolder, 'map.png'), 'old picture');
  await writeFile(join(appFolder, 'map.json'), 'old details');
  vi.spyOn(process, 'cwd').mockReturnValue(join(root, 'checkout', 'member-app'));
  vi.spyOn(console, 'log').mockImplementation(() => {});
});

afterEach(async () => {
  vi.restoreAllMocks();
  await rm(root, { recursive: true });
});

function run(...args: string[]) {
  return map.parseAsync(args, { from: 'user' });
}

async function filesIn(folder: string) {
  const names = (await readdir(folder)).sort();
  return Promise.all(names.map((name) => readFile(join(folder, name), 'latin1')));
}

async function expectFailure(args: string[], cause: string | RegExp) {
  await expect(run(...args)).rejects.toThrow(cause);
  expect(await filesIn(appFolder)).toEqual(['old details', 'old picture']);
}

test('replaces the map of the checkout that it is run in', async () => {
  await writeFile(source, xml);
  await run(source, '--at', '53.3852° N, 6.2588° W', '--width', '600');

  expect((await readdir(appFolder)).sort()).toEqual(['map.json', 'map.png']);
  const png = await readFile(join(appFolder, 'map.png'));
  expect([png.readUInt32BE(16), png.readUInt32BE(20)]).toEqual([1800, 1350]);
  expect(JSON.parse(await readFile(join(appFolder, 'map.json'), 'utf8'))).toEqual({
    bounds: {
      south: expect.closeTo(53.38318, 4),
      west: expect.closeTo(-6.26331, 4),
      north: expect.closeTo(53.38722, 4),
      east: expect.closeTo(-6.25429, 4),
    },
    attribution: '© OpenStreetMap contributors',
    width: 1800,
    height: 1350,
    sample: false,
  });
  expect(console.log).toHaveBeenCalledWith(expect.stringContaining('centre: Ionad Spóirt'));
});

test('draws the same map however the file was saved', async () => {
  const deleted =
    '<way id="9" action="delete"><nd ref="-60,0"/><nd ref="300,80"/><tag k="highway" v="primary"/></way>';
  const spellings = [
    xml,
    `\ufeff${xml.replaceAll('\n', '\r\n')}`,
    xml.normalize('NFD'),
    xml.replace('ó', '&#243;').replaceAll('"', "'").replace('</osm>', `${deleted}</osm>`),
  ];
  const maps = new Set<string>();
  for (const [index, spelling] of spellings.entries()) {
    const out = join(root, 'new', `${index}`);
    await writeFile(source, spelling);
    await run(source, '--at', AT, '--out', out);
    maps.add((await filesIn(out)).join());
  }
  expect(maps.size).toBe(1);
});

test.each([
  ['an empty file', '', 'is empty'],
  ['a web page', '<!DOCTYPE html><html><body>Too many nodes</body></html>', 'not an OpenStreetMap'],
  ['plain text', 'You requested too many nodes', 'not an OpenStreetMap'],
  ['GeoJSON', '{"type":"FeatureCollection"}', 'not an OpenStreetMap'],
  ['a compressed export', gzipSync(xml), 'not an OpenStreetMap'],
  ['a file cut within a tag', xml.slice(0, xml.lastIndexOf('ref=')), 'is cut short'],
  ['a file cut between elements', xml.replace('</osm>', ''), 'is cut short'],
  [
    'an Overpass time-out',
    xml.replace('</osm>', '<remark>runtime error</remark></osm>'),
    'cut short',
  ],
  ['a bad coordinate', xml.replace(' lat="53.', ' lat="53,'), /damaged at line 4 .*"lat"/],
  ['broken markup', xml.replace('</way>', '</node>'), 'damaged at line 9'],
  ['accents in another encoding', Buffer.from(xml, 'latin1'), 'UTF-8'],
  ['an export of nothing', new Sketch().xml, 'holds no map data'],
  ['bare ground', new Sketch().node({ natural: 'tree' }, [0, 0]).xml, 'no roads or buildings'],
])('refuses %s and keeps the old map', async (_, contents, cause) => {
  await writeFile(source, contents);
  await expectFailure([source, '--at', AT], cause);
});

test.each([
  ['-6.2588,53.3852', `look swapped: try ${AT}`],
  ['53.3852,6.2588', `minus sign looks lost or misplaced: try ${AT}`],
  ['6.2588,53.3852', `swapped, with a minus sign lost or misplaced: try ${AT}`],
  ['51.8935,-8.4920', /outside the export, which covers 53\.38.* Check the coordinates/],
  ['53.3852', 'a latitude and a longitude'],
])('says what is wrong with --at %s', async (point, cause) => {
  await writeFile(source, xml);
  await expectFailure([source, '--at', point], cause);
});

test('refuses a file over the limit by its size alone', async () => {
  await writeFile(source, xml);
  await truncate(source, 50_000_001);
  await expectFailure([source, '--at', AT], 'is 51 MB, and the limit is 50 MB');
});

test('names a missing file, a folder, a bad width and a place that it cannot write', async () => {
  await expectFailure([source, '--at', AT], `${source} does not exist`);
  await expectFailure([root, '--at', AT], 'is not a file');
  await writeFile(source, xml);
  await expectFailure([source, '--at', AT, '--width', '5km'], 'from 200 to 1500');
  await expectFailure([source, '--at', AT, '--out', source], `Cannot write the map to ${source}`);
});

test('asks for --out outside a checkout', async () => {
  vi.spyOn(process, 'cwd').mockReturnValue(root);
  await expectFailure([source, '--at', AT], '--out');
});
