// Applies .dependency-cruiser.cjs. Each app has a run of its own, since `@/` is its own `src`.
import { resolve } from 'node:path';
import { cruise } from 'dependency-cruiser';
import readOptions from 'dependency-cruiser/config-utl/extract-depcruise-options';
import { WEB_APPS } from './web-apps';

const options = await readOptions(resolve('.dependency-cruiser.cjs'));

async function check(folders: string[], alias: Record<string, string> = {}): Promise<void> {
  const { output, exitCode } = await cruise(
    folders,
    { ...options, outputType: 'err' },
    { alias, bustTheCache: true },
  );
  console.log(`${folders.join(', ')}: ${String(output).trim()}`);
  if (exitCode > 0) process.exitCode = 1;
}

await check(['backend/src', 'packages', 'bench/src', 'scripts']);
for (const app of Object.values(WEB_APPS)) {
  await check([`${app}/app`, `${app}/src`], { '@': resolve(app, 'src') });
}
