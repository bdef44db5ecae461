import { HttpError } from '@fitness/contract';
import type { Module } from '../../server/module';
import { loadCentre } from '../centre/queries';

const ICONS = [192, 512].flatMap((size) =>
  ['any', 'maskable'].map((purpose) => ({
    src: `/icons/${size}.png`,
    sizes: `${size}x${size}`,
    type: 'image/png',
    purpose,
  })),
);

/** The addresses beside the web app that follow the centre's details. */
export const site: Module = {
  rootRoutes(root, { read }) {
    root.get('/manifest.webmanifest', async (_request, reply) => {
      const name = (await read(loadCentre))?.name ?? 'Sports Centre';
      return reply.type('application/manifest+json').header('cache-control', 'no-cache').send({
        id: '/',
        name,
        short_name: name,
        lang: 'en-IE',
        start_url: '/',
        // An iPhone gives Web Push only to a standalone app.
        display: 'standalone',
        background_color: '#FFFFFF',
        theme_color: '#FFFFFF',
        icons: ICONS,
      });
    });

    // A fixed address, for the Android build and the stores' listings.
    root.get('/privacy', async (_request, reply) => {
      const url = (await read(loadCentre))?.privacyUrl;
      if (!url) throw new HttpError('not_found', 'This centre has not entered a privacy policy');
      return reply.redirect(url);
    });
  },
};
