import helmet from '@fastify/helmet';
import files from '@fastify/static';
import type { FastifyInstance } from 'fastify';

/** The folders that hold the two apps' web builds. */
export interface WebRoots {
  member: string;
  staff: string;
}

/** Expo puts a hash of the content in the name of each file under these. */
const HASHED = /^(_expo\/static|assets)\//;
const NAMES_A_FILE = /\.\w+$|^\./;
const PAGE = 'index.html';

/** Serves a single-page app: its files, and its page for any route of its own. */
export async function mountWebApp(site: FastifyInstance, root: string): Promise<void> {
  await site.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        'img-src': ["'self'", 'data:', 'https:'],
        // The proxy in front decides on HTTPS, and a demo on the local network has none.
        'upgrade-insecure-requests': null,
      },
    },
    strictTransportSecurity: { includeSubDomains: false },
    crossOriginOpenerPolicy: { policy: 'same-origin-allow-popups' },
  });
  await site.register(files, { root, serve: false, preCompressed: true, dotfiles: 'ignore' });

  site.get('/', (_request, reply) => reply.sendFile(PAGE));
  site.get<{ Params: { '*': string } }>('/*', (request, reply) => {
    const path = request.params['*'];
    if (!NAMES_A_FILE.test(path)) return reply.sendFile(PAGE);
    return reply.sendFile(path, HASHED.test(path) ? { maxAge: '1y', immutable: true } : {});
  });
}
