import {
  type ClassSession,
  classCalendarPath,
  createCalendarFeed,
  deleteCalendarFeed,
  getCalendarFeed,
} from '@fitness/contract';
import { DAY, toInstant } from '@fitness/time';
import type { Reader } from '../../db/tables';
import { excludedColumns, found } from '../../lib/records';
import { newSecret, sha256 } from '../../lib/secrets';
import type { Module } from '../../server/module';
import { sessionById, toSession } from '../classes/queries';
import { calendarOf } from './icalendar';

const FEED_PREFIX = 'fbc_';
const FEED_HISTORY = 90 * DAY;
const HEADERS = { 'content-type': 'text/calendar; charset=utf-8', 'cache-control': 'no-store' };

/** The classes in which the feed's member has or had a space. */
async function sessionsInFeed(db: Reader, token: string, now: number): Promise<ClassSession[]> {
  const feed = await db
    .selectFrom('calendarFeeds')
    .select('userId')
    .where('tokenHash', '=', sha256(token))
    .executeTakeFirst();
  const rows = await db
    .selectFrom('bookings')
    .innerJoin('classSessions', 'classSessions.id', 'sessionId')
    .selectAll('classSessions')
    .where('userId', '=', found(feed, 'This calendar address is no longer in use').userId)
    .where('bookings.startsAt', '>', toInstant(now - FEED_HISTORY))
    .where('bookings.status', 'not in', ['waitlisted', 'cancelled'])
    .orderBy('bookings.startsAt')
    .execute();
  return rows.map(toSession);
}

export const calendar: Module = {
  routes(routes, { read, writer, publicUrl }) {
    routes.add(getCalendarFeed, async ({ db, caller }) => {
      const feed = await db
        .selectFrom('calendarFeeds')
        .select('createdAt')
        .where('userId', '=', caller.id)
        .executeTakeFirst();
      return { createdAt: feed?.createdAt ?? null };
    });

    routes.add(createCalendarFeed, ({ caller }) =>
      writer.run(async (trx, now) => {
        const token = newSecret(FEED_PREFIX);
        const createdAt = toInstant(now);
        await trx
          .insertInto('calendarFeeds')
          .values({ userId: caller.id, tokenHash: sha256(token), createdAt })
          .onConflict((conflict) =>
            conflict.column('userId').doUpdateSet(excludedColumns('tokenHash', 'createdAt')),
          )
          .execute();
        return { url: `${publicUrl()}/api/calendar/${token}.ics`, createdAt };
      }),
    );

    routes.add(deleteCalendarFeed, ({ caller }) =>
      writer.run(async (trx) => {
        await trx.deleteFrom('calendarFeeds').where('userId', '=', caller.id).execute();
      }),
    );

    routes.api.get<{ Params: { token: string } }>(
      '/calendar/:token.ics',
      { schema: { hide: true } },
      ({ params }, reply) =>
        read(async (db, now) => {
          const sessions = await sessionsInFeed(db, params.token, now);
          const text = await calendarOf(db, sessions, { publicUrl: publicUrl(), now, feed: true });
          return reply.headers(HEADERS).send(text);
        }),
    );

    routes.api.get<{ Params: { id: string } }>(
      classCalendarPath(':id(^[\\w-]+$)'),
      { schema: { hide: true } },
      ({ params }, reply) =>
        read(async (db, now) => {
          const session = await sessionById(db, params.id);
          const text = await calendarOf(db, [session], { publicUrl: publicUrl(), now });
          return reply.headers(HEADERS).send(text);
        }),
    );
  },
};
