import {
  addNewsItem,
  editNewsItem,
  getNews,
  getNewsItem,
  listNews,
  NEWS_LISTED,
  type NewsItem,
} from '@fitness/contract';
import { DAY, summaryOf, toInstant } from '@fitness/rules';
import { flag, type Reader } from '../../db/tables';
import { newId } from '../../lib/ids';
import { found, withActive } from '../../lib/records';
import type { Module } from '../../server/context';
import { type Announcement, amendAnnouncement, announce } from '../push/announce';

/** After this long, an undelivered push is no longer news. */
const PUSH_LIFE = 2 * DAY;

function announcement(item: NewsItem, now: number): Announcement {
  const due = Math.max(Date.parse(item.publishedAt), now);
  return {
    topic: item.kind === 'event' ? 'events' : 'news',
    title: item.title,
    body: summaryOf(item.body),
    path: `/news/${item.id}`,
    sendAt: toInstant(due),
    expiresAt: toInstant(due + PUSH_LIFE),
  };
}

export const news: Module = {
  routes(routes) {
    const newestFirst = (db: Reader) =>
      db.selectFrom('news').selectAll().orderBy('publishedAt', 'desc').orderBy('id', 'desc');
    const published = (db: Reader, now: number): ReturnType<typeof newestFirst> =>
      newestFirst(db).where('active', '=', 1).where('publishedAt', '<=', toInstant(now));

    routes.cached(getNews, async ({ db, now }) => ({
      news: (await published(db, now).limit(NEWS_LISTED.public).execute()).map(withActive),
    }));

    routes.add(getNewsItem, async ({ db, now, params }) => {
      const row = await published(db, now).where('id', '=', params.id).executeTakeFirst();
      return { newsItem: withActive(found(row, 'This news item is no longer available')) };
    });

    routes.add(listNews, async ({ db }) => ({
      news: (await newestFirst(db).limit(NEWS_LISTED.staff).execute()).map(withActive),
    }));

    routes.staffWrite(addNewsItem, async ({ trx, now, body }) => {
      const publishedAt = body.publishedAt ?? toInstant(now);
      const row = await trx
        .insertInto('news')
        .values({ id: newId(), ...body, publishedAt, active: flag(body.active) })
        .returningAll()
        .executeTakeFirstOrThrow();
      const newsItem = withActive(row);
      await announce(trx, newsItem, announcement(newsItem, now), now);
      return { newsItem };
    });

    routes.staffWrite(editNewsItem, async ({ trx, now, params, body, editable }) => {
      const { id, version } = editable(
        await trx.selectFrom('news').selectAll().where('id', '=', params.id).executeTakeFirst(),
      );
      const row = await trx
        .updateTable('news')
        .set({ ...body, active: flag(body.active), version: version + 1 })
        .where('id', '=', id)
        .returningAll()
        .executeTakeFirstOrThrow();
      const newsItem = withActive(row);
      await amendAnnouncement(trx, newsItem, announcement(newsItem, now), now);
      return { newsItem };
    });
  },
};
