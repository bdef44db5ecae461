import { MINUTE } from '@fitness/time';
import { generateKeyPair } from 'jose';
import { expect, test } from 'vitest';
import { deviceToken } from '../../../test/device-tokens';
import { PERSON } from '../../../test/fake-apple';
import { openWithApple } from '../../../test/signing-in';

async function openSignedIn() {
  const centre = await openWithApple();
  const { apple, clock, visitor, db } = centre;
  const signedIn = await centre.signIn({ authorizationCode: apple.authorizationCode() });
  const phone = centre.as(signedIn.body.token);
  await phone.put('/me/device-token', { token: deviceToken('phone'), topics: ['news'] });
  clock.now += MINUTE;
  return {
    ...centre,
    phone,
    user: signedIn.body.user,
    notification(type, claims, header) {
      const events = JSON.stringify({ type, sub: PERSON.sub, event_time: clock.now });
      const iat = clock.now / 1000;
      return apple.identityToken({ sub: undefined, iat, events, ...claims }, header);
    },
    post: async (payload) =>
      (await visitor.post('/auth/apple/notifications', { payload: await payload })).status,
    count: async (table) => (await db.selectFrom(table).selectAll().execute()).length,
  };
}

test('a revoked sign-in ends the member’s tokens and pushes, and keeps their account', async () => {
  const { phone, user, member, notification, post, count, signIn, as, clock } =
    await openSignedIn();
  const other = await member();
  const revoked = await notification('consent-revoked');
  expect(await post(revoked)).toBe(204);
  expect([(await phone.get('/me')).status, (await other.get('/me')).status]).toEqual([401, 200]);
  expect([await count('devices'), await count('appleGrants')]).toEqual([0, 0]);

  clock.now += MINUTE;
  const again = (await signIn()).body;
  expect(again.user.id).toBe(user.id);
  expect(await post(revoked)).toBe(204);
  expect((await as(again.token).get('/me')).status).toBe(200);
});

test('a deleted Apple account is unlinked from the centre’s record', async () => {
  const { phone, user, notification, post, db } = await openSignedIn();
  await post(notification('account-delete'));
  expect((await phone.get('/me')).status).toBe(401);
  expect(
    await db.selectFrom('users').select('appleSub').where('id', '=', user.id).execute(),
  ).toEqual([{ appleSub: null }]);
});

test('anything else signs nobody out', async () => {
  const { phone, apple, notification, post } = await openSignedIn();
  const { privateKey: key } = await generateKeyPair('RS256');
  const stranger = JSON.stringify({ type: 'consent-revoked', sub: 'unknown' });
  expect([
    await post(notification('email-disabled')),
    await post(notification('consent-revoked', { events: stranger })),
    await post(notification('consent-revoked', {}, { key })),
    await post(notification('consent-revoked', { aud: 'com.example.other' })),
    await post(notification('consent-revoked', { events: '{' })),
    await post(apple.identityToken()),
  ]).toEqual([204, 204, 401, 401, 401, 401]);
  expect((await phone.get('/me')).status).toBe(200);
});
