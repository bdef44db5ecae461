import formbody from '@fastify/formbody';
import {
  beginWebSignIn,
  finishWebSignIn,
  HttpError,
  WEB_SIGN_IN_EXPIRED,
  type WebSignInReturn,
} from '@fitness/contract';
import { MINUTE, toInstant } from '@fitness/time';
import { newSecret, sha256 } from '../../lib/secrets';
import type { Context } from '../../server/context';
import type { Routes } from '../../server/routes';
import {
  type AppleForm,
  appleForm,
  decryptIdentity,
  encryptIdentity,
  identityIn,
} from './apple-callback';
import { sendReturnPage } from './return-page';
import { signIn } from './sign-in';

/** Long enough to find another device for Apple's second factor, or to reset a password. */
const STATE_TTL = 30 * MINUTE;
const CODE_TTL = 2 * MINUTE;
const CALLBACK = '/auth/apple/web/callback';

const callbackUrl = ({ publicUrl }: Context): string => `${publicUrl()}/api${CALLBACK}`;

const isFromPhone = (state: string): boolean => state.startsWith('phone_');

/** One of the app's two own addresses. The state names it, so that an expired one still returns to the app. */
function returnUrl({ settings, publicUrl }: Context, state: string): string {
  return isFromPhone(state) ? `${settings.APP_SCHEME}://sign-in` : `${publicUrl()}/sign-in`;
}

/** Uses up the state. If Apple sent an identity, it is stored under a one-time code. */
async function handleCallback(
  context: Context,
  state: string,
  form: AppleForm,
): Promise<WebSignInReturn> {
  const secretHash = sha256(state);
  // Anyone can post here, so a state that was never issued does not reach the writer.
  const begun = await context.read((db) =>
    db
      .selectFrom('webSignIns')
      .selectAll()
      .where('secretHash', '=', secretHash)
      .where('sealed', 'is', null)
      .executeTakeFirst(),
  );
  if (!begun) return { error: 'expired' };

  const from = begun.fromPath ? { from: begun.fromPath } : {};
  const posted = identityIn(form);
  const code = newSecret('');
  const sealed = 'identityToken' in posted && (await encryptIdentity(posted, code));
  return context.writer.runForVisitor(async (trx, now) => {
    const deleted = await trx
      .deleteFrom('webSignIns')
      .where('secretHash', '=', secretHash)
      .where('expiresAt', '>', toInstant(now))
      .executeTakeFirst();
    if (deleted.numDeletedRows === 0n) return { error: 'expired', ...from };
    if (!sealed) return { ...posted, ...from };
    await trx
      .insertInto('webSignIns')
      .values({
        ...begun,
        secretHash: sha256(code),
        sealed,
        expiresAt: toInstant(now + CODE_TTL),
      })
      .execute();
    return { code, ...from };
  });
}

export function webSignInRoutes(routes: Routes, context: Context): void {
  const { writer, integrations } = context;

  routes.add(beginWebSignIn, async ({ body: { nonceHash, app, from } }) => {
    if (!integrations.appleWeb) {
      throw new HttpError('unavailable', 'This centre has not set up sign-in for this device yet');
    }
    const state = newSecret(`${app}_`);
    await writer.runForVisitor((trx, now) =>
      trx
        .insertInto('webSignIns')
        .values({
          secretHash: sha256(state),
          nonceHash,
          fromPath: from,
          expiresAt: toInstant(now + STATE_TTL),
        })
        .execute(),
    );
    const query = new URLSearchParams({
      client_id: integrations.appleWeb.clientId,
      redirect_uri: callbackUrl(context),
      response_type: 'code id_token',
      response_mode: 'form_post',
      scope: 'name email',
      state,
      nonce: nonceHash,
    });
    return {
      // Only %20 is a space to every reader of a query.
      url: `${integrations.appleWeb.url}?${String(query).replaceAll('+', '%20')}`,
      returnUrl: returnUrl(context, state),
    };
  });

  routes.api.register(async (forms) => {
    forms.removeAllContentTypeParsers();
    await forms.register(formbody);
    forms.post(CALLBACK, { schema: { hide: true } }, async (request, reply) => {
      const form = appleForm.parse(request.body);
      const { state = '' } = form;
      const query = new URLSearchParams(await handleCallback(context, state, form));
      const link = `${returnUrl(context, state)}?${query}`;
      return isFromPhone(state) ? sendReturnPage(reply, link) : reply.redirect(link, 303);
    });
  });

  routes.add(finishWebSignIn, async ({ body: { code, nonce } }) => {
    const stored = await writer.runForVisitor((trx, now) =>
      trx
        .deleteFrom('webSignIns')
        .where('secretHash', '=', sha256(code))
        .where('nonceHash', '=', sha256(nonce))
        .where('expiresAt', '>', toInstant(now))
        .returning('sealed')
        .executeTakeFirst(),
    );
    if (!stored?.sealed) {
      throw new HttpError('unauthorized', WEB_SIGN_IN_EXPIRED);
    }
    return signIn(
      context,
      { ...(await decryptIdentity(stored.sealed, code)), nonce },
      callbackUrl(context),
    );
  });
}
