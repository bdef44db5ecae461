import { findMembers, getMember } from '@fitness/contract';
import { found } from '../../lib/records';
import type { Module } from '../../server/context';
import { membersById, searchMembers } from './search';

export const members: Module = {
  routes(routes) {
    routes.add(findMembers, ({ db, now, query }) => searchMembers(db, query.q, now));

    routes.add(getMember, async ({ db, now, params }) => ({
      member: found((await membersById(db, [params.id], now))[0], 'There is no such member'),
    }));
  },
};
