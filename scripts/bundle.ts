import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import { dependencies } from '../package.json';

/** Bundles the server as `fitness-booking.js` in a folder, with any further entry points beside it. */
export async function bundleProgram(
  outdir: string,
  others: Record<string, string> = {},
): Promise<void> {
  await build({
    absWorkingDir: fileURLToPath(new URL('..', import.meta.url)),
    entryPoints: { 'fitness-booking': 'backend/src/cli/main.ts', ...others },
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
}
