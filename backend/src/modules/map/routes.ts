import {
  getMap,
  getMapStatus,
  HttpError,
  mapImagePath,
  setWalkHidden,
  uploadMap,
} from '@fitness/contract';
import { z } from 'zod';
import type { Reader } from '../../db/tables';
import { found } from '../../lib/records';
import type { Module } from '../../server/module';
import { loadCentre } from '../centre/queries';
import { drawExport, redrawMap } from './draw';
import {
  compressExport,
  hideWalk,
  loadFile,
  loadMapStatus,
  placeOf,
  storeDrawing,
  storeExport,
} from './store';

/** Two maps' worth. Every phone asks for the same few at once after an upload. */
const MAX_CACHED_PICTURES = 16;

export const map: Module = {
  routes(routes, { read, publicUrl }) {
    const published = async (db: Reader) => ({ map: (await loadMapStatus(db, publicUrl())).map });

    routes.cached(getMap, ({ db }) => published(db));

    routes.add(getMapStatus, ({ db }) => loadMapStatus(db, publicUrl()));

    routes.staffUpload(uploadMap, async ({ file, write }) => {
      const centre = await read(loadCentre);
      if (!centre)
        throw new HttpError(
          'invalid',
          'Save the centre’s details first: the map is drawn around its entrance',
        );
      const place = placeOf(centre);
      const drawn = await drawExport(file, place);
      const compressed = await compressExport(file);
      return write(async ({ trx, now }) => {
        await storeExport(trx, compressed, now);
        await storeDrawing(trx, compressed.id, place, drawn);
        return {
          response: await published(trx),
          log: { action: 'Uploaded a map', path: '/centre' },
        };
      });
    });

    routes.staffWrite(setWalkHidden, async ({ trx, params, body: { hidden } }) => {
      const target = found(await hideWalk(trx, params.id, hidden));
      const action = hidden ? 'Hid a walk' : 'Showed a walk';
      return { response: await published(trx), log: { action, target, path: '/centre' } };
    });

    const pictures = new Map<string, Buffer>();
    routes.api.get<{ Params: { id: string } }>(
      mapImagePath(':id'),
      {
        schema: {
          summary: 'One of the map’s pictures, as a PNG file that never changes',
          tags: ['public'],
          params: z.object({ id: z.string() }),
        },
      },
      async ({ params: { id } }, reply) => {
        if (!/^[\da-f]+\.png$/.test(id)) throw new HttpError('not_found');
        const png = pictures.get(id) ?? found(await read((db) => loadFile(db, id)));
        if (pictures.size >= MAX_CACHED_PICTURES) pictures.clear();
        pictures.set(id, png);
        return reply
          .type('image/png')
          .header('cache-control', 'public, max-age=31536000, immutable')
          .send(png);
      },
    );
  },
  jobs: [redrawMap],
};
