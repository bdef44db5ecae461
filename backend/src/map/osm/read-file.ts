import { isUtf8 } from 'node:buffer';
import { readFile, stat } from 'node:fs/promises';
import { NOT_AN_EXPORT, type OsmExport, parseOsm } from './parse';

const MEGABYTE = 1_000_000;
const MAX_MEGABYTES = 50;
const PACKED = /\.(pbf|gz|bz2|zip)$/i;

async function readChecked(file: string): Promise<OsmExport> {
  const stats = await stat(file).catch(({ code }: NodeJS.ErrnoException) => {
    throw new Error(code === 'ENOENT' ? 'does not exist.' : `cannot be read (${code}).`);
  });
  if (!stats.isFile()) throw new Error('is not a file.');
  if (stats.size === 0) throw new Error('is empty. Export it again.');
  if (PACKED.test(file)) throw new Error(`is compressed, so it ${NOT_AN_EXPORT}`);
  if (stats.size > MAX_MEGABYTES * MEGABYTE) {
    const size = Math.ceil(stats.size / MEGABYTE);
    throw new Error(
      `is ${size} MB, and the limit is ${MAX_MEGABYTES} MB. Export about 1 km around the centre.`,
    );
  }
  const bytes = await readFile(file);
  if (!isUtf8(bytes)) throw new Error(`is not UTF-8 text, so it ${NOT_AN_EXPORT}`);
  return parseOsm(bytes.toString().trimStart());
}

export async function readExport(file: string): Promise<OsmExport> {
  try {
    return await readChecked(file);
  } catch (cause) {
    throw new Error(`${file} ${(cause as Error).message}`, { cause });
  }
}
