import { isUtf8 } from 'node:buffer';
import { readFile, stat } from 'node:fs/promises';
import { MAX_EXPORT_MEGABYTES, MEGABYTE } from '@fitness/contract';
import { ExportError, NOT_AN_EXPORT, type OsmExport, parseOsm } from './parse';

/** How gzip, bzip2, zip and PBF files begin. */
// biome-ignore lint/suspicious/noControlCharactersInRegex: these are bytes
const COMPRESSED = /^(\x1f\x8b|BZh|PK\x03\x04|.{4,8}OSMHeader)/s;

/** `name` is what an error calls the file. */
export function decodeExport(name: string, bytes: Buffer): OsmExport {
  try {
    if (bytes.length === 0) throw new ExportError('is empty. Export it again.');
    if (COMPRESSED.test(bytes.toString('latin1', 0, 20))) {
      throw new ExportError(`is compressed, so it ${NOT_AN_EXPORT}`);
    }
    if (!isUtf8(bytes)) throw new ExportError(`is not UTF-8 text, so it ${NOT_AN_EXPORT}`);
    return parseOsm(bytes.toString().trimStart());
  } catch (error) {
    throw error instanceof ExportError ? new ExportError(`${name} ${error.message}`) : error;
  }
}

export async function readExport(file: string): Promise<OsmExport> {
  const unreadable = ({ code }: NodeJS.ErrnoException): never => {
    const cause = code === 'ENOENT' ? 'does not exist' : `cannot be read (${code})`;
    throw new ExportError(`${file} ${cause}.`);
  };
  const stats = await stat(file).catch(unreadable);
  if (!stats.isFile()) throw new ExportError(`${file} is not a file.`);
  const size = Math.ceil(stats.size / MEGABYTE);
  if (size > MAX_EXPORT_MEGABYTES) {
    throw new ExportError(
      `${file} is ${size} MB, and the limit is ${MAX_EXPORT_MEGABYTES} MB. Export about 1 km around the centre.`,
    );
  }
  return decodeExport(file, await readFile(file).catch(unreadable));
}
