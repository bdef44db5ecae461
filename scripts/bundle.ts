import { copyFile, readdir } from 'node:fs/promises';
import { basename, join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import { dependencies } from '../package.json';

const ROOT = fileURLToPath(new URL('..', import.meta.url));
/** The demo reads it from beside its own code. */
const SAMPLE_EXPORT = 'sample-campus.osm';

/** Each `*.worker.ts` is an entry point, since a thread starts from a file of its own. */
async function workerEntries(): Promise<Record<string, string>> {
  const files = await readdir(join(ROOT, 'backend/src'), { recursive: true });
  return Object.fromEntries(
    files
      .filter((file) => file.endsWith('.worker.ts'))
      .map((file) => [basename(file, '.ts'), join('backend/src', file)]),
  );
}

/** Bundles the server as `fitness-booking.js` in a folder, with any further entry points beside it. */
export async function bundleProgram(
  outdir: string,
  others: Record<string, string> = {},
): Promise<void> {
  await build({
    absWorkingDir: ROOT,
    entryPoints: {
      'fitness-booking': 'backend/src/cli/main.ts',
      ...(await workerEntries()),
      ...others,
    },
    outdir,
    bundle: true,
    splitting: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    // Only the root package's dependencies are installed with the program: native code and data files.
    external: [...Object.keys(dependencies), 'pg-native'],
    banner: {
      js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
    },
    logLevel: 'warning',
  });
  await copyFile(
    join(ROOT, 'backend/src/demo', SAMPLE_EXPORT),
    resolve(ROOT, outdir, SAMPLE_EXPORT),
  );
}
