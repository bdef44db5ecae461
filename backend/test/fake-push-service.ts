// What the push services' fakes share: a loopback listener that can be stopped, and scripted responses.
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';

/** Writes a file that goes with the test, and returns its path. */
export function scratchFile(content, { onEnd = onTestFinished } = {}) {
  const folder = mkdtempSync(join(tmpdir(), 'fitness-push-'));
  onEnd(() => rmSync(folder, { recursive: true, force: true }));
  writeFileSync(join(folder, 'file'), content);
  return join(folder, 'file');
}

/** It lives as long as the test. Outside Vitest, `onEnd` is given the function that ends it. */
export async function fakePushService(server, { onEnd = onTestFinished } = {}) {
  const sockets = new Set();
  server.on('connection', (socket) => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
  });
  const listen = (port) => once(server.listen(port, '127.0.0.1'), 'listening');
  await listen(0);
  const { port } = server.address();

  const service = {
    port,
    sockets,
    /** Every well-formed push, as `{ token, id, title, body, path, … }`, in order of arrival. */
    attempts: [],
    /** Those of them that were answered 200. */
    accepted: [],
    /** What each of those carries to the device, untouched. */
    payloads: [],
    /**
     * Replace it to script the responses: return `{ status, reason }` to refuse a push, or nothing to
     * accept it. The response waits for a promise.
     */
    respond: (_push) => undefined,
    async receive(push, payload) {
      service.attempts.push(push);
      const failure = await service.respond(push);
      if (failure) return failure;
      service.accepted.push(push);
      service.payloads.push(payload);
    },
    /** Drops every connection, and refuses new ones until `start`. */
    async stop() {
      const closed = new Promise((resolve) => server.close(resolve));
      for (const socket of sockets) socket.destroy();
      await closed;
    },
    start: () => listen(port),
  };
  onEnd(service.stop);
  return service;
}
