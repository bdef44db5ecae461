import { succeeds, WITH_PNPM } from './shell';

console.log('Building the web apps. The first time takes a minute or two.');
if (await succeeds(`${WITH_PNPM} turbo run build`)) await import('./assemble');
else process.exitCode = 1;
