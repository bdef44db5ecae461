import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

type StubResponse = { status?: number; json?: unknown; html?: string; redirect?: string };
type StubRequest = Pick<IncomingMessage, 'method' | 'headers'> & { url: URL; body: string };

/**
 * A stand-in's HTTP server on loopback. Set `fault` to `down` to drop each connection, or to
 * `silent` never to answer.
 */
export async function localService(
  respond: (request: StubRequest) => Promise<StubResponse> | StubResponse | undefined,
) {
  const server = createServer(async (request, response) => {
    if (service.fault === 'down') return request.socket.destroy();
    if (service.fault === 'silent') return;
    const { method, headers } = request;
    const url = new URL(request.url ?? '', service.url);
    const stubbed = await respond({ method, url, headers, body: await text(request) });
    const { status = 200, json, html, redirect } = stubbed ?? { status: 404 };
    if (redirect) return response.writeHead(303, { location: redirect }).end();
    response
      .writeHead(status, { 'content-type': html ? 'text/html; charset=utf-8' : 'application/json' })
      .end(html ?? JSON.stringify(json));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const service: { url: string; fault?: 'down' | 'silent'; close(): void } = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
  return service;
}

/** A button that posts these fields. */
export function postButton(label: string, action: string, fields: Record<string, string> = {}) {
  const quoted = (value: string) => `"${value.replaceAll('&', '&amp;').replaceAll('"', '&quot;')}"`;
  const inputs = Object.entries(fields).map(
    ([name, value]) => `<input type="hidden" name="${name}" value=${quoted(value)}>`,
  );
  return `<form method="post" action=${quoted(action)}>${inputs.join('')}<button>${label}</button></form>`;
}
