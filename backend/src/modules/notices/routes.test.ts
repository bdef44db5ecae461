import { DAY } from '@fitness/time';
import { expect, test } from 'vitest';
import { noticesOf } from '../../../test/bookings';
import { openCentre } from '../../../test/centre';
import { notifyMembers } from './notify';
import { purgeNotices } from './routes';

async function twoMembers() {
  const centre = await openCentre();
  const members = await centre.members(2);
  const notify = (title) =>
    centre.context.writer.run((trx, now) =>
      notifyMembers(
        trx,
        members.map(({ id }) => ({ userId: id, kind: 'message', title, body: '' })),
        now,
      ),
    );
  const stored = () => centre.db.selectFrom('notices').select(['userId', 'title']).execute();
  return { centre, members, notify, stored };
}

test('a member lists their notices newest first, and marks only their own as read', async () => {
  const { members, notify } = await twoMembers();
  await notify('First');
  await notify('Second');
  const [[mine], [theirs]] = await Promise.all(members.map(noticesOf));

  await members[0].post('/me/notices/read', { ids: [mine.id, theirs.id] });

  expect((await members[0].get('/me/notices')).body.notices).toMatchObject([
    { title: 'Second', read: false, path: '/notices' },
    { title: 'First', read: true },
  ]);
  expect(await noticesOf(members[1])).toMatchObject([{ read: false }, { read: false }]);
});

test('a notice goes after 90 days, or with its account', async () => {
  const { centre, members, notify, stored } = await twoMembers();
  await notify('Old');
  centre.clock.now += 1;
  await notify('Kept');
  await members[0].delete('/me');
  centre.clock.now += 90 * DAY;

  await purgeNotices.run(centre.context);

  expect(await stored()).toEqual([{ userId: members[1].id, title: 'Kept' }]);
});
