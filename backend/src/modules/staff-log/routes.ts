import { listStaffWrites, STAFF_LOG_PAGE_SIZE } from '@fitness/contract';
import type { Module } from '../../server/context';

export const staffLog: Module = {
  routes(routes) {
    routes.add(listStaffWrites, async ({ db, query: { before } }) => {
      const newestFirst = db.selectFrom('staffWrites').selectAll().orderBy('id', 'desc');
      const rows = await (before ? newestFirst.where('id', '<', before) : newestFirst)
        .limit(STAFF_LOG_PAGE_SIZE + 1)
        .execute();
      const writes = rows.slice(0, STAFF_LOG_PAGE_SIZE);
      return { writes, next: (rows.length > writes.length && writes.at(-1)?.id) || null };
    });
  },
};
