import { Command } from 'commander';
import { Database, engineFor } from '../db/database';
import { databaseUrl, readSettings } from '../settings';

export const serve = new Command('serve').description('run a real centre').action(async () => {
  const settings = readSettings(process.env);
  const { connectIntegrations } = await import('../integrations');
  const { appLinksOff } = await import('../modules/app-links/routes');
  const { buildServer } = await import('../server/server');
  const { BUILT_WEB, listen } = await import('./listen');

  const { integrations, featuresOff } = await connectIntegrations(settings);
  const database = await Database.open(engineFor(databaseUrl(settings, 'centre')), 'centre');
  const addresses = await listen(
    await buildServer({ database, settings, integrations, web: BUILT_WEB }),
  );
  console.log([...appLinksOff(settings), ...featuresOff, ...addresses].join('\n'));
});
