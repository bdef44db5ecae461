import { createServer } from 'node:http';
import {
  cancelBooking,
  getAccount,
  getClass,
  getHealth,
  signInWithApple,
  signOut,
} from '@fitness/contract';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createHttpClient } from './http-client';

async function serving(respond, options = {}) {
  const requests = [];
  const server = createServer((request, response) => {
    requests.push(request);
    respond(response);
  });
  await new Promise((listening) => server.listen(0, '127.0.0.1', listening));
  onTestFinished(() => {
    server.close().closeAllConnections();
  });
  const onTokenRejected = vi.fn();
  const baseUrl = `http://127.0.0.1:${server.address().port}/api`;
  return {
    requests,
    onTokenRejected,
    call: createHttpClient({ baseUrl, token: () => 'secret', onTokenRejected, ...options }),
  };
}

const answering = (status, body) => (response) =>
  response.writeHead(status).end(JSON.stringify(body));

test('a call carries the token and key, and its id stays inside the path', async () => {
  const { call, requests } = await serving(answering(404, { code: 'not_found', message: 'Gone' }));
  const sent = call(cancelBooking, {
    params: { id: '../me?x' },
    query: { expect: 'waitlisted' },
    idempotencyKey: 'k',
  });
  await expect(sent).rejects.toMatchObject({ code: 'not_found', message: 'Gone' });
  expect(requests[0].url).toBe('/api/bookings/..%2Fme%3Fx?expect=waitlisted');
  expect(requests[0].headers).toMatchObject({
    authorization: 'Bearer secret',
    'idempotency-key': 'k',
  });
});

test('a 401 rejects the token that was sent, unless the route never asked for one', async () => {
  const { call, onTokenRejected } = await serving(
    answering(401, { code: 'unauthorized', message: 'No' }),
  );
  await call(signInWithApple, { body: { identityToken: 't', nonce: 'n' } }).catch(() => {});
  expect(onTokenRejected).not.toHaveBeenCalled();
  await call(getAccount).catch(() => {});
  expect(onTokenRejected).toHaveBeenCalledExactlyOnceWith('secret');
});

test.each([
  ['a 500', answering(500, { code: 'internal', message: 'Oops' }), 'server'],
  ['a proxy’s error page', (response) => response.writeHead(404).end('<html>'), 'server'],
  ['a Wi-Fi sign-in page', (response) => response.end('<html>'), 'unreachable'],
  ['a dropped connection', (response) => response.destroy(), 'unreachable'],
])('%s is a NoResponseError, for a GET and for a write', async (_name, respond, reason) => {
  const { call } = await serving(respond);
  await expect(call(getClass, { params: { id: 'a' } })).rejects.toMatchObject({ reason });
  await expect(call(signOut)).rejects.toMatchObject({ reason });
});

test('silence is a timeout', async () => {
  const { call } = await serving(() => {}, { timeoutMs: 20 });
  await expect(call(getHealth)).rejects.toMatchObject({ reason: 'timeout' });
});
