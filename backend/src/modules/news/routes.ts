import {
  addNewsItem,
  editNewsItem,
  getNews,
  getNewsItem,
  listNews,
  MAX_NEWS_ITEMS,
  type NewsItem,
} from '@fitness/contract';
import { summaryOf } from '@fitness/text';
import { DAY, toInstant } from '@fitness/time';
import type { Reader } from '../../db/tables';
import { found, withActive } from '../../lib/records';
import type { Module } from '../../server/module';
import { addVersioned, editVersioned, versionedLog } from '../../server/versioned';
import { type Announcement, announce } from '../push/announce';

/** After this long, an undelivered push is no longer news. */
const PUSH_TTL = 2 * DAY;

function announcement(item: NewsItem, now: number): Announcement {
  const due = Math.max(Date.parse(item.publishedAt), now);
  return {
    topic: item.kind === 'event' ? 'events' : 'news',
    title: item.title,
    body: summaryOf(item.body),
    path: `/news/${item.id}`,
    sendAt: toInstant(due),
    expiresAt: toInstant(due + PUSH_TTL),
  };
}

export const news: Module = {
  routes(routes) {
    const newestFirst = (db: Reader) =>
      db.selectFrom('news').selectAll().orderBy('publishedAt', 'desc').orderBy('id', 'desc');
    const published = (db: Reader, now: number): ReturnType<typeof newestFirst> =>
      newestFirst(db).where('active', '=', 1).where('publishedAt', '<=', toInstant(now));

    routes.cached(getNews, async ({ db, now }) => ({
      news: (await published(db, now).limit(MAX_NEWS_ITEMS.public).execute()).map(withActive),
    }));

    routes.add(getNewsItem, async ({ db, now, params }) => {
      const row = await published(db, now).where('id', '=', params.id).executeTakeFirst();
      return { newsItem: withActive(found(row, 'This news item is no longer available')) };
    });

    routes.add(listNews, async ({ db }) => ({
      news: (await newestFirst(db).limit(MAX_NEWS_ITEMS.staff).execute()).map(withActive),
    }));

    routes.staffWrite(addNewsItem, async (write) => {
      const { trx, now, body } = write;
      const publishedAt = body.publishedAt ?? toInstant(now);
      const newsItem = withActive(await addVersioned(write, 'news', { ...body, publishedAt }));
      await announce(trx, 'news', newsItem, announcement(newsItem, now), now);
      return { response: { newsItem }, log: versionedLog('a news item', '/news', newsItem) };
    });

    routes.staffWrite(editNewsItem, async (write) => {
      const { trx, now, params, body } = write;
      const [before, after] = await editVersioned(write, 'news', params.id, () => body);
      const newsItem = withActive(after);
      await announce(trx, 'news', newsItem, announcement(newsItem, now), now);
      return {
        response: { newsItem },
        log: versionedLog('a news item', '/news', newsItem, withActive(before)),
      };
    });
  },
};
