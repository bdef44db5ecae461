import { HttpError } from '@fitness/contract';
import { runInWorker } from '../../lib/worker';
import type { CentrePlace, ServedMap } from '../../map/served-map';
import type { Job } from '../../server/context';
import { loadCentre } from '../centre/queries';
import type { DrawInput } from './draw.worker';
import { loadExport, placeOf, storeDrawing } from './store';

let queue: Promise<unknown> = Promise.resolve();

/** Draws in another thread, one map at a time, so that bookings keep the other cores. */
export function drawExport(
  file: Uint8Array,
  place: CentrePlace,
  signal?: AbortSignal,
): Promise<ServedMap> {
  const worker = new URL('./draw.worker', import.meta.url);
  const drawn = queue.then(() =>
    runInWorker<DrawInput, ServedMap>(worker, { file, place }, { signal }),
  );
  queue = drawn.catch(() => {});
  return drawn;
}

export const redrawMap: Job = {
  name: 'redraw the map for a new name or entrance',
  everyMs: 1000,
  async run({ read, writer, log }, stopping) {
    const due = await read(async (db) => {
      const row = await db.selectFrom('map').select(['exportId', 'drawnFor']).executeTakeFirst();
      const centre = row && (await loadCentre(db));
      if (!centre || row.drawnFor === JSON.stringify(placeOf(centre))) return undefined;
      const file = await loadExport(db, row.exportId);
      return file && { exportId: row.exportId, place: placeOf(centre), file };
    });
    if (!due) return;

    // A failure is stored too, or it would be tried again every second.
    const outcome = await drawExport(due.file, due.place, stopping).catch((error: Error) => {
      if (error instanceof HttpError) return { problem: error.message };
      if (!stopping?.aborted) log.error({ stack: error.stack }, 'failed to draw the map');
      return { problem: 'Something went wrong while drawing. Upload the export again.' };
    });
    if (!stopping?.aborted)
      await writer.run((trx) => storeDrawing(trx, due.exportId, due.place, outcome));
  },
};
