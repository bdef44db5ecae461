import escapeHtml from 'escape-html';
import type { FastifyReply } from 'fastify';

const STYLE = `
  body { font: 17px/1.5 system-ui; max-width: 24em; margin: 20vh auto 0; padding: 0 20px; text-align: center }
  a { display: block; padding: 14px; border-radius: 99px; background: #C9431A; color: #FFF; font-weight: 600; text-decoration: none }
  a:active { opacity: 0.8 }`;

/** Opens the phone app's `link`. Chrome may refuse to unless there is a tap, so it has a button too. */
export function sendReturnPage(reply: FastifyReply, link: string): FastifyReply {
  const href = escapeHtml(link);
  return reply
    .type('text/html; charset=utf-8')
    .header('content-security-policy', "default-src 'none'; style-src 'unsafe-inline'")
    .send(`<!doctype html>
<html lang="en-IE">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<meta http-equiv="refresh" content="0; url=${href}">
<title>Back to the app</title>
<style>${STYLE}</style>
<main>
  <h1>Back to the app</h1>
  <p>If it hasn’t opened by itself, tap here.</p>
  <a href="${href}">Open the app</a>
</main>
</html>`);
}
