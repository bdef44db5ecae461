// What the APNs and FCM fakes share: a loopback listener that can be stopped, and scripted responses.
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';

/** Writes a file that goes with the test, and returns its path. */
export function scratchFile(content) {
  const folder = mkdtempSync(join(tmpdir(), 'fitness-push-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  writeFileSync(join(folder, 'file'), content);
  return join(folder, 'file');
}

export async function fakePushService(server) {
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
    /**
     * Replace it to script the responses: return `{ status, reason }` to refuse a push, or nothing to
     * accept it. The response waits for a promise.
     */
    respond: (_push) => undefined,
    async receive(push) {
      service.attempts.push(push);
      const failure = await service.respond(push);
      if (!failure) service.accepted.push(push);
      return failure;
    },
    /** Drops every connection, and refuses new ones until `start`. */
    async stop() {
      const closed = new Promise((resolve) => server.close(resolve));
      for (const socket of sockets) socket.destroy();
      await closed;
    },
    start: () => listen(port),
  };
  onTestFinished(service.stop);
  return service;
}
