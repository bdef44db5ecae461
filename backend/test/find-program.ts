import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

/** A program's path, from `PATH` or else from folders where Debian keeps servers. */
export function findProgram(name: string, alsoIn: string[] = ['/usr/sbin']): string | undefined {
  const folders = [...(process.env.PATH ?? '').split(delimiter), ...alsoIn];
  return folders.map((folder) => join(folder, name)).find(existsSync);
}
