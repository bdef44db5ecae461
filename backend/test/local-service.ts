import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

/**
 * A stand-in's HTTP server on loopback. `respond` answers `{ status?, json?, html?, redirect? }`.
 * Set `fault` to `down` to drop each connection, or to `silent` never to answer.
 */
export async function localService(respond) {
  const service = { fault: undefined };
  const server = createServer(async (request, response) => {
    if (service.fault === 'down') return request.socket.destroy();
    if (service.fault === 'silent') return;
    const { method, headers } = request;
    const url = new URL(request.url, service.url);
    const answer = await respond({ method, url, headers, body: await text(request) });
    const { status = 200, json, html, redirect } = answer ?? { status: 404 };
    if (redirect) return response.writeHead(303, { location: redirect }).end();
    response
      .writeHead(status, { 'content-type': html ? 'text/html; charset=utf-8' : 'application/json' })
      .end(html ?? JSON.stringify(json));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  service.url = `http://127.0.0.1:${server.address().port}`;
  service.close = () => server.close().closeAllConnections();
  return service;
}

/** A button that posts these fields. */
export function postButton(label, action, fields = {}) {
  const quoted = (value) => `"${value.replaceAll('&', '&amp;').replaceAll('"', '&quot;')}"`;
  const inputs = Object.entries(fields).map(
    ([name, value]) => `<input type="hidden" name="${name}" value=${quoted(value)}>`,
  );
  return `<form method="post" action=${quoted(action)}>${inputs.join('')}<button>${label}</button></form>`;
}
