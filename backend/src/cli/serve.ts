import { Command } from 'commander';
import { Database, engineFor } from '../db/database';
import { databaseUrl, readSettings } from '../settings';

export const serve = new Command('serve').description('run a real centre').action(async () => {
  const settings = readSettings(process.env);
  const { connectIntegrations } = await import('../integrations');
  const { connectWebPush } = await import('../integrations/web-push');
  const { appLinksOff } = await import('../modules/app-links/routes');
  const { buildServer } = await import('../app');
  const { BUILT_WEB, listen } = await import('./listen');

  const { integrations, featuresOff } = await connectIntegrations(settings);
  const database = await Database.open(engineFor(databaseUrl(settings, 'centre')), 'centre');
  const webPush = await connectWebPush(settings, database.db, featuresOff);
  integrations.push = { ...integrations.push, ...webPush };
  if (!settings.PUBLIC_URL) {
    featuresOff.push(
      'Links that the server makes work only on this machine (calendars, sign-in with Apple, the return from paying): set PUBLIC_URL',
    );
  }
  const addresses = await listen(
    await buildServer({ database, settings, integrations, web: BUILT_WEB }),
  );
  console.log([...appLinksOff(settings), ...featuresOff, ...addresses].join('\n'));
});
