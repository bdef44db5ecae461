import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { bundleProgram } from '../../scripts/bundle';

/** Inside the checkout, so that the bundle finds its dependencies. */
const CACHE = fileURLToPath(new URL('../../node_modules/.cache', import.meta.url));

/** Vitest's global setup. Tests start the program dozens of times, and a bundle starts quickest. */
export default async function setup({ provide }) {
  await mkdir(CACHE, { recursive: true });
  const folder = await mkdtemp(join(CACHE, 'program-'));
  await writeFile(join(folder, 'package.json'), '{ "type": "module" }');
  await bundleProgram(folder, { 'slow-server': 'backend/test/slow-server.ts' });
  provide('programFolder', folder);
  return () => rm(folder, { recursive: true, force: true });
}
