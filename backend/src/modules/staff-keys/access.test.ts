import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import * as contract from '@fitness/contract';
import { expect, test } from 'vitest';
import { openCentre } from '../../../test/centre';
import { addStaffKey, revokeStaffKey } from './keys';

/** Opens a centre, noting each admin route as Fastify mounts it, whatever declared it. */
async function openWithAdminRoutes() {
  const routes = [];
  const watch = ({ fastify }) =>
    fastify.addHook('onRoute', ({ method, url }) => {
      if (url.startsWith('/api/admin')) routes.push({ method, path: url.slice('/api'.length) });
    });
  subscribe('fastify.initialization', watch);
  const centre = await openCentre().finally(() => unsubscribe('fastify.initialization', watch));
  return { centre, routes };
}

const named = ({ method, path }) => `${method} ${path}`;

test('the admin routes are exactly the staff endpoints of the contract', async () => {
  const { routes } = await openWithAdminRoutes();
  const declared = Object.values(contract).filter((each) => each.access === 'staff');
  const served = routes.filter(({ method }) => method !== 'HEAD');
  expect(served.map(named)).toContain('POST /admin/classes');
  expect(served.map(named).sort()).toEqual(declared.map(named).sort());
});

test('every admin route refuses a visitor, a member and a revoked key, and few admit an instructor', async () => {
  const { centre, routes } = await openWithAdminRoutes();
  const { writer } = centre.context;
  const leaver = centre.as(await writer.run((trx, now) => addStaffKey(trx, 'leaver', now)));
  expect((await leaver.get('/admin/key')).body).toEqual({ name: 'leaver', role: 'desk' });
  await writer.run((trx, now) => revokeStaffKey(trx, 'leaver', now));
  const member = await centre.member();
  const instructor = centre.as(
    await writer.run((trx, now) => addStaffKey(trx, 'Niamh', now, 'instructor')),
  );
  const openToInstructors = [];

  expect(routes).not.toEqual([]);
  for (const route of routes) {
    const statusFor = async ({ token }) => {
      const response = await centre.app.inject({
        method: route.method,
        url: `/api${route.path.replace(/:\w+/g, 'unknown')}`,
        headers: token ? { authorization: `Bearer ${token}` } : {},
      });
      return response.statusCode;
    };
    expect(
      [await statusFor(centre.visitor), await statusFor(member), await statusFor(leaver)],
      named(route),
    ).toEqual([401, 403, 401]);
    expect([200, 204, 400, 404], named(route)).toContain(await statusFor(centre.staff));
    if (route.method !== 'HEAD' && (await statusFor(instructor)) !== 403)
      openToInstructors.push(named(route));
  }
  expect(openToInstructors.sort()).toEqual([
    'GET /admin/classes/:id/roster',
    'GET /admin/key',
    'PATCH /admin/bookings/:id',
    'POST /admin/classes/:id/attendance',
  ]);
});
