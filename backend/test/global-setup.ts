import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { bundleProgram } from '../../scripts/bundle';
import { Database, engineFor } from '../src/db/database';
import { postgresDatabase } from './databases';

/** Inside the checkout, so that the bundle finds its dependencies. */
const CACHE = fileURLToPath(new URL('../../node_modules/.cache', import.meta.url));

async function migrate(url) {
  await (await Database.open(engineFor(url))).close();
}

/** Makes once what hundreds of tests need: the program as a bundle, and a database to copy. */
export default async function setup({ provide }) {
  await mkdir(CACHE, { recursive: true });
  const folder = await mkdtemp(join(CACHE, 'program-'));
  await writeFile(join(folder, 'package.json'), '{ "type": "module" }');
  await bundleProgram(folder, { 'slow-server': 'backend/test/slow-server.ts' });
  provide('programFolder', folder);

  const sqlite = join(folder, 'template.sqlite');
  await migrate(`file:${sqlite}`);
  const postgres = process.env.TEST_POSTGRES_URL ? await postgresDatabase() : undefined;
  if (postgres) await migrate(postgres.url);
  provide('templates', { sqlite, postgres: postgres?.name });

  return () => Promise.all([postgres?.drop(), rm(folder, { recursive: true, force: true })]);
}
