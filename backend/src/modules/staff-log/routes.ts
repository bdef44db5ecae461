import { listStaffWrites, STAFF_LOG_PAGE_SIZE } from '@fitness/contract';
import type { Module } from '../../server/module';

export const staffLog: Module = {
  routes(routes) {
    routes.add(listStaffWrites, async ({ db, query: { before } }) => {
      const rows = await db
        .selectFrom('staffWrites')
        .leftJoin('users', 'users.id', 'staffWrites.userId')
        .selectAll('staffWrites')
        .select('users.name')
        .$if(before !== undefined, (query) => query.where('staffWrites.id', '<', before as string))
        .orderBy('staffWrites.id', 'desc')
        .limit(STAFF_LOG_PAGE_SIZE + 1)
        .execute();
      const writes = rows
        .slice(0, STAFF_LOG_PAGE_SIZE)
        .map(({ userId, name, changes, ...row }) => ({
          ...row,
          member: userId ? { id: userId, name } : null,
          changes: JSON.parse(changes),
        }));
      return { writes, next: (rows.length > writes.length && writes.at(-1)?.id) || null };
    });
  },
};
