import { gunzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { openCentre } from '../../../test/centre';

test('the timetable’s dates are Dublin’s, and inclusive', async () => {
  const centre = await openCentre({ now: '2027-06-01T09:00:00Z' });
  for (const time of ['01T22:59', '01T23:00', '02T22:59', '02T23:00']) {
    await centre.addClass({ startsAt: `2027-06-${time}:00Z` });
  }
  const { body } = await centre.visitor.get('/classes?from=2027-06-02&to=2027-06-02');
  expect(body.sessions.map(({ startsAt }) => startsAt.slice(8, 16))).toEqual([
    '01T23:00',
    '02T22:59',
  ]);
  expect((await centre.visitor.get('/classes?from=2027-06-02&to=2028-06-02')).body.fields).toEqual({
    to: 'At most 92 days at a time',
  });
});

test('the timetable is compressed and tagged, and follows a booking at once', async () => {
  const centre = await openCentre();
  const session = await centre.addClass();
  const plain = await centre.visitor.get('/classes');
  const zipped = await centre.app.inject({
    url: '/api/classes',
    headers: { 'accept-encoding': 'gzip, br' },
  });
  expect(JSON.parse(gunzipSync(zipped.rawPayload))).toEqual(plain.body);

  const unchanged = { 'if-none-match': plain.headers.etag };
  expect((await centre.visitor.get('/classes', unchanged)).status).toBe(304);
  await (await centre.member()).book(session);
  expect((await centre.visitor.get('/classes', unchanged)).body.sessions[0].bookedCount).toBe(1);
});

test('another process’s booking shows within a second, and at once on the class itself', async () => {
  const centre = await openCentre();
  const session = await centre.addClass();
  const other = await openCentre({ url: centre.url });
  await other.visitor.get('/classes');
  await (await centre.member()).book(session);

  expect((await other.visitor.get(`/classes/${session.id}`)).body.session.bookedCount).toBe(1);
  other.clock.now += 1000;
  expect((await other.visitor.get('/classes')).body.sessions[0].bookedCount).toBe(1);
});
