import { MINUTE } from '@fitness/time';
import { expect, test } from 'vitest';
import { errorOf } from '../../../test/bookings';
import { openCentre } from '../../../test/centre';
import { PERSON, SERVICES_ID } from '../../../test/fake-apple';
import { NONCE, openWithApple, tablesMentioning } from '../../../test/signing-in';
import { sha256 } from '../../lib/secrets';

const begin = ({ visitor }, body) =>
  visitor.post('/auth/apple/web', { nonceHash: sha256(NONCE), app: 'browser', ...body });

const finish = ({ visitor }, code, nonce = NONCE) =>
  visitor.post('/auth/apple/web/finish', { code, nonce });

/** Posts as Apple's page does, and says where the browser is sent. */
async function callBack({ visitor }, form) {
  const { status, headers, body } = await visitor.post(
    '/auth/apple/web/callback',
    String(new URLSearchParams(form)),
    { 'content-type': 'application/x-www-form-urlencoded' },
  );
  const isPhone = form.state?.startsWith('phone_');
  expect(status).toBe(isPhone ? 200 : 303);
  // A phone gets a page, which goes to the same link by itself and by its button.
  const link = isPhone
    ? /content="0; url=([^"]+)".*<a href="\1">/s.exec(body)[1].replaceAll('&amp;', '&')
    : headers.location;
  const [to, query] = link.split('?');
  return { to, ...Object.fromEntries(new URLSearchParams(query)) };
}

const agreed = async (centre, body) => centre.apple.agree((await begin(centre, body)).body.url);

test('each step can reach a different process, and it ends in the same account as an iPhone', async () => {
  const centre = await openWithApple();
  const other = await openCentre({
    url: centre.url,
    env: centre.env,
    integrations: centre.integrations,
  });
  const { url, returnUrl } = (await begin(centre, { from: '/class/abc' })).body;
  expect(new URL(url).searchParams.get('redirect_uri')).toBe(
    'https://sport.example.ie/api/auth/apple/web/callback',
  );

  const { code, ...landing } = await callBack(other, await centre.apple.agree(url));
  expect(returnUrl).toBe('https://sport.example.ie/sign-in');
  expect(landing).toEqual({ to: returnUrl, from: '/class/abc' });

  const { user, token } = (await finish(centre, code)).body;
  expect(user).toMatchObject({ name: 'Siobhán O’Neill', email: PERSON.email });
  expect((await other.as(token).get('/me')).status).toBe(200);
  expect((await centre.signIn()).body.user).toEqual(user);
  expect([...centre.apple.grants.values()]).toEqual([SERVICES_ID]);
});

test('the code works once, and only for the app that began', async () => {
  const centre = await openWithApple();
  const { code } = await callBack(centre, await agreed(centre));

  expect(errorOf(await finish(centre, code, 'another app’s nonce'))).toBe('401 unauthorized');
  const tries = await Promise.all([finish(centre, code), finish(centre, code)]);
  expect(tries.map(({ status }) => status).sort()).toEqual([200, 401]);
});

test('the state works once, and neither it nor the code can stand in for the other', async () => {
  const centre = await openWithApple();
  const form = await agreed(centre);
  const posts = await Promise.all([callBack(centre, form), callBack(centre, form)]);
  expect(posts.map(({ error }) => error).sort()).toEqual(['expired', undefined]);

  const { code } = posts.find(({ error }) => !error);
  expect((await callBack(centre, { ...form, state: code })).error).toBe('expired');
  expect(errorOf(await finish(centre, (await agreed(centre)).state))).toBe('401 unauthorized');
});

test('the state lasts 30 minutes and the code 2, and a late phone is still sent home', async () => {
  const centre = await openWithApple({ APP_SCHEME: 'ucsport' });
  const slow = await agreed(centre, { app: 'phone' });
  const { code } = await callBack(centre, await agreed(centre));

  centre.clock.now += 2 * MINUTE;
  expect(errorOf(await finish(centre, code))).toBe('401 unauthorized');
  centre.clock.now += 28 * MINUTE;
  expect(await callBack(centre, slow)).toEqual({ to: 'ucsport://sign-in', error: 'expired' });
});

test.each([
  ['user_cancelled_authorize', 'cancelled'],
  ['invalid_request', 'refused'],
])('Apple’s %s reaches the app as %s', async (posted, error) => {
  const centre = await openWithApple();
  const { state } = await agreed(centre, { app: 'phone' });
  expect(await callBack(centre, { state, error: posted })).toEqual({
    to: 'sportscentre://sign-in',
    error,
  });
});

test('a token that was issued for another sign-in fails in the verifier', async () => {
  const centre = await openWithApple();
  const { id_token } = await agreed(centre, { nonceHash: sha256('another') });
  const { code } = await callBack(centre, { ...(await agreed(centre)), id_token });
  expect((await finish(centre, code)).body.message).toContain('could not be verified');
});

test.each(['{', '{"name":{"firstName":"\\u0000"}}'])('the name %s is left out', async (user) => {
  const centre = await openWithApple();
  const { code } = await callBack(centre, { ...(await agreed(centre)), user });
  expect((await finish(centre, code)).body.user.name).toBeNull();
});

test('it leads back only to the app’s own screens', async () => {
  const centre = await openWithApple();
  for (const from of ['https://example.com', '//example.com', '/\\example.com', '/a\n']) {
    expect(Object.keys((await begin(centre, { from })).body.fields)).toEqual(['from']);
  }
  expect(errorOf(await begin(centre, { app: 'https://example.com' }))).toBe('400 invalid');
  expect(await callBack(centre, { state: 'https://example.com' })).toEqual({
    to: 'https://sport.example.ie/sign-in',
    error: 'expired',
  });
});

test('a sign-in that is abandoned leaves nothing readable', async () => {
  const centre = await openWithApple();
  const form = await agreed(centre);
  const { code } = await callBack(centre, form);
  expect(await tablesMentioning(centre.db, [sha256(code)])).toEqual(['webSignIns']);
  expect(await tablesMentioning(centre.db, [code, 'Siobhán', ...Object.values(form)])).toEqual([]);
});

test('with no Services ID it is off, and says so', async () => {
  const centre = await openWithApple({ APPLE_SERVICES_ID: '' });
  expect(errorOf(await begin(centre))).toBe('503 unavailable');
  expect((await centre.visitor.get('/config')).body.signIn).toEqual({ native: true, web: false });
  expect(centre.featuresOff.join()).toContain('set APPLE_SERVICES_ID');
});
