import { expect, test } from 'vitest';
import { openCentre } from '../../../test/centre';
import { sampleCentre } from '../../demo';
import { registerDevices } from './devices';
import { pushJobs } from './jobs';

const FCM_TOKEN = `fid:APA91b${'x_-'.repeat(45)}`;

const devices = (db) =>
  db
    .selectFrom('devices')
    .select(['token', 'platform', 'userId', 'news', 'offers'])
    .orderBy('token')
    .execute();

test('a device follows its member in and out, and keeps only its latest topics', async () => {
  const { visitor, member, db } = await openCentre();
  const aoife = await member();
  const device = { token: FCM_TOKEN, platform: 'android' };

  expect((await visitor.put('/me/device-token', { ...device, topics: ['news'] })).status).toBe(204);
  expect(await devices(db)).toEqual([{ ...device, userId: null, news: 1, offers: 0 }]);

  await aoife.put('/me/device-token', { ...device, topics: ['offers'] });
  expect(await devices(db)).toEqual([{ ...device, userId: aoife.id, news: 0, offers: 1 }]);

  await visitor.put('/me/device-token', { ...device, topics: ['offers'] });
  expect(await devices(db)).toEqual([{ ...device, userId: null, news: 0, offers: 1 }]);
});

test('the platform is told from the token when it is left out', async () => {
  const { visitor, db } = await openCentre();
  const tokens = ['ab'.repeat(32), FCM_TOKEN];
  await Promise.all(tokens.map((token) => visitor.put('/me/device-token', { token, topics: [] })));
  expect((await devices(db)).map(({ platform }) => platform)).toEqual(['ios', 'android']);
});

test('a registration that a sign-out overtook links nothing', async () => {
  const { member, context, db } = await openCentre();
  const { id } = await member();
  const late = { token: FCM_TOKEN, topics: [], member: { id, tokenHash: 'signed out' } };
  await expect(context.writer.submit(registerDevices, late)).rejects.toMatchObject({
    code: 'unauthorized',
  });
  expect(await devices(db)).toEqual([]);
});

test.each([
  [{ token: '', topics: [] }, 'token'],
  [{ token: '€'.repeat(1000), topics: [] }, 'token'],
  [{ token: 'made-up', topics: [] }, 'token'],
  [{ token: FCM_TOKEN, topics: [], platform: 'ios' }, 'token'],
  [{ token: 'x'.repeat(900), topics: [], platform: 'android' }, 'token'],
  [{ token: 'local-1', topics: [], platform: 'local' }, 'token'],
  [{ token: '{}', topics: [] }, 'token'],
  [{ token: 'a', topics: ['sport'] }, 'topics.0'],
  [{ token: 'a', topics: [], platform: 'pager' }, 'platform'],
])('a bad registration names its field (%#)', async (body, field) => {
  const { visitor } = await openCentre();
  const response = await visitor.put('/me/device-token', body);
  expect([response.status, Object.keys(response.body.fields)]).toEqual([400, [field]]);
});

test('a staff message reaches the followers of its topic, once, through the demo’s stand-in', async () => {
  const { visitor, staff, context, queued } = await openCentre(await sampleCentre());
  await visitor.put('/me/device-token', { token: 'on', platform: 'local', topics: ['news'] });
  await visitor.put('/me/device-token', { token: 'off', platform: 'local', topics: ['offers'] });
  expect((await staff.get('/admin/pushes/reach?topic=news')).body.devices).toBe(1);

  const message = { topic: 'news', title: 'Pool closed', body: 'Until noon.' };
  const send = () => staff.post('/admin/pushes', message, { 'idempotency-key': 'one' });
  expect([(await send()).body, (await send()).body]).toMatchObject([
    { devices: 1 },
    { devices: 1 },
  ]);
  for (const job of pushJobs) await job.run(context);

  const collect = async (token) => (await visitor.post('/demo/pushes', { token })).body.messages;
  expect(await collect('on')).toEqual([
    { id: expect.any(String), title: 'Pool closed', body: 'Until noon.', path: '/' },
  ]);
  expect([await collect('on'), await collect('off'), await queued()]).toEqual([[], [], []]);
});

test('the reach leaves out devices whose push service is off', async () => {
  const { visitor, staff } = await openCentre();
  await visitor.put('/me/device-token', { token: FCM_TOKEN, topics: ['news'] });
  expect((await staff.get('/admin/pushes/reach?topic=news')).body).toEqual({
    devices: 0,
    pushEnabled: false,
  });
});
