import {
  deleteAccount,
  getAccount,
  HttpError,
  receiveAppleNotification,
  signInWithApple,
  signOut,
} from '@fitness/contract';
import type { Module } from '../../server/module';
import { currentMembershipsOf } from '../memberships/queries';
import { revokeGrants } from './apple-grants';
import { handleAppleNotification } from './apple-notifications';
import { deleteMember } from './delete-account';
import { purgeExpiredSignIns, signIn } from './sign-in';
import { webSignInRoutes } from './web-sign-in';

export const accounts: Module = {
  routes(routes, context) {
    const { writer } = context;

    routes.add(signInWithApple, ({ body }) => signIn(context, body));

    webSignInRoutes(routes, context);

    routes.add(receiveAppleNotification, ({ body }) =>
      handleAppleNotification(context, body.payload),
    );

    routes.add(signOut, ({ caller: { id, tokenHash } }) =>
      writer.run(async (trx) => {
        await trx.deleteFrom('signIns').where('tokenHash', '=', tokenHash).execute();
        await trx
          .updateTable('devices')
          .set({ userId: null, tokenHash: null })
          .where('userId', '=', id)
          .where('tokenHash', '=', tokenHash)
          .execute();
      }),
    );

    routes.add(getAccount, async ({ db, now, caller }) => {
      const user = await db
        .selectFrom('users')
        .selectAll()
        .where('id', '=', caller.id)
        .executeTakeFirst();
      if (!user) throw new HttpError('unauthorized');
      return { user, ...(await currentMembershipsOf(db, user.id, now)) };
    });

    routes.add(deleteAccount, ({ caller }) =>
      writer.run((trx, at) => deleteMember(trx, caller.id, at)),
    );
  },
  jobs: [revokeGrants, purgeExpiredSignIns],
};
