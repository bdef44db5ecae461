import {
  addMember,
  editMember,
  findMembers,
  getMember,
  type MemberDetails,
} from '@fitness/contract';
import { toInstant } from '@fitness/time';
import type { Reader } from '../../db/tables';
import { newId } from '../../lib/ids';
import { found } from '../../lib/records';
import type { Module } from '../../server/module';
import { saveMember } from './edit';
import { membersById, searchMembers } from './search';

const NO_SUCH_MEMBER = 'There is no such member';

async function detailsOf(db: Reader, id: string, now: number): Promise<{ member: MemberDetails }> {
  return { member: found((await membersById(db, [id], now))[0], NO_SUCH_MEMBER) };
}

export const members: Module = {
  routes(routes) {
    routes.add(findMembers, ({ db, now, query }) => searchMembers(db, query.q, now));

    routes.add(getMember, ({ db, now, params }) => detailsOf(db, params.id, now));

    routes.staffWrite(addMember, async ({ trx, now, body }) => {
      const id = newId();
      const after = await saveMember(trx, { id, createdAt: toInstant(now) }, body, now);
      const log = { action: 'Added a member', userId: id, path: `/members/${id}`, after };
      return { response: await detailsOf(trx, id, now), log };
    });

    routes.staffWrite(editMember, async ({ trx, now, params: { id }, body }) => {
      const row = await trx.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirst();
      const before = found(row, NO_SUCH_MEMBER);
      const after = await saveMember(trx, before, body, now);
      const log = {
        action: 'Corrected a member',
        userId: id,
        path: `/members/${id}`,
        before,
        after,
      };
      return { response: await detailsOf(trx, id, now), log };
    });
  },
};
