import { expect, test } from 'vitest';
import { openCentre } from '../../../test/centre';
import { centreDetails } from '../../../test/hours';
import { at, block, ENTRANCE, line, Sketch } from '../../../test/osm-sketch';
import { redrawMap } from './draw';

const FILE = { 'content-type': 'application/octet-stream' };
/** A small export, so that its pictures are quick to draw. */
const campus = (stop = 'College Gate') =>
  Buffer.from(
    new Sketch(110)
      .way({ building: 'sports_hall' }, block(-30, -40, 30, 0))
      .way({ highway: 'footway' }, line(0, 0, 0, 80))
      .way({ highway: 'footway' }, line(0, 80, 60, 80, 60, 0))
      .node({ highway: 'bus_stop', name: stop }, [0, 80]).xml,
  );

async function withCentre() {
  const centre = await openCentre();
  const save = (change = {}) =>
    centre.staff.put('/admin/centre', { ...centreDetails(), ...ENTRANCE, ...change });
  await save();
  return {
    ...centre,
    save,
    upload: (file, headers = {}) => centre.staff.put('/admin/map', file, { ...FILE, ...headers }),
    status: async () => (await centre.staff.get('/admin/map')).body,
    served: async () => {
      centre.clock.now += 1000;
      return (await centre.visitor.get('/map')).body.map;
    },
    files: async () =>
      (await centre.db.selectFrom('mapFiles').select('id').execute()).map(({ id }) => id),
  };
}

test('an upload needs a staff key, a saved centre and a file within the limit', async () => {
  const centre = await openCentre();
  expect((await centre.visitor.get('/map')).body).toEqual({ map: null });
  expect((await centre.visitor.put('/admin/map', campus(), FILE)).status).toBe(401);
  expect((await (await centre.member()).put('/admin/map', campus(), FILE)).status).toBe(403);
  expect(await centre.staff.put('/admin/map', campus(), FILE)).toMatchObject({
    status: 400,
    body: { message: expect.stringContaining('Save the centre’s details first') },
  });
  expect(await centre.staff.put('/admin/map', Buffer.alloc(50_000_001), FILE)).toMatchObject({
    status: 413,
    body: { code: 'too_large', message: 'The file is over the limit of 50 MB' },
  });
});

test('an upload is served by every process, and a refused one leaves it', async () => {
  const centre = await withCentre();
  const { status, body } = await centre.upload(campus());
  expect(status).toBe(200);
  expect(body.map).toMatchObject({
    attribution: '© OpenStreetMap contributors',
    walks: [{ name: 'College Gate', metres: 80 }],
  });
  expect(body.map.walks[0].path.at(-1)).toEqual([ENTRANCE.lat, ENTRANCE.lng]);

  const other = await openCentre({ url: centre.url });
  expect((await other.visitor.get('/map')).body).toEqual(body);
  const picture = await other.app.inject(new URL(body.map.imageUrl).pathname);
  expect(picture.headers).toMatchObject({
    'content-type': 'image/png',
    'cache-control': expect.stringContaining('immutable'),
  });
  expect(picture.rawPayload.toString('latin1', 1, 4)).toBe('PNG');
  const exportId = (await centre.files()).find((id) => id.endsWith('.gz'));
  expect((await centre.visitor.get(`/map/images/${exportId}`)).status).toBe(404);

  expect(
    await centre.upload(campus().subarray(0, 900), { 'content-type': 'text/xml' }),
  ).toMatchObject({
    status: 400,
    body: { code: 'invalid', message: expect.stringMatching(/^The file is cut short/) },
  });
  expect(await centre.served()).toEqual(body.map);
});

test('a hidden walk stays hidden through a new upload, until it is shown again', async () => {
  const centre = await withCentre();
  const [{ id }] = (await centre.upload(campus())).body.map.walks;
  const before = await centre.files();
  await centre.staff.patch(`/admin/map/walks/${id}`, { hidden: true });
  await centre.upload(campus('Front Gate'));

  expect((await centre.served()).walks).toEqual([]);
  expect((await centre.status()).hiddenWalks).toMatchObject([{ id, name: 'Front Gate' }]);
  expect((await centre.files()).filter((file) => before.includes(file))).toEqual([]);
  await centre.staff.patch(`/admin/map/walks/${id}`, { hidden: false });
  expect((await centre.served()).walks).toMatchObject([{ id }]);
  expect((await centre.staff.patch('/admin/map/walks/none', { hidden: true })).status).toBe(404);
});

test('the map is drawn again for a new name or entrance, and never shows an old walk', async () => {
  const centre = await withCentre();
  const first = (await centre.upload(campus())).body.map;
  await centre.save({ address: 'Elsewhere' });
  expect((await centre.status()).redrawing).toBe(false);

  await centre.save({ name: 'Renamed' });
  expect(await centre.status()).toMatchObject({ redrawing: true, map: first });
  await redrawMap.run(centre.context);
  expect((await centre.served()).imageUrl).not.toBe(first.imageUrl);

  await centre.save({ lat: 53.3, lng: -6.3 });
  await redrawMap.run(centre.context);
  expect(await centre.status()).toMatchObject({
    map: null,
    redrawing: false,
    problem: expect.stringContaining('is outside the export'),
  });

  await centre.save(at([60, 0]));
  expect((await centre.served()).walks).toEqual([]);
  await redrawMap.run(centre.context);
  expect(await centre.status()).toMatchObject({ problem: null, map: { walks: [{ metres: 140 }] } });
});
