import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { BundledMap } from './bundled-map';

const APP_FOLDER = join('member-app', 'assets', 'map');

/** The member app's map folder, in the checkout that holds `folder`. */
export function appMapFolder(folder: string): string {
  if (existsSync(join(folder, APP_FOLDER))) return join(folder, APP_FOLDER);
  if (dirname(folder) !== folder) return appMapFolder(dirname(folder));
  throw new Error(
    `This is not a checkout, so there is no ${APP_FOLDER} to write to. Run the command in one, or name a folder with --out.`,
  );
}

/** Both files are written in full before either replaces its predecessor. */
export async function saveMap({ png, details }: BundledMap, folder: string): Promise<void> {
  const files = Object.entries({
    'map.png': png,
    'map.json': `${JSON.stringify(details, null, 2)}\n`,
  });
  try {
    await mkdir(folder, { recursive: true });
    const draft = await mkdtemp(join(folder, '.draft-'));
    try {
      for (const [name, contents] of files) await writeFile(join(draft, name), contents);
      for (const [name] of files) await rename(join(draft, name), join(folder, name));
    } finally {
      await rm(draft, { recursive: true });
    }
  } catch (cause) {
    throw new Error(`Cannot write the map to ${folder}: ${(cause as Error).message}`, { cause });
  }
}
