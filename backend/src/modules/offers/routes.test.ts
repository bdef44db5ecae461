import { expect, test } from 'vitest';
import { openCentre } from '../../../test/centre';

// In summer, so that Dublin's midnight is not UTC's.
const july = {
  title: 'Half price',
  body: 'All July.',
  validFrom: '2027-07-01',
  validTo: '2027-07-31',
};

test.each([
  ['2027-06-30T22:59:59Z', false],
  ['2027-06-30T23:00:00Z', true],
  ['2027-07-31T22:59:59Z', true],
  ['2027-07-31T23:00:00Z', false],
])('at %s, a July offer shows: %s', async (now, shows) => {
  const { staff, visitor } = await openCentre({ now });
  const { offer } = (await staff.post('/admin/offers', july)).body;
  expect((await visitor.get('/offers')).body.offers).toEqual(shows ? [offer] : []);
  expect((await visitor.get(`/offers/${offer.id}`)).status).toBe(shows ? 200 : 404);
  expect((await staff.get('/admin/offers')).body.offers).toEqual([offer]);
});

test('the push is held until 09:00 on the first day, follows an edit, and goes with the offer', async () => {
  const { staff, queued } = await openCentre();
  const { id } = (await staff.post('/admin/offers', july)).body.offer;
  expect(await queued()).toMatchObject([
    {
      topic: 'offers',
      path: `/offer/${id}`,
      sendAt: '2027-07-01T08:00:00.000Z',
      expiresAt: '2027-07-31T23:00:00.000Z',
    },
  ]);

  await staff.patch(`/admin/offers/${id}`, { title: 'Free', validFrom: '2027-03-01' });
  expect(await queued()).toMatchObject([{ title: 'Free', sendAt: '2027-03-01T09:00:00.000Z' }]);

  await staff.patch(`/admin/offers/${id}`, { active: false });
  expect(await queued()).toEqual([]);
});

test('an offer that has already ended pushes nothing', async () => {
  const { staff, queued } = await openCentre({ now: '2027-08-01T09:00:00Z' });
  expect((await staff.post('/admin/offers', july)).status).toBe(200);
  expect(await queued()).toEqual([]);
});

test('an offer whose year is corrected is pushed once', async () => {
  const { staff, queued } = await openCentre({ now: '2028-07-02T12:00:00Z' });
  const { id } = (await staff.post('/admin/offers', july)).body.offer;
  await staff.patch(`/admin/offers/${id}`, { validFrom: '2028-07-01', validTo: '2028-07-31' });
  await staff.patch(`/admin/offers/${id}`, { title: 'Free' });
  expect(await queued()).toMatchObject([{ title: 'Free', sendAt: '2028-07-02T12:00:00.000Z' }]);
});

test('a scheduled offer that is withdrawn and restored is pushed once, at 09:00', async () => {
  const { staff, queued } = await openCentre();
  const { id } = (await staff.post('/admin/offers', july)).body.offer;
  for (const active of [false, true]) await staff.patch(`/admin/offers/${id}`, { active });
  expect(await queued()).toMatchObject([{ sendAt: '2027-07-01T08:00:00.000Z' }]);
});

test('an offer cannot end before it starts, when added or when edited', async () => {
  const { staff } = await openCentre();
  const fields = { validTo: 'Must not be before the first day' };
  const backwards = await staff.post('/admin/offers', { ...july, validTo: '2027-06-30' });
  expect(backwards.body.fields).toEqual(fields);

  const { offer } = (await staff.post('/admin/offers', july)).body;
  const edit = await staff.patch(`/admin/offers/${offer.id}`, { validFrom: '2027-08-01' });
  expect(edit.body.fields).toEqual(fields);
  expect((await staff.get('/admin/offers')).body.offers).toEqual([offer]);
});
