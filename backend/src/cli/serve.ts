import { Command } from 'commander';
import { Database, engineFor } from '../db/database';
import { databaseUrl, readSettings } from '../settings';

export const serve = new Command('serve').description('run a real centre').action(async () => {
  const settings = readSettings(process.env);
  const { connectOutside } = await import('../outside');
  const { buildServer } = await import('../server/server');
  const { BUILT_WEB, listen } = await import('./listen');

  const { outside, featuresOff } = await connectOutside(settings);
  const database = await Database.open(engineFor(databaseUrl(settings, 'centre')), 'centre');
  const addresses = await listen(
    await buildServer({ database, settings, outside, web: BUILT_WEB }),
  );
  console.log([...featuresOff, ...addresses].join('\n'));
});
