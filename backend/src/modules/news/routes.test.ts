import { HOUR, toInstant } from '@fitness/time';
import { expect, test } from 'vitest';
import { MONDAY, openCentre } from '../../../test/centre';

const inHours = (hours) => toInstant(MONDAY + hours * HOUR);

async function openNewsDesk() {
  const centre = await openCentre();
  const publish = async (details) => {
    const item = { kind: 'news', title: 'Pool reopens', body: 'From Monday.\nBring a hat.' };
    return (await centre.staff.post('/admin/news', { ...item, ...details })).body.newsItem;
  };
  const titles = async () => (await centre.visitor.get('/news')).body.news.map((n) => n.title);
  return { ...centre, publish, titles };
}

test('news and events show at once, newest first, and each pushes to its own topic', async () => {
  const { publish, titles, queued } = await openNewsDesk();
  const item = await publish();
  const event = await publish({ kind: 'event', title: 'Gala', eventDate: '2027-02-01' });

  expect(await titles()).toEqual(['Gala', 'Pool reopens']);
  expect(await queued()).toMatchObject([
    {
      topic: 'news',
      userId: null,
      title: 'Pool reopens',
      body: 'From Monday. Bring a hat.',
      path: `/news/${item.id}`,
      sendAt: inHours(0),
    },
    { topic: 'events', path: `/news/${event.id}` },
  ]);
});

test('an item is hidden from all but staff until its time', async () => {
  const { publish, titles, visitor, staff, clock } = await openNewsDesk();
  const { id } = await publish({ publishedAt: inHours(2) });
  expect(await titles()).toEqual([]);
  expect((await visitor.get(`/news/${id}`)).status).toBe(404);
  expect((await staff.get('/admin/news')).body.news).toHaveLength(1);

  clock.now += 2 * HOUR;
  expect(await titles()).toEqual(['Pool reopens']);
  expect((await visitor.get(`/news/${id}`)).body.newsItem.id).toBe(id);
});

test('a held push follows an edit', async () => {
  const { publish, staff, queued } = await openNewsDesk();
  const { id } = await publish({ publishedAt: inHours(2) });
  await staff.patch(`/admin/news/${id}`, {
    kind: 'event',
    title: 'Gala',
    publishedAt: inHours(90),
  });
  expect(await queued()).toMatchObject([
    { topic: 'events', title: 'Gala', sendAt: inHours(90), expiresAt: inHours(138) },
  ]);
});

test('an edit in mid-broadcast corrects the rest, which carries on from where it was', async () => {
  const { publish, staff, queued, db } = await openNewsDesk();
  const { id } = await publish();
  await db.updateTable('outbox').set({ addressedTo: 'device-250' }).execute();
  await staff.patch(`/admin/news/${id}`, { title: 'Corrected' });
  expect(await queued()).toMatchObject([{ title: 'Corrected', addressedTo: 'device-250' }]);
});

test('an edit never repeats a push that has gone', async () => {
  const { publish, staff, queued, db } = await openNewsDesk();
  const { id } = await publish();
  await db.deleteFrom('outbox').execute();
  await staff.patch(`/admin/news/${id}`, { publishedAt: inHours(5) });
  await staff.patch(`/admin/news/${id}`, { title: 'Corrected' });
  expect(await queued()).toEqual([]);
});

test('withdrawing hides the item and drops its push, and no other', async () => {
  const { publish, staff, visitor, titles, queued } = await openNewsDesk();
  const { id } = await publish();
  await publish({ title: 'Stays' });
  await publish({ title: 'Draft', active: false });
  await staff.patch(`/admin/news/${id}`, { active: false });

  expect(await titles()).toEqual(['Stays']);
  expect(await queued()).toMatchObject([{ title: 'Stays' }]);
  expect((await visitor.get(`/news/${id}`)).body).toEqual({
    code: 'not_found',
    message: 'This news item is no longer available',
  });
});

test('the list stops at 30, and an older item still opens by its link', async () => {
  const { publish, titles, visitor } = await openNewsDesk();
  const oldest = await publish({ title: 'Oldest', publishedAt: inHours(-1) });
  for (let count = 0; count < 30; count += 1) await publish();
  expect(await titles()).toEqual(Array(30).fill('Pool reopens'));
  expect((await visitor.get(`/news/${oldest.id}`)).body.newsItem.title).toBe('Oldest');
});

test('an item is pushed once, when it first goes live', async () => {
  const { staff, clock, context, queued } = await openCentre();
  const { body } = await staff.post('/admin/news', {
    kind: 'news',
    title: 'Draft',
    body: '',
    active: false,
  });
  const edit = (change) => staff.patch(`/admin/news/${body.newsItem.id}`, change);
  await edit({ active: true, publishedAt: '2027-01-12T10:00:00Z' });
  await edit({ active: false });
  expect(await queued()).toEqual([]);
  await edit({ active: true });
  expect(await queued()).toMatchObject([{ sendAt: '2027-01-12T10:00:00.000Z' }]);

  clock.now = Date.parse('2027-01-12T10:00:00Z');
  await context.writer.run((trx) => trx.deleteFrom('outbox').execute());
  for (const change of [
    { active: false },
    { active: true },
    { publishedAt: '2027-01-13T10:00:00Z' },
  ])
    await edit(change);
  expect(await queued()).toEqual([]);
});
