import { rm } from 'node:fs/promises';
import { succeeds, WITH_PNPM } from './shell';
import { WEB_APPS } from './web-apps';

// Turbo restores a cached export over what is there, and would leave an older one's files in it.
for (const app of Object.values(WEB_APPS))
  await rm(`${app}/dist`, { recursive: true, force: true });

console.log('Building the web apps. The first time takes a minute or two.');
if (await succeeds(`${WITH_PNPM} turbo run build`)) await import('./assemble');
else process.exitCode = 1;
