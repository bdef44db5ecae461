import { getNotices, markNoticesRead, NOTICES_KEPT_DAYS, NOTICES_LISTED } from '@fitness/contract';
import { DAY, HOUR, toInstant } from '@fitness/time';
import { recordChange } from '../../db/changes';
import type { Job } from '../../server/context';
import type { Module } from '../../server/module';

const oldestKept = (now: number): string => toInstant(now - NOTICES_KEPT_DAYS * DAY);

export const purgeNotices: Job = {
  name: 'delete old notices',
  everyMs: HOUR,
  run: ({ writer }) =>
    writer.run(async (trx, now) => {
      await trx.deleteFrom('notices').where('createdAt', '<', oldestKept(now)).execute();
    }),
};

export const notices: Module = {
  routes(routes, { writer }) {
    routes.add(getNotices, async ({ db, now, caller }) => {
      const rows = await db
        .selectFrom('notices')
        .selectAll()
        .where('userId', '=', caller.id)
        .where('createdAt', '>=', oldestKept(now))
        .orderBy('createdAt', 'desc')
        .orderBy('id', 'desc')
        .limit(NOTICES_LISTED)
        .execute();
      return {
        notices: rows.map(({ userId, read, outdated, ...row }) => ({
          ...row,
          read: read === 1,
          outdated: outdated === 1,
        })),
      };
    });

    routes.add(markNoticesRead, ({ caller, body }) =>
      writer.run(async (trx, now) => {
        await trx
          .updateTable('notices')
          .set({ read: 1 })
          .where('userId', '=', caller.id)
          .where('id', 'in', body.ids)
          .execute();
        await recordChange(trx, { notices: [caller.id] }, now);
      }),
    );
  },
  jobs: [purgeNotices],
};
