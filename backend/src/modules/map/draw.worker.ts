import { HttpError } from '@fitness/contract';
import { serveTask } from '../../lib/worker';
import { ExportError } from '../../map/osm/parse';
import { decodeExport } from '../../map/osm/read-file';
import { type CentrePlace, makeServedMap } from '../../map/served-map';

export interface DrawInput {
  file: Uint8Array;
  place: CentrePlace;
}

await serveTask(({ file, place }: DrawInput) => {
  try {
    const bytes = Buffer.from(file.buffer, file.byteOffset, file.length);
    return makeServedMap(decodeExport('The file', bytes), place);
  } catch (error) {
    throw error instanceof ExportError ? new HttpError('invalid', error.message) : error;
  }
});
