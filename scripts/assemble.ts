// Puts the program in dist/: the server as a bundle, with both web apps beside it, compressed ahead.
import { cp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { bundleProgram } from './bundle';
import { WEB_APPS } from './web-apps';

const COMPRESSIBLE = /\.(js|css|html|json|ttf|svg)$/;

await rm('dist', { recursive: true, force: true });

await bundleProgram('dist');

for (const [name, workspace] of Object.entries(WEB_APPS)) {
  await cp(join(workspace, 'dist'), join('dist/web', name), { recursive: true });
}

const files = (await readdir('dist/web', { recursive: true })).filter((file) =>
  COMPRESSIBLE.test(file),
);
await Promise.all(
  files.map(async (file) => {
    const path = join('dist/web', file);
    const content = await readFile(path);
    const params = { [constants.BROTLI_PARAM_QUALITY]: 9 };
    await writeFile(`${path}.br`, await promisify(brotliCompress)(content, { params }));
    await writeFile(`${path}.gz`, await promisify(gzip)(content, { level: 9 }));
  }),
);
