import { expect, test } from 'vitest';
import { openCentre } from '../../../test/centre';

const yoga = { name: ' Hatha   Yoga ', category: 'mind-body', description: 'Slow.\r\nCalm.' };

test('a class type is stored tidied, and an edit leaves the other fields alone', async () => {
  const { staff } = await openCentre();
  const added = await staff.post('/admin/class-types', {
    ...yoga,
    imageUrl: 'https://example.com/y.jpg',
  });
  const { id } = added.body.classType;
  await staff.patch(`/admin/class-types/${id}`, { active: false });

  expect((await staff.get('/admin/class-types')).body.classTypes).toEqual([
    {
      id,
      name: 'Hatha Yoga',
      category: 'mind-body',
      description: 'Slow.\nCalm.',
      imageUrl: 'https://example.com/y.jpg',
      active: false,
      version: 2,
    },
  ]);
});

test('a 400 names each field at fault', async () => {
  const { staff } = await openCentre();
  const { status, body } = await staff.post('/admin/class-types', {
    category: 'dance',
    description: 'a\u0000b',
    imageUrl: 'javascript:alert(1)',
  });
  expect(status).toBe(400);
  expect(body.fields).toEqual({
    name: 'Required',
    category: 'Must be one of: cardio, strength, mind-body, aquatic, other',
    description: 'Contains a control character',
    imageUrl: 'Must be an https:// address',
  });
  expect(body.message).toContain('name: Required');
});

test('a staff write happens once per Idempotency-Key, and is recorded once', async () => {
  const { staff, db } = await openCentre();
  const key = { 'idempotency-key': 'one' };
  const [first, second] = await Promise.all([
    staff.post('/admin/class-types', yoga, key),
    staff.post('/admin/class-types', yoga, key),
  ]);
  expect(second.body).toEqual(first.body);
  expect((await staff.get('/admin/class-types')).body.classTypes).toHaveLength(1);
  expect(await db.selectFrom('staffWrites').select(['keyName', 'request', 'at']).execute()).toEqual(
    [{ keyName: 'desk', request: 'POST /api/admin/class-types', at: '2027-01-11T09:00:00.000Z' }],
  );

  const other = await staff.post('/admin/class-types', { ...yoga, name: 'Other' }, key);
  expect([other.status, other.body.code]).toEqual([409, 'idempotency_mismatch']);
});

test('an edit to a stale copy is refused', async () => {
  const { staff, addClassType } = await openCentre();
  const path = `/admin/class-types/${(await addClassType()).id}`;
  expect((await staff.patch(path, { name: 'First' }, { 'if-match': '"1"' })).status).toBe(200);
  const late = await staff.patch(path, { name: 'Second' }, { 'if-match': '"1"' });
  expect([late.status, late.body.code]).toEqual([409, 'edit_conflict']);
  expect((await staff.get('/admin/class-types')).body.classTypes[0].name).toBe('First');
});

test('two class types cannot share a name, whatever its case or fadas', async () => {
  const { staff, addClassType } = await openCentre();
  const [dance, spin] = [await addClassType('Céilí'), await addClassType('Spin')];
  const taken = { name: 'There is already a class type named Céilí' };
  const added = await staff.post('/admin/class-types', {
    name: ' ceili',
    category: 'other',
    description: '',
  });
  expect(added.body.fields).toEqual(taken);
  expect(
    (await staff.patch(`/admin/class-types/${spin.id}`, { name: 'CÉILÍ' })).body.fields,
  ).toEqual(taken);
  expect((await staff.patch(`/admin/class-types/${dance.id}`, { name: 'CÉILÍ' })).status).toBe(200);
});
